import { createStore } from "zustand/vanilla";

import { bestEffort } from "../best-effort";
import { createAwakeSwitch } from "../device/keep-awake";
import { describeError } from "../errors";
import type { Platform } from "../platform";
import { throwIfAborted } from "../waiting";
import type { Job, JobOutcome, JobQueue, JobStatus, Task } from "./job";

const NOT_ENOUGH_MEMORY = "Not enough memory — close other apps or shorten text";

export interface EngineQueue extends JobQueue {
  /** Ends the jobs that need this voice, with `message` as their error. */
  stopVoice(voiceId: string, message: string): void;
  /** Cancels every job, and returns when the engine has let go of the model. */
  stopAll(): Promise<void>;
  close(): Promise<void>;
}

interface Entry {
  voiceId: string | undefined;
  /** Never rejects. It may outlast the job, which ends as soon as it is stopped. */
  run(): Promise<void>;
  stop(outcome: JobOutcome<never>): void;
}

/** `onFailure` hears of each task that throws without having been stopped. */
export function createJobQueue(
  { synth, lifecycle, keepAwake }: Pick<Platform, "synth" | "lifecycle" | "keepAwake">,
  onFailure: () => void,
): EngineQueue {
  const setAwake = createAwakeSwitch(keepAwake, "speech");
  const waiting = new Set<Entry>();
  let current: Entry | null = null;
  let currentEnded = Promise.resolve();
  let inForeground = true;
  let releaseAfterJob = false;

  const release = (): Promise<void> => bestEffort("release the engine", synth.release());

  async function runEntry(entry: Entry): Promise<void> {
    await entry.run();
    if (releaseAfterJob) await release();
    releaseAfterJob = false;
    current = null;
    advance();
  }

  function advance(): void {
    const [next] = waiting;
    if (next && !current && inForeground) {
      waiting.delete(next);
      current = next;
      currentEnded = runEntry(next);
    }
    setAwake(current !== null || waiting.size > 0);
  }

  function add<Result>(task: Task<Result>): Job<Result> {
    const store = createStore<JobStatus<Result>>(() => ({ state: "queued", progress: 0 }));
    const controller = new AbortController();
    const { signal } = controller;
    let stoppable = true;
    let resolve: (outcome: JobOutcome<Result>) => void;
    const finished = new Promise<JobOutcome<Result>>((settle) => (resolve = settle));

    function finish(outcome: JobOutcome<Result>): void {
      if (signal.aborted) return;
      stoppable = false;
      const progress = outcome.state === "done" ? 1 : store.getState().progress;
      store.setState({ ...outcome, progress }, true);
      resolve(outcome);
    }

    const entry: Entry = {
      voiceId: task.voiceId,
      async run() {
        store.setState({ state: "running", progress: 0 }, true);
        lifecycle.checkMemory?.();
        try {
          const result = await task.run({
            signal,
            onProgress(done, total) {
              if (signal.aborted) return;
              store.setState({ progress: done / total });
              // After the last step a warning would only throw finished work away.
              if (done < total) lifecycle.checkMemory?.();
            },
            commit() {
              throwIfAborted(signal);
              stoppable = false;
            },
          });
          finish({ state: "done", result });
        } catch (error) {
          finish({ state: "error", message: describeError(error, task.failure) });
          if (!signal.aborted) onFailure();
        }
      },
      stop(outcome) {
        if (!stoppable) return;
        waiting.delete(entry);
        finish(outcome);
        controller.abort();
        if (current === entry) synth.cancel();
        setAwake(current !== null || waiting.size > 0);
      },
    };

    waiting.add(entry);
    advance();
    return { store, finished, cancel: () => entry.stop({ state: "cancelled" }) };
  }

  const entries = (): Entry[] => (current ? [...waiting, current] : [...waiting]);

  async function stopAll(): Promise<void> {
    for (const entry of entries()) entry.stop({ state: "cancelled" });
    await currentEnded;
    await release();
  }

  const subscriptions = [
    lifecycle.onForegroundChange((value) => {
      if (value === inForeground) return;
      inForeground = value;
      if (inForeground) synth.resume();
      else void bestEffort("suspend the engine", synth.suspend());
      advance();
    }),
    lifecycle.onMemoryWarning(() => {
      // In the background the engine is already released, so the held job is not the cause.
      if (!inForeground) return;
      if (!current) return void release();
      releaseAfterJob = true;
      current.stop({ state: "error", message: NOT_ENOUGH_MEMORY });
    }),
  ];

  return {
    add,
    stopAll,
    stopVoice(voiceId, message) {
      for (const entry of entries()) {
        if (entry.voiceId === voiceId) entry.stop({ state: "error", message });
      }
    },
    close() {
      for (const unsubscribe of subscriptions) unsubscribe();
      return stopAll();
    },
  };
}
