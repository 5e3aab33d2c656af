import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, type DerivedValue } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/contexts/theme-context";

const BAR_WIDTH = 3;
const BAR_PITCH = 6;

/**
 * One upright stroke for each bar that fits. A bar is the mean of the peaks under it: their
 * highest would draw a long speech as a flat block.
 */
function barsPath(peaks: readonly number[], width: number, height: number): string {
  const count = Math.min(peaks.length, Math.floor(width / BAR_PITCH));
  const levels = Array.from({ length: count }, (_, bar) => {
    const from = Math.floor((bar * peaks.length) / count);
    const to = Math.floor(((bar + 1) * peaks.length) / count);
    return peaks.slice(from, to).reduce((sum, peak) => sum + peak) / (to - from);
  });
  const loudest = Math.max(...levels) || 1;
  const strokes = levels.map((level, bar) => {
    // Silence keeps a length, so that its round caps still draw a dot.
    const length = Math.max(0.1, (level / loudest) * (height - BAR_WIDTH));
    const x = ((bar + 0.5) * width) / count;
    return `M${x.toFixed(1)} ${((height - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
  });
  return strokes.join("");
}

interface WaveformProps {
  peaks: readonly number[];
  height: number;
  /** From 0 to 1: how much is filled with gold. */
  played: DerivedValue<number>;
  testID?: string;
}

export function Waveform({ peaks, height, played, testID }: WaveformProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const path = useMemo(() => barsPath(peaks, width, height), [peaks, width, height]);
  const fill = useAnimatedStyle(() => ({ width: played.get() * width }));

  const bars = (color: string): ReactElement => (
    <Svg width={width} height={height} style={styles.layer}>
      <Path d={path} stroke={color} strokeWidth={BAR_WIDTH} strokeLinecap="round" />
    </Svg>
  );

  return (
    <View
      accessible
      role="img"
      aria-label="Waveform"
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      testID={testID}
    >
      {bars(colors.outline)}
      <Animated.View style={[styles.played, { height }, fill]}>
        {bars(colors.accentLine)}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute" },
  played: { overflow: "hidden" },
});
