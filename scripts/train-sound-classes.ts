/**
 * Writes assets/engine/sound-classes.bin: the Gaussian mixture by which sounds are classed, trained
 * on a folder of speech by many readers (decoded by FFmpeg), and each packed voice's spectra in
 * those classes. Stored fingerprints depend on the mixture, so a new one needs a new format number.
 *
 *     npx tsx scripts/train-sound-classes.ts <folder>
 */
import { execFileSync } from "node:child_process";
import { readdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { clean } from "@modules/speech-engine/cloning/clean";
import { measure } from "@modules/speech-engine/cloning/measure";
import { rehearse } from "@modules/speech-engine/cloning/rehearsal";
import type { RunProgram } from "@modules/speech-engine/graph/program";
import { createRandom } from "@modules/speech-engine/random";
import { createReader } from "@modules/speech-engine/reading";
import { Sessions } from "@modules/speech-engine/sessions";
import { MIXTURE_SIZE } from "@modules/speech-engine/signal/sound-classes";
import { concatenate, floatsOf, rowsOf, sum, weightedMean } from "@modules/speech-engine/vectors";
import { packedVoice } from "@modules/speech-engine/voices/builtin-voice";
import { PACKED_VOICES, readVoicePack } from "@modules/speech-engine/voices/voice-pack";
import { SAMPLE_RATE } from "@shared/speech/synth";
import { SOUND_CLASSES, SOUND_FEATURES } from "@shared/voices/fingerprint";

import { nodeEngineHost } from "../dev/node/engine-host";

const ROUNDS = 30;
const LEAST_VARIANCE = 0.05;

const PASSAGE =
  "She thought the huge beige moon would join us for a short voyage, " +
  "but five noisy children kept laughing at the yellow cows on their way home.";

async function speechFeatures(run: RunProgram, file: string): Promise<Float32Array[]> {
  const decoding = [
    "-v",
    "error",
    "-i",
    file,
    "-ac",
    "1",
    "-ar",
    `${SAMPLE_RATE}`,
    "-f",
    "f32le",
    "-",
  ];
  const samples = floatsOf(execFileSync("ffmpeg", decoding, { maxBuffer: 1e9 }));
  const cleaned = await clean(run, { samples, sampleRate: SAMPLE_RATE });
  const { features, speech } = await measure(run, cleaned.samples, new Float32Array(MIXTURE_SIZE));
  return rowsOf(features, SOUND_FEATURES).filter((_, step) => speech[step] > 0.5 && step % 2 === 0);
}

/** Expectation maximisation. Each class is the weights of its log-likelihood on x², x and 1. */
function trainMixture(points: Float32Array[]): Float32Array {
  const terms = points.map((x) => Float32Array.of(...x.map((value) => value * value), ...x, 1));
  const classOf = (mean: Float32Array, variance: Float32Array, share: number): Float32Array =>
    Float32Array.of(
      ...variance.map((v) => -0.5 / v),
      ...mean.map((m, i) => m / variance[i]),
      Math.log(share) -
        0.5 * sum(mean.map((m, i) => (m * m) / variance[i] + Math.log(variance[i]))),
    );

  let classes = Array.from(createRandom(0).integers(SOUND_CLASSES, points.length), (i) =>
    classOf(points[i], new Float32Array(SOUND_FEATURES).fill(1), 1),
  );
  for (let round = 0; round < ROUNDS; round++) {
    const members = terms.map((term) => {
      const logs = classes.map((weights) =>
        weights.reduce((total, w, i) => total + w * term[i], 0),
      );
      const highest = Math.max(...logs);
      const odds = logs.map((log) => Math.exp(log - highest));
      const total = sum(odds);
      return odds.map((odd) => odd / total);
    });
    classes = classes.map((_, c) => {
      const weights = members.map((member) => member[c]);
      const [squares, mean] = rowsOf(weightedMean(terms, weights).subarray(0, -1), SOUND_FEATURES);
      const variance = squares.map((square, i) => Math.max(LEAST_VARIANCE, square - mean[i] ** 2));
      return classOf(mean, variance, sum(weights) / points.length);
    });
  }
  return new Float32Array(MIXTURE_SIZE).map(
    (_, i) => classes[i % SOUND_CLASSES][Math.floor(i / SOUND_CLASSES)],
  );
}

async function main(folder: string): Promise<void> {
  const host = nodeEngineHost(2);
  const sessions = new Sessions(host);
  const run: RunProgram = (program, inputs) => sessions.run(program, inputs);

  const points = [];
  for (const name of (await readdir(folder)).sort()) {
    points.push(...(await speechFeatures(run, path.join(folder, name))));
  }
  const mixture = trainMixture(points);
  console.log(`Trained on ${points.length} steps of speech`);

  const pack = readVoicePack(await host.readAsset("voices"));
  const { pieces } = await createReader(host.readAsset).read(PASSAGE, "us");
  const spectra = [];
  for (const key of PACKED_VOICES) {
    const { measures } = await rehearse(
      run,
      pieces,
      packedVoice(pack, key, "us"),
      mixture,
      () => {},
    );
    spectra.push(measures.spectra);
  }
  await writeFile("assets/engine/sound-classes.bin", concatenate([mixture, ...spectra]));
}

void main(process.argv[2]);
