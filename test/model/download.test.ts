import fs from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import { describe, expect, test, vi } from "vitest";

import { MODEL_PATH } from "@shared/model/manifest";
import type { Model } from "@shared/model/model";

import type { Faults } from "../stand-ins/model-server";
import { createDevice, type Device } from "../support/device";
import { bootModel, expectReadyWithRightBytes, reaches } from "../support/model";
import { until } from "../support/until";

const TOTAL = 1_000_000;
const NEVER = { firstRetryMs: 1e6, longestRetryMs: 1e6, stallMs: 1e6 };

async function begin(faults: Faults, timing = {}) {
  const device = await createDevice({ totalBytes: TOTAL, faults });
  const model = await bootModel(device, timing);
  const states = [model.store.getState().state];
  model.store.subscribe(({ state }) => state !== states.at(-1) && states.push(state));
  await model.download();
  return { device, model, states };
}

const starts = ({ server }: Device) =>
  server.requests.filter(({ method }) => method === "GET").map(({ from }) => from);

const has = (model: Model, bytes: number) => until(model.store, (s) => s.doneBytes === bytes);

describe("a sound connection", () => {
  test("downloads, verifies and is ready, with the screen awake only meanwhile", async () => {
    const { device, model, states } = await begin({ bytesPerSecond: 2_000_000 });
    const midway = await until(model.store, ({ doneBytes }) => doneBytes > TOTAL / 4);
    expect(midway.bytesPerSecond).toBeGreaterThan(0);
    expect(device.awake.size).toBe(1);

    await expectReadyWithRightBytes(device, model);
    expect(states).toEqual(["absent", "downloading", "verifying", "ready"]);
    await vi.waitFor(() => expect(device.awake.size).toBe(0));
  });

  test("asks nothing of the host before Download, nor once the model is ready", async () => {
    const device = await createDevice();
    const model = await bootModel(device);
    device.setConnected(true);
    await sleep(50);
    expect(device.server.requests).toEqual([]);

    await model.download();
    await reaches(model, "ready");
    device.server.requests.length = 0;
    const restarted = await bootModel(device);
    device.setConnected(true);
    await restarted.download();
    expect(await restarted.verifyAgain()).toBe(true);
    expect(device.server.requests).toEqual([]);
  });

  test("a double tap on Download makes one download", async () => {
    const device = await createDevice();
    const model = await bootModel(device);
    await Promise.all([model.download(), model.download()]);
    await expectReadyWithRightBytes(device, model);
    expect(starts(device)).toEqual([null]);
  });
});

describe("a lost connection", () => {
  test("drops at 20%, 45% and 80% each go on from the bytes on disk", async () => {
    const device = await createDevice({ totalBytes: TOTAL, faults: { dropAt: [20, 45, 80] } });
    const model = await bootModel(device);
    const onDisk: number[] = [];
    model.store.subscribe(({ state }) => {
      if (state === "paused") onDisk.push(fs.statSync(device.locate(MODEL_PATH)).size);
    });
    await model.download();
    await expectReadyWithRightBytes(device, model);
    expect(onDisk).toHaveLength(3);
    expect(onDisk[2]).toBeGreaterThan(0);
    expect(starts(device)).toEqual([null, ...onDisk.map((size) => size || null)]);
  });

  test("silence after 10% is noticed, shown as paused, and retried", async () => {
    const { device, model } = await begin({ stallAt: [10] });
    const paused = await reaches(model, "paused");
    expect(paused).toMatchObject({ pausedBy: "network", doneBytes: 100_000, bytesPerSecond: 0 });
    await expectReadyWithRightBytes(device, model);
    expect(starts(device)).toEqual([null, 100_000]);
  });

  test("airplane mode pauses at once, and the network's return resumes at once", async () => {
    const { device, model } = await begin({ stallAt: [30] }, NEVER);
    await has(model, 300_000);
    device.server.setFaults({ offline: true });
    device.setConnected(false);
    await reaches(model, "paused");
    await sleep(50);

    device.server.setFaults({});
    device.setConnected(true);
    await expectReadyWithRightBytes(device, model);
    expect(starts(device)).toEqual([null, 300_000]);
  });

  test("a busy host is waited for, and the screen stays steady meanwhile", async () => {
    const { device, model, states } = await begin({ status: 503 });
    await vi.waitFor(() => expect(device.server.requests.length).toBeGreaterThan(3), 10_000);
    expect(states).toEqual(["absent", "downloading", "paused"]);
    device.server.setFaults({});
    await expectReadyWithRightBytes(device, model);
  });

  test("an app killed at 60% goes on from there by itself", async () => {
    const { device, model } = await begin({ stallAt: [60] }, NEVER);
    await has(model, 600_000);
    await expectReadyWithRightBytes(device, await bootModel(device));
    expect(starts(device)).toEqual([null, 600_000]);
  });

  test("coming back from another app resumes at once", async () => {
    const { device, model } = await begin({ stallAt: [60] }, NEVER);
    await has(model, 600_000);
    device.setForeground(false);
    device.server.setFaults({ offline: true });
    await reaches(model, "paused");
    device.server.setFaults({});
    device.setForeground(true);
    await expectReadyWithRightBytes(device, model);
    expect(starts(device)).toEqual([null, 600_000]);
  });

  test("the user's pause outlasts the network's comings and goings, and a restart", async () => {
    const { device, model } = await begin({ stallAt: [40] }, { stallMs: 1e6 });
    await has(model, 400_000);
    await model.pause();
    device.setConnected(false);
    device.setConnected(true);
    device.setForeground(true);
    await sleep(100);
    expect(device.awake.size).toBe(0);

    const restarted = await bootModel(device);
    await sleep(100);
    expect(restarted.store.getState()).toMatchObject({ pausedBy: "user", doneBytes: 400_000 });
    expect(starts(device)).toEqual([null]);
    await restarted.download();
    await expectReadyWithRightBytes(device, restarted);
    expect(starts(device)).toEqual([null, 400_000]);
  });
});

