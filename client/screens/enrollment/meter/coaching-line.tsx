import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/app-text";
import { Icon, type IconName } from "@/components/icon";
import { space, typeScale, type ColorName } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { hasEnded, type RecorderStatus } from "@shared/enrollment/recorder";
import type { Refusal } from "@shared/enrollment/verdict";
import type { Advice } from "@shared/metering/coach";
import type { Meter } from "@shared/metering/meter";

/** The line grows only this far, so that large text leaves room for the passage. */
const MAX_TEXT_SCALE = 1.25;
const ICON_SIZE = 20;
/** The longest line, in points at normal size. */
const LONGEST_LINE = 228;

type Line = [icon: IconName, color: ColorName, words: string];

const ADVICE: Record<Advice, Line> = {
  listening: ["mic", "text", "Say a few words to test"],
  quiet: ["volume-1", "text", "Too quiet. Move closer"],
  good: ["check-circle", "good", "Good level"],
  loud: ["volume-2", "warning", "Loud. Ease off a little"],
  clipping: ["alert-octagon", "error", "Clipping. Move back"],
  noisy: ["wind", "warning", "Noisy room. Find a quieter one"],
  silent: ["mic-off", "error", "No sound from the microphone"],
};

const VERDICTS: Record<Refusal, Line> = {
  short: ["clock", "error", "Too short"],
  silent: ["mic-off", "error", "Nothing was heard"],
  clipping: ["alert-octagon", "error", "Too loud"],
  quiet: ["volume-1", "error", "Too quiet"],
  noSpeech: ["wind", "error", "No speech"],
};

function lineFor(status: RecorderStatus, advice: Advice): Line {
  switch (status.phase) {
    case "checking":
      return ADVICE[advice];
    case "recording":
      return advice === "listening" ? ["mic", "text", "Read the passage aloud"] : ADVICE[advice];
    case "judged": {
      const { refusal } = status.verdict;
      return refusal ? VERDICTS[refusal] : ["check-circle", "good", "Good take"];
    }
    case "interrupted":
      return ["mic-off", "error", "Stopped"];
    default:
      return ["mic", "secondary", "Opening the microphone"];
  }
}

interface CoachingLineProps {
  meter: Meter;
  status: RecorderStatus;
  width: number;
}

export function CoachingLine({ meter, status, width }: CoachingLineProps): ReactElement {
  const advice = useStore(meter.readout, (readout) => readout.advice);
  const [icon, color, words] = lineFor(status, advice);
  // Not during a take, which would record the screen reader. A refusal has a notice that speaks.
  const accepted = status.phase === "judged" && !status.verdict.refusal;
  useAnnouncement(status.phase === "checking" || accepted ? words : null);

  // Room for the longest advice, so that the passage does not jump while it is being read.
  const scale = Math.min(useTheme().textScale, MAX_TEXT_SCALE);
  const lines = !hasEnded(status) && LONGEST_LINE * scale > width - ICON_SIZE - space.sm ? 2 : 1;
  return (
    <View style={[styles.line, { minHeight: lines * scale * typeScale.control.lineHeight }]}>
      <Icon name={icon} color={color} size={ICON_SIZE} />
      <AppText
        variant="control"
        color={color}
        maxScale={MAX_TEXT_SCALE}
        style={styles.words}
        testID="coaching"
      >
        {words}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
  words: { flex: 1 },
});
