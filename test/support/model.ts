import fs from "node:fs";
import { expect } from "vitest";

import { databaseName } from "@shared/library/set-aside";
import type { DownloadTiming } from "@shared/model/download";
import { MODEL_PATH } from "@shared/model/manifest";
import type { Model, ModelState } from "@shared/model/model";
import { openModel } from "@shared/model/open-model";
import type { Platform } from "@shared/platform";
import { prepareDatabase } from "@shared/storage/schema";

import type { Device } from "./device";
import { until } from "./until";

// A stall is seen soon, but not so soon that a busy machine looks like one.
const QUICK: DownloadTiming = { tickMs: 10, stallMs: 2000, firstRetryMs: 5, longestRetryMs: 20 };

/** Starts, or restarts, the model service alone, with short waits. */
export function bootModel(
  device: Device,
  timing: Partial<DownloadTiming> = {},
  overrides: Partial<Platform> = {},
) {
  return device.boot(async (platform) => {
    const database = await prepareDatabase(await platform.databases.open(databaseName(1)));
    return openModel({ ...platform, database }, async () => {}, { ...QUICK, ...timing });
  }, overrides);
}

export const reaches = (model: Model, wanted: ModelState) =>
  until(model.store, ({ state }) => state === wanted);

export async function expectReadyWithRightBytes(device: Device, model: Model) {
  const end = await until(model.store, ({ state }) => state === "ready" || state === "failed");
  const { totalBytes } = device.server.manifest;
  expect(end).toMatchObject({ state: "ready", lastError: null, doneBytes: totalBytes });
  expect(fs.readFileSync(device.locate(MODEL_PATH)).equals(device.server.bytes())).toBe(true);
}
