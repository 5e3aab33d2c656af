import type { Job, JobQueue } from "../speech/job";
import type { Recording, Synth } from "../speech/synth";
import { planChunks } from "../text/chunking";
import { PASSAGE } from "./passage";
import { wipeRecording } from "./take";

/** Queues the making of a fingerprint. However the job ends, even unstarted, the audio is wiped. */
export function queueCloning(
  queue: JobQueue,
  synth: Synth,
  recording: Recording,
  onDraft: (fingerprint: Uint8Array) => void,
): Job<Uint8Array> {
  const job = queue.add({
    failure: "The voice could not be made",
    run: ({ onProgress, signal }) =>
      synth.clone(recording, planChunks(PASSAGE), ({ progress, draft }) => {
        onProgress(progress, 1);
        if (draft && !signal.aborted) onDraft(draft);
      }),
  });
  return { ...job, finished: job.finished.finally(() => wipeRecording(recording)) };
}