describe("a host that misbehaves", () => {
  async function resumeAt40(faults: Faults) {
    const { device, model } = await begin({ stallAt: [40] }, NEVER);
    await has(model, 400_000);
    await model.pause();
    device.server.setFaults(faults);
    await model.download();
    return { device, model };
  }

  test.each(["200", "416", "early", "late"] as const)(
    "nothing wrong is appended when its answer to a Range is %s",
    async (range) => {
      const { device, model } = await resumeAt40({ range });
      await expectReadyWithRightBytes(device, model);
    },
  );

  test("a redirect is followed with the Range kept", async () => {
    const { device, model } = await resumeAt40({ redirect: true });
    await expectReadyWithRightBytes(device, model);
    expect(starts(device)).toEqual([null, 400_000]);
  });

  test.each([
    [{ status: 403 }, "HTTP 403"],
    [{ status: 404 }, "HTTP 404"],
    [{ wrongBytes: true }, "SHA-256"],
  ])("%j fails, deletes the file, and Retry starts from zero", async (faults, cause) => {
    const { device, model } = await resumeAt40(faults);
    const failed = await reaches(model, "failed");
    expect(failed).toMatchObject({ doneBytes: 0, lastError: expect.stringContaining(cause) });
    expect(device.files()).toEqual([]);

    device.server.setFaults({});
    const restarted = await bootModel(device);
    expect(restarted.store.getState().lastError).toBe(failed.lastError);
    await restarted.download();
    await expectReadyWithRightBytes(device, restarted);
    expect(starts(device).at(-1)).toBe(null);
  });

  test("a file of another size is refused before any of it is fetched", async () => {
    const device = await createDevice();
    const modelManifest = { ...device.server.manifest, totalBytes: 123 };
    const model = await bootModel(device, {}, { modelManifest });
    await model.download();
    expect((await reaches(model, "failed")).lastError).toContain("wrong size");
    expect(starts(device)).toEqual([]);
  });
});

describe("storage", () => {
  test("needs the model's size plus 500 MB", async () => {
    const device = await createDevice({ totalBytes: TOTAL });
    const model = await bootModel(device);
    device.disk.setFreeBytes(TOTAL + 500e6 - 1);
    await model.download();
    expect(await reaches(model, "paused")).toMatchObject({
      pausedBy: "storage",
      lastError: "Not enough storage",
      freeBytes: TOTAL + 500e6 - 1,
    });
    expect(device.server.requests).toEqual([]);

    device.disk.setFreeBytes(TOTAL + 500e6);
    await model.download();
    await expectReadyWithRightBytes(device, model);
  });

  test("a disk that fills midway says so, and the bytes so far are kept", async () => {
    vi.spyOn(console, "warn").mockImplementation(() => {});
    const { device, model } = await begin({});
    device.disk.failFrom(5, "full");
    const { lastError, doneBytes } = await reaches(model, "paused");
    expect(lastError).toBe("Not enough storage");

    device.disk.mend();
    await model.download();
    await expectReadyWithRightBytes(device, model);
    expect(starts(device)).toEqual([null, doneBytes]);
  });
});
