import type { ReadonlyStore } from "../store";

export type ModelState = "absent" | "downloading" | "paused" | "verifying" | "ready" | "failed";

/** The record in the database. */
export interface ModelAsset {
  state: ModelState;
  version: string;
  totalBytes: number;
  doneBytes: number;
  sha256: string;
  localPath: string;
  /** Written for the user. Set when `failed`, and when `paused` by the network or by storage. */
  lastError: string | null;
  /** Null unless `paused`. Only a pause by the network ends by itself. */
  pausedBy: "user" | "network" | "storage" | null;
  updatedAt: string;
}

export interface ModelStatus extends ModelAsset {
  /** Over the last few seconds; 0 unless `downloading`. */
  bytesPerSecond: number;
  /**
   * 0 to 1 while the file is being hashed, else null. During Verify again the state stays
   * `ready`, so that the user stays in Settings.
   */
  verifyProgress: number | null;
  /** Free storage when it was last read: at start, and whenever the download starts or stops. */
  freeBytes: number | null;
}

/** A failure of the download is told through the store. */
export interface Model {
  store: ReadonlyStore<ModelStatus>;
  /** The device has under 6 GB of memory. */
  lowMemory: boolean;
  /** Download, Resume and Retry: goes on from the bytes on disk. Returns once it has begun. */
  download(): Promise<void>;
  pause(): Promise<void>;
  /** True if the file is sound. If not, jobs stop, it is deleted and the state is `failed`. */
  verifyAgain(): Promise<boolean>;
  /** Delete model: stops every job, and keeps voices and history. */
  remove(): Promise<void>;
}
