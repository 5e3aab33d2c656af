import { afterAll, expect, test } from "vitest";

import { align } from "@modules/speech-engine/cloning/align";
import { listenTo } from "@modules/speech-engine/cloning/speaker";
import { createRandom } from "@modules/speech-engine/random";
import { readSoundAtlas } from "@modules/speech-engine/voices/sound-atlas";
import { SAMPLE_RATE } from "@shared/speech/synth";
import { planChunks } from "@shared/text/chunking";

import { atLevel, mix } from "../metering/signals";
import { rmsDb, scratchSessions, testHost, watchedEngine } from "./support";

const READ = "Five noisy children laughed at the yellow cows. She thought the moon would join us.";
const NEW = "We rode our own mule along a narrow lane.";
const OTHER = "Pack six dry socks, in case it gets wet.";

const { engine, say } = watchedEngine();
const sessions = scratchSessions();
const run = (program, inputs) => sessions.run(program, inputs);
afterAll(() => Promise.all([engine.release(), sessions.release()]));

/** Plates and cutlery: three knocks a second, each ringing for a moment at pitches of its own. */
function clatter(length) {
  const random = createRandom(3);
  const samples = new Float32Array(length);
  for (const start of random.integers(Math.round((3 * length) / SAMPLE_RATE), length)) {
    for (const above of random.integers(6, 5000)) {
      for (let i = 0; i < 6000 && start + i < length; i++) {
        const phase = (2 * Math.PI * (2000 + above) * i) / SAMPLE_RATE;
        samples[start + i] += Math.exp(-i / 900) * Math.sin(phase);
      }
    }
  }
  return samples;
}

/** The loudest 20 ms of treble, in decibels above the whole. The new text has no hiss of its own. */
function sharpest(samples) {
  const treble = samples.map((x, i) => x - 2 * (samples[i - 1] ?? 0) + (samples[i - 2] ?? 0));
  const levels = Array.from({ length: samples.length / 480 }, (_, i) =>
    rmsDb(treble.subarray(480 * i, 480 * (i + 1))),
  );
  return Math.max(...levels) - rmsDb(samples);
}

test("a take with clatter 5 dB down gives a clone that says its words, without the clatter", async () => {
  const speaker = async (text) => (await say(text, { key: "am_michael" })).samples;
  const withClatter = (speech) => mix(speech, atLevel(clatter(speech.length), rmsDb(speech) - 5));
  const take = { samples: withClatter(await speaker(READ)), sampleRate: SAMPLE_RATE };
  const fingerprint = await engine.clone(take, planChunks(READ), () => {});
  const voice = { kind: "fingerprint", fingerprint };
  const { samples } = await engine.synthesize(planChunks(NEW), voice, 1, () => {});

  const { mixture } = readSoundAtlas(await testHost().readAsset("sound-classes"));
  const hear = async (heard) =>
    (await listenTo(run, { samples: heard.slice(), sampleRate: SAMPLE_RATE }, mixture)).measures;
  const mismatch = async (said) =>
    (await align(run, await hear(samples), await hear(said))).mismatch;
  const own = await speaker(NEW);
  expect(await mismatch(own)).toBeLessThan(0.8 * (await mismatch(await speaker(OTHER))));
  expect(sharpest(withClatter(own))).toBeGreaterThan(sharpest(own) + 10);
  expect(sharpest(samples)).toBeLessThan(sharpest(own) + 4);
}, 600_000);
