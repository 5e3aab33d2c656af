import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Notice } from "@/components/notice";
import type { RecorderStatus } from "@shared/enrollment/recorder";
import { REFUSALS } from "@shared/enrollment/verdict";

import { ButtonPair } from "./button-pair";
import { MeterCard } from "./meter/meter-card";
import { PassageCard } from "./passage-card";
import { RecordButton } from "./record-button";
import { StepScreen, type StepProps } from "./step-screen";
import { TakeReport } from "./take-report";
import { useStartOver } from "./use-start-over";

/** A shorter take is accepted, but holds too few sounds for the best likeness. */
const AMPLE_TAKE_MS = 15_000;

/** What to say of a take that has ended. Null while the microphone is wanted. */
function outcomeOf(status: RecorderStatus): { accepted: boolean; message: string } | null {
  if (status.phase === "interrupted") return { accepted: false, message: status.message };
  if (status.phase !== "judged") return null;
  const { refusal, durationMs } = status.verdict;
  if (refusal) return { accepted: false, message: REFUSALS[refusal] };
  const message =
    durationMs < AMPLE_TAKE_MS
      ? "This take will do. Reading the whole passage gives a closer likeness."
      : "This take is ready. Save turns it into a voice, and then erases the recording.";
  return { accepted: true, message };
}

export function RecordStep({ enrollment, header }: StepProps): ReactElement {
  const { recorder } = enrollment;
  const status = useStore(recorder.store, (state) => state.status);
  const outcome = outcomeOf(status);
  const startOver = useStartOver(enrollment);

  const footer = outcome ? (
    <ButtonPair
      left={{
        title: outcome.accepted ? "Record again" : "Try again",
        variant: outcome.accepted ? "secondary" : "primary",
        haptic: "none",
        onPress: outcome.accepted ? startOver.ask : enrollment.recordAgain,
      }}
      right={{ title: "Save", disabled: !outcome.accepted, onPress: enrollment.clone }}
    />
  ) : (
    <RecordButton recorder={recorder} phase={status.phase} />
  );

  return (
    <>
      <StepScreen {...header} step={2} footer={footer}>
        <MeterCard recorder={recorder} status={status} />
        {outcome && (
          <Notice
            tone={outcome.accepted ? "good" : "error"}
            message={outcome.message}
            testID="take-message"
          />
        )}
        {status.phase === "judged" ? <TakeReport verdict={status.verdict} /> : <PassageCard />}
      </StepScreen>
      {startOver.dialog}
    </>
  );
}
