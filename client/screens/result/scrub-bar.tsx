import Slider from "@react-native-community/slider";
import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  type DerivedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { AppText } from "@/components/app-text";
import { radius, sizes } from "@/constants/theme";
import { usePlayer } from "@/contexts/services-context";
import { useTheme } from "@/contexts/theme-context";
import { usePlayback } from "@/hooks/use-playback";
import { formatClock } from "@/lib/format";
import type { Clip } from "@/lib/player";

export const THUMB_SIZE = 20;

/** React hears of the position this often, for the clock and the slider's own value. */
const TICK_MS = 250;

interface ScrubBarProps {
  clip: Clip;
  played: DerivedValue<number>;
  /** Stands between the two times. */
  children: ReactNode;
}

/**
 * The platform's slider takes touches and serves screen readers, but it can only be moved through
 * React. So it is clear, and the track and thumb under it move on the UI thread.
 */
export function ScrubBar({ clip, played, children }: ScrubBarProps): ReactElement {
  const { durationMs } = clip;
  const { colors } = useTheme();
  const player = usePlayer();
  const { playing } = usePlayback(clip.id);
  const resumeAfterSlide = useRef(false);

  const [tickMs, setTickMs] = useState(0);
  useAnimatedReaction(
    () => Math.floor((played.get() * durationMs) / TICK_MS) * TICK_MS,
    (now, before) => {
      if (now !== before) scheduleOnRN(setTickMs, now);
    },
  );
  const fill = useAnimatedStyle(() => ({ width: `${played.get() * 100}%` }));

  function handleSlidingStart(): void {
    resumeAfterSlide.current = playing;
    player.pause();
  }

  function handleSlidingComplete(positionMs: number): void {
    player.seek(clip, positionMs);
    if (resumeAfterSlide.current && positionMs < durationMs) player.play(clip);
    resumeAfterSlide.current = false;
  }

  const spoken = `${formatClock(tickMs)} of ${formatClock(durationMs)}`;
  const gold = { backgroundColor: colors.accentLine };
  return (
    <View>
      <View style={styles.bar}>
        <View style={[styles.track, { backgroundColor: colors.track }]}>
          <Animated.View style={[styles.fill, gold, fill]}>
            <View style={[styles.thumb, gold]} />
          </Animated.View>
        </View>
        <Slider
          // A phone reads these two, since only React Native's own views translate aria props.
          accessibilityLabel="Position"
          accessibilityValue={{ text: spoken }}
          aria-valuemin={0}
          aria-valuemax={durationMs}
          aria-valuenow={tickMs}
          aria-valuetext={spoken}
          maximumValue={durationMs}
          value={tickMs}
          tapToSeek
          onSlidingStart={handleSlidingStart}
          onValueChange={(positionMs) => player.seek(clip, positionMs)}
          onSlidingComplete={handleSlidingComplete}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor="transparent"
          style={styles.slider}
          testID="scrub-bar"
        />
      </View>
      <View style={styles.times}>
        <AppText variant="caption" color="secondary" tabular style={styles.time} testID="position">
          {formatClock(tickMs)}
        </AppText>
        {children}
        <AppText variant="caption" color="secondary" tabular style={[styles.time, styles.end]}>
          {formatClock(durationMs)}
        </AppText>
      </View>
    </View>
  );
}

const TRACK_HEIGHT = 4;

const styles = StyleSheet.create({
  bar: { height: sizes.target, justifyContent: "center" },
  slider: { ...StyleSheet.absoluteFill, height: sizes.target },
  track: { height: TRACK_HEIGHT, marginHorizontal: THUMB_SIZE / 2, borderRadius: radius.pill },
  fill: { height: TRACK_HEIGHT, borderRadius: radius.pill },
  thumb: {
    position: "absolute",
    top: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    right: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
  },
  times: { flexDirection: "row", paddingHorizontal: THUMB_SIZE / 2 },
  time: { flex: 1 },
  end: { textAlign: "right" },
});
