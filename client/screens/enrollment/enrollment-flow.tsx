import { useEffect, useEffectEvent, type ReactElement } from "react";
import { useStore } from "zustand";

import { playHaptic } from "@/lib/haptics";
import type { RecorderState } from "@shared/enrollment/recorder";

import { CloneStep } from "./clone-step";
import { ConsentStep } from "./consent-step";
import { DeniedStep } from "./denied-step";
import { RecordStep } from "./record-step";
import { SaveStep } from "./save-step";
import { StoppedStep } from "./stopped-step";
import { useEnrollment } from "./use-enrollment";
import { useLeaveGuard } from "./use-leave-guard";

interface EnrollmentFlowProps {
  /** Records this voice again. It keeps its name, and its fingerprint until the new one is saved. */
  voiceId?: string;
  onSaved(voiceId: string): void;
  onClose(): void;
}

const holdsTake = ({ status }: RecorderState): boolean =>
  status.phase === "recording" || (status.phase === "judged" && !status.verdict.refusal);

/** Consent, recording, cloning and saving, as a whole screen or in a detail pane. */
export function EnrollmentFlow({ voiceId, onSaved, onClose }: EnrollmentFlowProps): ReactElement {
  const enrollment = useEnrollment(voiceId);
  const step = useStore(enrollment.store);
  const denied = useStore(enrollment.recorder.store, ({ status }) => status.phase === "denied");
  const hasTake = useStore(enrollment.recorder.store, holdsTake);
  const hasVoice =
    step.name === "clone" || step.name === "save" || (step.name === "stopped" && !!step.draft);
  const { guard, dialog } = useLeaveGuard(hasTake || hasVoice);

  const savedId = step.name === "saved" ? step.voiceId : null;
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (!savedId) return;
    playHaptic("success");
    handleSaved(savedId);
  }, [savedId]);

  function handleBack(): void {
    // A screen reader would read the question into the take.
    enrollment.recorder.stop();
    guard(onClose);
  }

  function renderStep(): ReactElement {
    const header = { title: voiceId ? "Re-record" : "Add voice", onBack: handleBack };
    const props = { enrollment, header };
    switch (step.name) {
      case "consent":
        return denied ? <DeniedStep {...props} step={1} /> : <ConsentStep {...props} />;
      case "record":
        return denied ? <DeniedStep {...props} step={2} /> : <RecordStep {...props} />;
      case "clone":
        return <CloneStep {...props} job={step.job} offersDraft={step.wasHeld && !!step.draft} />;
      case "stopped":
        return <StoppedStep {...props} message={step.message} offersDraft={!!step.draft} />;
      case "save":
      case "saved":
        return <SaveStep {...props} voiceId={voiceId} />;
    }
  }

  return (
    <>
      {renderStep()}
      {dialog}
    </>
  );
}
