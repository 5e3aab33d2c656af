import type { ReactElement } from "react";
import { useStore } from "zustand";

import { useAnnouncement } from "@/hooks/use-announcement";
import { previewOf, toPercent } from "@/lib/format";
import type { SpeechJob } from "@shared/speech/speech";

import { ProgressBar } from "./progress-bar";
import { WorkCard } from "./work-card";

/** A job that is queued or running, with its Cancel button. */
export function JobProgress({ job }: { job: SpeechJob }): ReactElement {
  const { state, progress } = useStore(job.store);
  const queued = state === "queued";
  const title = queued ? "Queued" : "Generating";
  useAnnouncement(title);
  return (
    <WorkCard
      title={queued ? title : `${title} ${toPercent(progress)}%`}
      detail={previewOf(job.request.text)}
      onCancel={() => job.cancel()}
      testID="job"
    >
      {!queued && <ProgressBar label={title} fraction={progress} testID="job-progress" />}
    </WorkCard>
  );
}
