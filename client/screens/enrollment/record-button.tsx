import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { ButtonSurface, buttonLook } from "@/components/button-surface";
import { Icon } from "@/components/icon";
import { radius, space } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";
import type { Recorder, RecorderStatus } from "@shared/enrollment/recorder";
import { SHORTEST_TAKE_MS } from "@shared/enrollment/verdict";
import { framesIn } from "@shared/metering/frames";

const DISC = 80;

interface RecordButtonProps {
  recorder: Recorder;
  phase: RecorderStatus["phase"];
}

/** One disc for Record and Stop, so that a thumb or a screen reader's focus stays where it is. */
export function RecordButton({ recorder, phase }: RecordButtonProps): ReactElement {
  const { colors } = useTheme();
  const recording = phase === "recording";
  const disabled = !recording && phase !== "checking";
  const look = buttonLook("primary", disabled);
  const longEnough = useStore(
    recorder.store,
    ({ frames }) => frames.length >= framesIn(SHORTEST_TAKE_MS),
  );
  const whileRecording = longEnough ? "Tap when you reach the end" : "Keep reading";

  return (
    <View style={styles.row}>
      <View style={styles.side} />
      <AppPressable
        label={recording ? "Stop" : "Record"}
        disabled={disabled}
        haptic="none"
        onPress={recording ? recorder.stop : recorder.record}
        style={styles.disc}
        testID="record"
      >
        <ButtonSurface look={look} />
        {recording ? (
          <View style={[styles.square, { backgroundColor: colors.onGold }]} />
        ) : (
          <Icon name="mic" color={look.ink} size={32} />
        )}
      </AppPressable>
      <AppText variant="small" color="secondary" maxScale={1.15} style={styles.side}>
        {recording ? whileRecording : "Tap, then read the passage"}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  side: { flex: 1 },
  disc: {
    width: DISC,
    height: DISC,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  square: { width: 26, height: 26, borderRadius: 6 },
});
