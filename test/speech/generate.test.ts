import { expect, test } from "vitest";

import { measurePeaks } from "@shared/speech/peaks";
import { SEED_RANGE_MESSAGE } from "@shared/speech/seed";

import { digestOf, generate, LONG_TEXT, readyStudio, speak } from "../support/studio";

test("a finished job is saved whole, with its peaks and captions", async () => {
  const { device, studio, restart } = await readyStudio();
  const text = "It costs $8.75.\n\nRobert'); DROP TABLE generations; 🎉";
  const generation = await speak(studio, { text, seed: 4294967295, source: "lab" });

  expect(generation).toMatchObject({ text, seed: 4294967295, voiceNameSnapshot: "Linnet" });
  expect(generation.rtf).toBe(generation.synthMs / generation.durationMs);
  expect(generation.peaks).toHaveLength(400);
  expect(generation.captions[0]).toEqual({ text: "It costs $8.75.", startMs: 0, endMs: 900 });
  expect(generation.captions.at(-1)?.endMs).toBe(generation.durationMs);
  expect(device.files()).toContain(generation.audioPath);

  const { entries } = studio.history.store.getState();
  const { history } = await restart();
  expect(await history.get(generation.id)).toEqual(generation);
  expect(history.store.getState().entries).toEqual(entries);
});

test("equal requests give equal files across other jobs, a cancel and a restart", async () => {
  const { device, studio, restart } = await readyStudio();
  const first = await speak(studio);
  const otherSeed = await speak(studio, { seed: 0 });
  generate(studio, { text: LONG_TEXT }).cancel();
  const again = await speak(await restart());

  expect(again.audioPath).not.toBe(first.audioPath);
  expect(digestOf(device, again.audioPath)).toBe(digestOf(device, first.audioPath));
  expect(digestOf(device, otherSeed.audioPath)).not.toBe(digestOf(device, first.audioPath));
});

test.each([
  [{ text: "  " }, "nothing to say"],
  [{ text: "a ".repeat(1001) }, "too long"],
  [{ seed: -1 }, SEED_RANGE_MESSAGE],
  [{ seed: NaN }, SEED_RANGE_MESSAGE],
  [{ voiceId: "gone" }, "Voice deleted"],
])("a bad request makes no job (%#)", async (request, message) => {
  const { studio } = await readyStudio();
  expect(() => generate(studio, request)).toThrow(message);
  expect(studio.speech.store.getState().jobs).toEqual([]);
});

test("a double tap makes one job, but Generate after Cancel makes another", async () => {
  const { studio } = await readyStudio();
  const job = generate(studio);
  expect(generate(studio)).toBe(job);
  job.cancel();
  await speak(studio);
  expect(studio.history.store.getState().entries).toHaveLength(1);
});

test("a peak is the loudest sample of its stretch, of either sign", async () => {
  const samples = new Float32Array(400_003);
  [samples[0], samples[200_500], samples[200_501], samples[400_002]] = [0.25, 0.1, -0.5, 1];
  const expected = Object.assign(Array(400).fill(0), { 0: 0.25, 200: 0.5, 399: 1 });
  expect(await measurePeaks(samples)).toEqual(expected);
});
