import { createStore } from "zustand/vanilla";

import { bestEffort } from "../best-effort";
import type { Unsubscribe } from "../device/lifecycle";
import type { Platform } from "../platform";
import type { Job } from "../speech/job";
import type { ReadonlyStore } from "../store";
import type { Studio } from "../studio";
import { queueCloning } from "./cloning";
import { createRecorder, type Recorder } from "./recorder";

const NOT_ENOUGH_MEMORY = "Not enough memory to finish the voice — close other apps.";

export type EnrollmentStep =
  | { name: "consent" | "record" }
  /** `draft` is the voice as fitted so far. `wasHeld`: the background has held the job up. */
  | { name: "clone"; job: Job<Uint8Array>; draft: Uint8Array | null; wasHeld: boolean }
  /** `message` is written for the user. */
  | { name: "stopped"; message: string; draft: Uint8Array | null }
  | { name: "save"; fingerprint: Uint8Array }
  | { name: "saved"; voiceId: string };

/** One run through consent, recording, cloning and saving. A call out of turn does nothing. */
export interface Enrollment {
  store: ReadonlyStore<EnrollmentStep>;
  recorder: Recorder;
  /** Follows the app's life cycle until the returned function is called, which wipes everything. */
  begin(): Unsubscribe;
  /** Whether the flow's screen is the one in front. */
  setFocused(focused: boolean): void;
  consent(): void;
  /** After a denial. Before consent it only looks at the permission, and opens nothing. */
  retryPermission(): void;
  /** Clones the accepted take. */
  clone(): void;
  keepDraft(): void;
  /** Cancels any cloning, and goes back to the level check. */
  recordAgain(): void;
  /** A re-recorded voice keeps its own name. After a failure it can be called again. */
  save(name: string): Promise<void>;
}

export function createEnrollment(
  platform: Pick<Platform, "microphone" | "keepAwake" | "lifecycle" | "synth">,
  { queue, voices }: Pick<Studio, "queue" | "voices">,
  /** The voice to re-record, if any. */
  voiceId?: string,
): Enrollment {
  const store = createStore<EnrollmentStep>(() => ({ name: "consent" }));
  const recorder = createRecorder(platform);
  let consentAt = "";
  let focused = false;
  let inForeground = true;
  let outOfMemory = false;
  let saving: Promise<void> | null = null;

  const updateView = (): void => recorder.setInView(focused && inForeground);

  /** Leaving the cloning step ends its job, if that still runs. */
  function goTo(next: EnrollmentStep): void {
    const step = store.getState();
    store.setState(next, true);
    if (step.name === "clone") step.job.cancel();
  }

  function recordAgain(): void {
    if (store.getState().name === "consent") return;
    goTo({ name: "record" });
    recorder.check();
  }

  async function clone(): Promise<void> {
    const recording = recorder.handOver();
    if (!recording) return;
    recorder.reset();
    outOfMemory = false;
    const job = queueCloning(queue, platform.synth, recording, (draft) =>
      store.setState((step) => (step.name === "clone" ? { ...step, draft } : step), true),
    );
    goTo({ name: "clone", job, draft: null, wasHeld: false });

    const outcome = await job.finished;
    const step = store.getState();
    if (step.name !== "clone" || step.job !== job) return;
    if (outcome.state === "done") return goTo({ name: "save", fingerprint: outcome.result });
    if (outcome.state === "cancelled") return recordAgain();
    const message = outOfMemory ? NOT_ENOUGH_MEMORY : outcome.message;
    goTo({ name: "stopped", message, draft: step.draft });
  }

  async function save(name: string): Promise<void> {
    const step = store.getState();
    if (step.name !== "save") return;
    const { fingerprint } = step;
    const { id } = voiceId
      ? await voices.replaceFingerprint(voiceId, fingerprint, consentAt)
      : await voices.add({ kind: "custom", name, fingerprint, consentAt });
    await bestEffort("choose the new voice", voices.choose(id));
    goTo({ name: "saved", voiceId: id });
  }

  function handleForeground(value: boolean): void {
    inForeground = value;
    updateView();
    const step = store.getState();
    if (step.name === "clone") store.setState({ ...step, wasHeld: true }, true);
  }

  function handleMemoryWarning(): void {
    // The queue has heard it first. Its own message speaks of text, of which there is none here.
    const step = store.getState();
    if (step.name === "clone") outOfMemory = step.job.store.getState().state === "error";
  }

  return {
    store,
    recorder,
    recordAgain,
    clone: () => void clone(),
    save: (name) => (saving ??= save(name).finally(() => (saving = null))),
    begin() {
      const subscriptions = [
        platform.lifecycle.onForegroundChange(handleForeground),
        platform.lifecycle.onMemoryWarning(handleMemoryWarning),
      ];
      return () => {
        for (const unsubscribe of subscriptions) unsubscribe();
        recorder.reset();
        goTo({ name: "consent" });
      };
    },
    setFocused(value) {
      focused = value;
      updateView();
    },
    consent() {
      if (store.getState().name !== "consent") return;
      consentAt = new Date().toISOString();
      goTo({ name: "record" });
      recorder.check();
    },
    retryPermission() {
      if (store.getState().name === "record") recorder.check();
      else updateView();
    },
    keepDraft() {
      const step = store.getState();
      if ("draft" in step && step.draft) goTo({ name: "save", fingerprint: step.draft });
    },
  };
}
