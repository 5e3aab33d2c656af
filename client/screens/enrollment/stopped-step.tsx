import type { ReactElement } from "react";

import { Button } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import { useAnnouncement } from "@/hooks/use-announcement";

import { StepScreen, type StepProps } from "./step-screen";

interface StoppedStepProps extends StepProps {
  message: string;
  offersDraft: boolean;
}

/** Cloning failed or was cut short. The recording is gone by now, so it cannot be run again. */
export function StoppedStep({
  enrollment,
  header,
  message,
  offersDraft,
}: StoppedStepProps): ReactElement {
  useAnnouncement(message);
  const next = offersDraft
    ? "You can keep the voice as fitted so far, or record again."
    : "The recording has been erased.";
  const footer = (
    <>
      {offersDraft && <Button title="Keep it as it is" onPress={enrollment.keepDraft} />}
      <Button
        title="Record again"
        variant={offersDraft ? "secondary" : "primary"}
        haptic="none"
        onPress={enrollment.recordAgain}
      />
    </>
  );
  return (
    <StepScreen {...header} step={3} footer={footer}>
      <EmptyState
        icon="alert-triangle"
        tone={offersDraft ? "warning" : "error"}
        title={offersDraft ? "The voice is not finished" : "No voice was made"}
        message={`${message.replace(/\.?$/, ".")} ${next}`}
        testID="clone-stopped"
      />
    </StepScreen>
  );
}
