import { bestEffort } from "../best-effort";
import { createAwakeSwitch } from "../device/keep-awake";
import { UserError } from "../errors";
import { createMutex } from "../mutex";
import type { Platform } from "../platform";
import type { WithDatabase } from "../storage/database";
import {
  DOWNLOAD_TIMING,
  downloadModel,
  WAITING_FOR_NETWORK,
  type DownloadPlatform,
} from "./download";
import { MODEL_PATH } from "./manifest";
import type { Model, ModelAsset } from "./model";
import { FILE_LOST, openModelStatus } from "./model-status";
import { verifyModelFile } from "./verify";

/** "Under 6 GB". A phone sold with 6 GB reports less, since the system keeps some for itself. */
const LOW_MEMORY_BYTES = 5.2 * 2 ** 30;

const DAMAGED = "The speech model's file was damaged, so it was deleted. Download it again.";

export type ModelPlatform = DownloadPlatform &
  WithDatabase &
  Pick<Platform, "network" | "lifecycle" | "keepAwake" | "memoryBytes">;

export interface ModelService extends Model {
  /** Throws `UserError` unless the engine may use the file. */
  requireReady(): void;
  /** If the file has gone missing or been cut short, stops every job and asks for it again. */
  checkFile(): Promise<void>;
  close(): Promise<void>;
}

const isUnderWay = ({ state, pausedBy }: ModelAsset): boolean =>
  state === "downloading" || state === "verifying" || pausedBy === "network";

/** `stopEngine` must end every job and let go of the model's file. */
export async function openModel(
  platform: ModelPlatform,
  stopEngine: () => Promise<void>,
  timing = DOWNLOAD_TIMING,
): Promise<ModelService> {
  const status = await openModelStatus(platform);
  const { store } = status;
  const setAwake = createAwakeSwitch(platform.keepAwake, "model");
  // Commands take turns, and each stops the run before it changes the state.
  const inTurn = createMutex();
  let run: { controller: AbortController; ended: Promise<void> } | null = null;
  let recheck: Promise<boolean> | null = null;
  let discarding = false;

  function start(): void {
    const controller = new AbortController();
    const download = downloadModel(platform, status, timing, controller.signal);
    run = { controller, ended: bestEffort("finish the download", download) };
  }

  async function stop(): Promise<void> {
    run?.controller.abort();
    await run?.ended;
    run = null;
  }

  /** A run may reach `ready` or `failed` while it is being stopped, so `applies` is asked twice. */
  function interrupt(
    applies: (asset: ModelAsset) => boolean,
    then: () => Promise<void> | void,
  ): Promise<void> {
    return inTurn(async () => {
      if (!applies(store.getState())) return;
      await stop();
      const asset = store.getState();
      if (applies(asset)) await then();
      else if (isUnderWay(asset)) start();
    });
  }

  async function discard(state: "absent" | "failed", lastError?: string): Promise<void> {
    discarding = true;
    try {
      await stop();
      await stopEngine();
      await status.discard(state, lastError);
    } finally {
      discarding = false;
    }
  }

  async function verifyAgain(): Promise<boolean> {
    if (store.getState().state !== "ready") return false;
    status.report({ verifyProgress: 0 });
    try {
      const sound = await verifyModelFile(platform, new AbortController().signal, (share) =>
        status.report({ verifyProgress: share }),
      );
      if (!sound) await discard("failed", DAMAGED);
      return sound;
    } finally {
      status.report({ verifyProgress: null });
    }
  }

  const retryNow = (): Promise<void> => interrupt(({ pausedBy }) => pausedBy === "network", start);

  const waitForNetwork = (): Promise<void> =>
    interrupt(
      ({ state }) => state === "downloading",
      () => status.enter("paused", WAITING_FOR_NETWORK).then(start),
    );

  const subscriptions = [
    store.subscribe((asset) => setAwake(isUnderWay(asset))),
    platform.network.onChange((connected) => {
      void bestEffort("follow the network", connected ? retryNow() : waitForNetwork());
    }),
    platform.lifecycle.onForegroundChange((inForeground) => {
      if (inForeground) void bestEffort("go on with the download", retryNow());
    }),
  ];

  if (isUnderWay(store.getState())) {
    setAwake(true);
    start();
  }

  return {
    store,
    lowMemory: platform.memoryBytes !== null && platform.memoryBytes < LOW_MEMORY_BYTES,

    download: () =>
      interrupt(
        ({ state }) => state === "absent" || state === "paused" || state === "failed",
        () => status.enter("downloading").then(start),
      ),

    pause: () =>
      interrupt(
        ({ state, pausedBy }) => state === "downloading" || pausedBy === "network",
        () => status.enter("paused", { pausedBy: "user" }),
      ),

    verifyAgain: () => (recheck ??= inTurn(verifyAgain).finally(() => (recheck = null))),

    remove: () => inTurn(() => discard("absent")),

    checkFile: () =>
      inTurn(async () => {
        const { state, totalBytes } = store.getState();
        if (state !== "ready" || (await platform.files.size(MODEL_PATH)) === totalBytes) return;
        await discard("failed", FILE_LOST);
      }),

    requireReady() {
      if (discarding || store.getState().state !== "ready") {
        throw new UserError("Download the speech model first.");
      }
    },

    async close() {
      for (const unsubscribe of subscriptions) unsubscribe();
      await inTurn(stop);
      setAwake(false);
    },
  };
}
