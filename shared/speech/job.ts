import type { ReadonlyStore } from "../store";

export type JobOutcome<Result> =
  | { state: "done"; result: Result }
  | { state: "cancelled" }
  /** `message` is written for the user. A memory warning ends a job this way too. */
  | { state: "error"; message: string };

/** `progress` runs from 0 to 1. */
export type JobStatus<Result> = { progress: number } & (
  { state: "queued" | "running" } | JobOutcome<Result>
);

export type JobState = JobStatus<unknown>["state"];

export function isUnfinished({ state }: { state: JobState }): boolean {
  return state === "queued" || state === "running";
}

export interface Job<Result> {
  store: ReadonlyStore<JobStatus<Result>>;
  /** Never rejects. */
  finished: Promise<JobOutcome<Result>>;
  /** Shows at once, though the next job waits for the engine's run in flight. */
  cancel(): void;
}

export interface TaskContext {
  /** Aborted when the job is stopped. The queue also calls `Synth.cancel`. */
  signal: AbortSignal;
  onProgress(done: number, total: number): void;
  /**
   * Call before storing anything. Throws if the job has been stopped; after it, the job can no
   * longer be stopped, so a cancelled job never leaves a result.
   */
  commit(): void;
}

export interface Task<Result> {
  /** Leads the message of an unexpected error: "The speech could not be made". */
  failure: string;
  /** The voice that the task needs, if any. Deleting that voice stops the job. */
  voiceId?: string;
  run(context: TaskContext): Promise<Result>;
}

/** All work on the engine, one job at a time, in order of arrival. */
export interface JobQueue {
  add<Result>(task: Task<Result>): Job<Result>;
}
