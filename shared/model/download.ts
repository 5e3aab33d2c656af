import { describeError } from "../errors";
import type { Platform } from "../platform";
import { isDiskFull, NOT_ENOUGH_STORAGE } from "../storage/full-disk";
import { sleep, throwIfAborted } from "../waiting";
import { ConnectionLostError } from "./line";
import { MODEL_PATH } from "./manifest";
import { RefusalError } from "./model-source";
import type { StatusKeeper } from "./model-status";
import { transferModel } from "./transfer";
import { verifyModelFile } from "./verify";

/** Free storage that must remain once the model is whole. */
const SPARE_BYTES = 500e6;

export const WAITING_FOR_NETWORK = {
  pausedBy: "network",
  lastError: "The connection was lost. The download will go on by itself when it is back.",
} as const;

const HASH_MISMATCH = "The download did not pass its SHA-256 check, so it was deleted.";

export interface DownloadTiming {
  tickMs: number;
  stallMs: number;
  /** The wait after a lost connection. It doubles for each try in a row that brings nothing. */
  firstRetryMs: number;
  longestRetryMs: number;
}

export const DOWNLOAD_TIMING: DownloadTiming = {
  tickMs: 250,
  stallMs: 10_000,
  firstRetryMs: 1000,
  longestRetryMs: 30_000,
};

export type DownloadPlatform = Pick<
  Platform,
  "files" | "modelSource" | "modelUrl" | "modelManifest" | "sha256"
>;

class NoRoomError extends Error {}

async function fetchWholeFile(
  platform: DownloadPlatform,
  status: StatusKeeper,
  timing: DownloadTiming,
  signal: AbortSignal,
): Promise<void> {
  const { files, modelManifest } = platform;
  let retryMs = timing.firstRetryMs;

  for (;;) {
    const from = (await files.size(MODEL_PATH)) ?? 0;
    const missingBytes = modelManifest.totalBytes - from;
    if (missingBytes <= 0) return;
    if ((await files.freeBytes()) < missingBytes + SPARE_BYTES) throw new NoRoomError();

    try {
      return await transferModel(platform, from, {
        ...timing,
        signal,
        // A try that the app makes by itself shows only once it works, so the screen is steady.
        async onConnected() {
          if (status.store.getState().state === "paused") await status.enter("downloading");
        },
        onProgress: (doneBytes, bytesPerSecond) => status.report({ doneBytes, bytesPerSecond }),
      });
    } catch (error) {
      throwIfAborted(signal);
      if (!(error instanceof ConnectionLostError)) throw error;
    }

    await status.enter("paused", WAITING_FOR_NETWORK);
    if (status.store.getState().doneBytes > from) retryMs = timing.firstRetryMs;
    await sleep(retryMs, signal);
    retryMs = Math.min(retryMs * 2, timing.longestRetryMs);
  }
}

/**
 * Takes the model from the bytes on disk to `ready`, `failed` or a pause for storage. When it is
 * aborted it just ends, and the caller sets the state.
 */
export async function downloadModel(
  platform: DownloadPlatform,
  status: StatusKeeper,
  timing: DownloadTiming,
  signal: AbortSignal,
): Promise<void> {
  try {
    await fetchWholeFile(platform, status, timing, signal);
    await status.enter("verifying");
    const sound = await verifyModelFile(platform, signal, (verifyProgress) =>
      status.report({ verifyProgress }),
    );
    await (sound ? status.enter("ready") : status.discard("failed", HASH_MISMATCH));
  } catch (error) {
    if (signal.aborted) return;
    if (error instanceof RefusalError) {
      await status.discard("failed", describeError(error, "The host did not give us the model"));
      return;
    }
    const full = error instanceof NoRoomError || (await isDiskFull(platform.files, error));
    await status.enter("paused", {
      pausedBy: "storage",
      lastError: full ? NOT_ENOUGH_STORAGE : describeError(error, "The model could not be saved"),
    });
  }
}
