import { afterAll, beforeAll, expect, test } from "vitest";

import { align } from "@modules/speech-engine/cloning/align";
import { compare } from "@modules/speech-engine/cloning/compare";
import { listenTo } from "@modules/speech-engine/cloning/speaker";
import { concatenate } from "@modules/speech-engine/vectors";
import { readSoundAtlas } from "@modules/speech-engine/voices/sound-atlas";
import { SAMPLE_RATE } from "@shared/speech/synth";
import { planChunks } from "@shared/text/chunking";
import { decodeFingerprint } from "@shared/voices/fingerprint";

import { sameBytes, scratchSessions, testHost, watchedEngine } from "./support";

const FIRST = "Five noisy children laughed at the yellow cows.";
const SECOND = "She thought the huge moon would join our voyage.";
const READ = planChunks(`${FIRST} ${SECOND}`);

const { engine, seen, say } = watchedEngine();
const sessions = scratchSessions();
const run = (program, inputs) => sessions.run(program, inputs);
const recordingOf = (samples) => ({ samples: samples.slice(), sampleRate: SAMPLE_RATE });
const speakAs = async (fingerprint, text) =>
  (await engine.synthesize(planChunks(text), { kind: "fingerprint", fingerprint }, 1, () => {}))
    .samples;

let take, recording, fingerprint, openAfterCloning, hear;
const reports = [];

beforeAll(async () => {
  const { mixture } = readSoundAtlas(await testHost().readAsset("sound-classes"));
  hear = (samples) => listenTo(run, recordingOf(samples), mixture);
  take = (await say(`${FIRST} ${SECOND}`, { key: "bm_george" })).samples;
  recording = recordingOf(take);
  fingerprint = await engine.clone(recording, READ, (report) => reports.push(report));
  openAfterCloning = seen.open;
});

afterAll(() => Promise.all([engine.release(), sessions.release()]));

test("cloning gives 4,096 bytes, with real progress, and keeps nothing of the recording", () => {
  const progress = reports.map((report) => report.progress);
  expect(fingerprint.length).toBe(4096);
  expect(progress.length).toBeGreaterThan(30);
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
  expect(progress.at(-1)).toBeCloseTo(1);
  expect(recording.samples.every((sample) => sample === 0)).toBe(true);
  expect(openAfterCloning).toBe(0);
});

test("the clone has the speaker's pitch, and is nearer than the voice that it started from", async () => {
  const start = reports.find((report) => report.draft).draft;
  const speaker = await hear(take);
  const [before, after] = [
    await hear(await speakAs(start, SECOND)),
    await hear(await speakAs(fingerprint, SECOND)),
  ];
  const mismatch = async (heard) => (await align(run, heard.measures, speaker.measures)).mismatch;

  expect(decodeFingerprint(fingerprint).timbre).not.toEqual(decodeFingerprint(start).timbre);
  expect(Math.abs(after.melody.median / speaker.melody.median - 1)).toBeLessThan(0.05);
  expect(await mismatch(after)).toBeLessThan(await mismatch(before));
  const stranger = await hear((await say(SECOND, { key: "am_puck" })).samples);
  const distance = (heard) => compare(speaker, heard.measures.spectra).distance;
  expect(distance(after)).toBeLessThan(distance(stranger));
});

test("a fit that is cut short leaves the voice as fitted so far", async () => {
  const [start, ...later] = new Set(reports.map((report) => report.draft).filter(Boolean));
  const speaker = await hear(take);
  const mismatch = async (draft) =>
    (await align(run, (await hear(await speakAs(draft, SECOND))).measures, speaker.measures))
      .mismatch;

  expect(later.length).toBeGreaterThanOrEqual(2);
  expect(await mismatch(later.at(-1))).toBeLessThan(await mismatch(start));
});

test("a clone says only what it is given, and repeats", async () => {
  const samples = await speakAs(fingerprint, "Good evening.");
  expect(samples.length / SAMPLE_RATE).toBeLessThan(1.8);
  expect(sameBytes(samples, await speakAs(fingerprint, "Good evening."))).toBe(true);
});

test("the same take fits the same way, and a cancel wipes it too", async () => {
  // The second draft comes some steps into the fit.
  const drafts = [...new Set(reports.map((report) => report.draft).filter(Boolean))];
  const again = new Set();
  const second = recordingOf(take);
  const job = engine.clone(
    second,
    READ,
    ({ draft }) => draft && again.add(draft).size === 2 && engine.cancel(),
  );

  await expect(job).rejects.toThrow("cancelled");
  expect([...again]).toEqual(drafts.slice(0, 2));
  expect(second.samples.every((sample) => sample === 0)).toBe(true);
  expect(seen.open).toBe(0);
});

test("alignment follows a speaker who repeats a line, and fits other words worse", async () => {
  const spoken = async (text, key) => (await say(text, { key })).samples;
  const passage = (
    await hear(concatenate([await spoken(FIRST, "am_puck"), await spoken(SECOND, "am_puck")]))
  ).measures;
  const line = await spoken(SECOND, "am_fenrir");
  const twice = (await hear(concatenate([line, line]))).measures;
  const repeated = await align(run, twice, passage);
  const other = await align(
    run,
    (await hear(await spoken("Bring a dry pair of socks, in case it rains again.", "am_fenrir")))
      .measures,
    passage,
  );

  const inSpeech = repeated.path.filter((_, frame) => twice.speech[2 * frame] > 0.9);
  const inSecondLine = inSpeech.filter((frame) => frame > (0.45 * passage.speech.length) / 2);
  expect(inSecondLine.length / inSpeech.length).toBeGreaterThan(0.95);
  expect(repeated.mismatch).toBeLessThan(other.mismatch);
});

test("alignment keeps its place through pauses that the engine did not make", async () => {
  const said = (await say(`${FIRST} ${SECOND}`, { key: "am_puck" })).samples;
  const pause = new Float32Array(SAMPLE_RATE);
  const second = (i) => take.subarray(i * SAMPLE_RATE, (i + 1) * SAMPLE_RATE);
  const seconds = Array.from({ length: Math.ceil(take.length / SAMPLE_RATE) }, (_, i) => second(i));
  const halting = (await hear(concatenate(seconds.flatMap((part) => [part, pause])))).measures;
  const { path } = await align(run, halting, (await hear(said)).measures);

  const inSpeech = [...path.filter((_, frame) => halting.speech[2 * frame] > 0.9)];
  expect(inSpeech).toEqual(inSpeech.toSorted((a, b) => a - b));
});

test("silence is refused with a message, and so is a damaged fingerprint", async () => {
  const silence = recordingOf(new Float32Array(6 * SAMPLE_RATE));
  await expect(engine.clone(silence, READ, () => {})).rejects.toThrow("No voice could be heard");
  await expect(speakAs(new Uint8Array(4096), "Hello.")).rejects.toThrow("damaged");
});
