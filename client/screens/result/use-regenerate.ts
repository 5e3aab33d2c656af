import { useEffect, useEffectEvent, useState } from "react";

import { useStudio } from "@/contexts/services-context";
import { claimedJobs } from "@/lib/claimed-jobs";
import type { Generation } from "@shared/history/generation";
import type { JobOutcome } from "@shared/speech/job";
import type { SpeechJob } from "@shared/speech/speech";

interface Regenerate {
  job: SpeechJob | null;
  failure: string | null;
  /** Throws where no job can be made. */
  start(seed: number): void;
}

/** Speaks a result's text again in its voice. If the result is closed, Compose shows the job. */
export function useRegenerate(
  { text, voiceId }: Generation,
  onDone: (generationId: string) => void,
): Regenerate {
  const { speech } = useStudio();
  const [job, setJob] = useState<SpeechJob | null>(null);
  const [failure, setFailure] = useState<string | null>(null);

  const handleOutcome = useEffectEvent((outcome: JobOutcome<Generation>) => {
    setJob(null);
    if (outcome.state === "done") onDone(outcome.result.id);
    if (outcome.state === "error") setFailure(outcome.message);
  });

  useEffect(() => {
    if (!job) return;
    claimedJobs.add(job);
    void job.finished.then((outcome) => claimedJobs.has(job) && handleOutcome(outcome));
    return () => void claimedJobs.delete(job);
  }, [job]);

  return {
    job,
    failure,
    start(seed) {
      setFailure(null);
      setJob(speech.generate({ text, voiceId, seed, source: "compose" }));
    },
  };
}
