import type { ReactElement } from "react";

import { Button } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import { Notice } from "@/components/notice";
import { usePlatform } from "@/contexts/services-context";
import { useAttempt } from "@/hooks/use-attempt";

import { StepScreen, type StepProps } from "./step-screen";

export function DeniedStep({
  enrollment,
  header,
  step,
}: StepProps & { step: number }): ReactElement {
  const { microphone } = usePlatform();
  const { attempt, error } = useAttempt();
  const footer = (
    <>
      {error && <Notice tone="error" message={error} />}
      <Button
        title="Open Settings"
        icon="settings"
        onPress={() => attempt("Settings could not be opened", microphone.openSettings)}
      />
      <Button title="Check again" variant="plain" compact onPress={enrollment.retryPermission} />
    </>
  );
  return (
    <StepScreen {...header} step={step} footer={footer}>
      <EmptyState
        icon="mic-off"
        tone="warning"
        title="Microphone access is off"
        message="Hushwren needs the microphone to hear a voice. Allow it in Settings, then come back. What it hears never leaves this device."
        testID="microphone-denied"
      />
    </StepScreen>
  );
}
