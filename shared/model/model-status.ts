import { createStore } from "zustand/vanilla";

import { bestEffort } from "../best-effort";
import type { Platform } from "../platform";
import type { WithDatabase } from "../storage/database";
import type { ReadonlyStore } from "../store";
import { MODEL_FOLDER, MODEL_PATH } from "./manifest";
import type { ModelAsset, ModelState, ModelStatus } from "./model";
import { readModelRecord, writeModelRecord } from "./model-record";

export const FILE_LOST = "The speech model's file is missing or incomplete. Download it again.";

type Reason = Partial<Pick<ModelAsset, "pausedBy" | "lastError">>;

/** The model's status, kept alike in the store and in the database. */
export interface StatusKeeper {
  store: ReadonlyStore<ModelStatus>;
  enter(state: ModelState, reason?: Reason): Promise<void>;
  /** Deletes the model's folder, then enters the state. */
  discard(state: "absent" | "failed", lastError?: string): Promise<void>;
  /** Figures that change too often to be saved. The file's own size is what a restart goes by. */
  report(
    figures: Partial<Pick<ModelStatus, "doneBytes" | "bytesPerSecond" | "verifyProgress">>,
  ): void;
}

/** Reads the record, and corrects it where the file on disk says otherwise. */
export async function openModelStatus({
  database,
  files,
  modelManifest: { version, totalBytes, sha256 },
}: WithDatabase & Pick<Platform, "files" | "modelManifest">): Promise<StatusKeeper> {
  const readDisk = async (): Promise<{ doneBytes: number; freeBytes: number }> => ({
    doneBytes: (await files.size(MODEL_PATH)) ?? 0,
    freeBytes: await files.freeBytes(),
  });

  const record = await readModelRecord(database);
  const disk = await readDisk();
  const store = createStore<ModelStatus>(() => ({
    state: "absent",
    lastError: null,
    pausedBy: null,
    updatedAt: new Date().toISOString(),
    ...record,
    version,
    totalBytes,
    sha256,
    localPath: MODEL_PATH,
    ...disk,
    bytesPerSecond: 0,
    verifyProgress: null,
  }));

  async function enter(state: ModelState, reason: Reason = {}): Promise<void> {
    const status: ModelStatus = {
      ...store.getState(),
      ...(await readDisk()),
      state,
      pausedBy: reason.pausedBy ?? null,
      lastError: reason.lastError ?? null,
      updatedAt: new Date().toISOString(),
      bytesPerSecond: 0,
      verifyProgress: state === "verifying" ? 0 : null,
    };
    // A full disk can refuse the record too, and the user must still be told of it.
    await bestEffort("save the model's record", writeModelRecord(database, status));
    store.setState(status);
  }

  async function discard(state: "absent" | "failed", lastError?: string): Promise<void> {
    await files.remove(MODEL_FOLDER);
    await enter(state, { lastError });
  }

  if (record && record.sha256 !== sha256) await discard("absent");
  else if (record?.state === "ready" && disk.doneBytes !== totalBytes) {
    await discard("failed", FILE_LOST);
  }

  return { store, enter, discard, report: (figures) => store.setState(figures) };
}
