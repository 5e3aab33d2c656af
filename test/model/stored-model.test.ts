import fs from "node:fs";
import { expect, test, vi } from "vitest";

import { MODEL_PATH } from "@shared/model/manifest";
import { MODEL_MANIFEST } from "@shared/model/pinned-model";
import { createSpeedMeter } from "@shared/model/speed-meter";

import { createDevice } from "../support/device";
import { bootModel, expectReadyWithRightBytes, reaches } from "../support/model";
import { generate, LONG_TEXT, newVoice, ownedFiles, readyStudio, speak } from "../support/studio";
import { until } from "../support/until";

async function downloaded() {
  const device = await createDevice();
  const model = await bootModel(device);
  await model.download();
  await reaches(model, "ready");
  return { device, model, file: device.locate(MODEL_PATH) };
}

const DAMAGES = [
  ["gone missing", (file: string) => fs.rmSync(file)],
  ["been cut short", (file: string) => fs.truncateSync(file, 1000)],
] as const;

test.each(DAMAGES)(
  "a file that has %s is noticed at start, and Retry mends it",
  async (_, damage) => {
    const { device, file } = await downloaded();
    damage(file);
    const model = await bootModel(device);
    expect(model.store.getState()).toMatchObject({
      state: "failed",
      lastError: expect.stringContaining("missing or incomplete"),
    });
    await model.download();
    await expectReadyWithRightBytes(device, model);
  },
);

test.each(DAMAGES)("a file that has %s is noticed when a job fails on it", async (_, damage) => {
  const { device, studio } = await readyStudio();
  damage(device.locate(MODEL_PATH));
  vi.spyOn(device.synth, "synthesize").mockRejectedValueOnce("Deserialize tensor failed");
  generate(studio);
  expect((await reaches(studio.model, "failed")).lastError).toContain("missing or incomplete");
  await studio.model.download();
  await expectReadyWithRightBytes(device, studio.model);
  await speak(studio);
});

test("Verify again shows progress without leaving ready", async () => {
  const { model } = await downloaded();
  const seen = new Set<string>();
  const shares: (number | null)[] = [];
  model.store.subscribe(({ state, verifyProgress }) => {
    seen.add(state);
    shares.push(verifyProgress);
  });
  expect(await Promise.all([model.verifyAgain(), model.verifyAgain()])).toEqual([true, true]);
  expect([...seen]).toEqual(["ready"]);
  expect(shares.filter((share) => share === 1)).toHaveLength(1);
  expect(shares.at(-1)).toBe(null);
});

test.each([0, -1])("Verify again finds one changed bit at byte %i", async (place) => {
  const { device, model, file } = await downloaded();
  const bytes = fs.readFileSync(file);
  bytes[(place + bytes.length) % bytes.length] ^= 1;
  fs.writeFileSync(file, bytes);
  expect(await model.verifyAgain()).toBe(false);
  expect(model.store.getState().state).toBe("failed");
  expect(device.files()).toEqual([]);
});

test("a release that pins another model does not take the old file for it", async () => {
  const { device } = await downloaded();
  const modelManifest = { ...device.server.manifest, sha256: "another" };
  const model = await bootModel(device, {}, { modelManifest });
  expect(model.store.getState()).toMatchObject({ state: "absent", doneBytes: 0 });
  expect(device.files()).toEqual([]);
});

test("Delete model stops every job, takes the graphs too, and keeps the rest", async () => {
  const { device, studio, restart } = await readyStudio({ chunkDelayMs: 20 });
  const voice = await studio.voices.add(newVoice("Mine"));
  const kept = await speak(studio);
  fs.writeFileSync(device.locate("model/decoder.onnx"), "graph");
  const jobs = [1, 2, 3].map((seed) => generate(studio, { text: LONG_TEXT, seed }));
  await until(jobs[0].store, ({ progress }) => progress > 0);

  await studio.model.remove();
  expect(jobs.map((job) => job.store.getState().state)).toEqual(Array(3).fill("cancelled"));
  expect(device.synth.loaded).toBe(false);
  expect(() => generate(studio)).toThrow("Download the speech model first.");

  const restarted = await restart();
  expect(restarted.model.store.getState().state).toBe("absent");
  expect(restarted.voices.store.getState().voices[0]).toEqual(voice);
  expect(await ownedFiles(restarted)).toEqual([kept.audioPath]);
  expect(device.files()).toEqual([kept.audioPath]);

  await restarted.model.download();
  await reaches(restarted.model, "ready");
  await speak(restarted);
});

test.each([
  [3.7, true],
  [5.5, false],
  [null, false],
])("with %s GiB reported, the memory warning is %s", async (gibibytes, warned) => {
  const memoryBytes = gibibytes && gibibytes * 2 ** 30;
  const model = await bootModel(await createDevice(), {}, { memoryBytes });
  expect(model.lowMemory).toBe(warned);
});

test("the speed is that of the last three seconds", () => {
  const measure = createSpeedMeter(0);
  expect(measure(1000, 1000)).toBe(1000);
  const speeds = [2, 3, 4, 5].map((second) => measure(1000 + (second - 1) * 100, second * 1000));
  expect(speeds).toEqual([550, 400, 100, 100]);
});

test("the pinned manifest has a hash for every piece", () => {
  const { totalBytes, pieceBytes, pieceSha256 } = MODEL_MANIFEST;
  expect(pieceSha256).toHaveLength(Math.ceil(totalBytes / pieceBytes));
});
