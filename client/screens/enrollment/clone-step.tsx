import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { NavyCard } from "@/components/navy-card";
import { ProgressRing } from "@/components/progress-ring";
import { brand, space } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { toPercent } from "@/lib/format";
import type { Job } from "@shared/speech/job";

import { StepScreen, type StepProps } from "./step-screen";
import { useStartOver } from "./use-start-over";

interface CloneStepProps extends StepProps {
  job: Job<Uint8Array>;
  offersDraft: boolean;
}

export function CloneStep({ enrollment, header, job, offersDraft }: CloneStepProps): ReactElement {
  const { state, progress } = useStore(job.store);
  const queued = state === "queued";
  const title = queued ? "Queued" : "Making the voice";
  const doing = offersDraft
    ? "It paused while you were away. Let it finish, or keep the voice as fitted so far."
    : "Removing the noise and fitting a fingerprint, all on this device. Keep the app open.";
  const startOver = useStartOver(enrollment);
  useAnnouncement(title);

  const footer = (
    <>
      {offersDraft && (
        <Button title="Keep it as it is" variant="tinted" onPress={enrollment.keepDraft} />
      )}
      <Button title="Cancel" variant="secondary" onPress={startOver.ask} />
    </>
  );

  return (
    <>
      <StepScreen {...header} step={3} footer={footer}>
        <NavyCard style={styles.card}>
          <ProgressRing label="Making the voice" fraction={progress} size={148}>
            <AppText variant="hero" tabular maxScale={1.2} testID="clone-progress">
              {toPercent(progress)}%
            </AppText>
          </ProgressRing>
          <View style={styles.title}>
            <ActivityIndicator color={brand.gold[0]} aria-hidden />
            <AppText variant="heading" role="heading" style={styles.words} testID="clone-state">
              {title}
            </AppText>
          </View>
          <AppText variant="small" color="secondary" centered>
            {queued ? "It starts as soon as the speech ahead of it is made." : doing}
          </AppText>
        </NavyCard>
      </StepScreen>
      {startOver.dialog}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    maxHeight: 520,
    alignItems: "center",
    justifyContent: "center",
    padding: space.xxl,
  },
  title: { flexDirection: "row", alignItems: "center", gap: space.md, marginTop: space.md },
  words: { flexShrink: 1 },
});
