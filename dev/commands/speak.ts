import { randomInt } from "node:crypto";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { createEngine } from "@modules/speech-engine";
import { createReader } from "@modules/speech-engine/reading";
import { UserError } from "@shared/errors";
import { createM4aEncoder } from "@shared/media/m4a";
import { realTimeFactor } from "@shared/speech/rtf";
import { MAX_SEED, parseSeed, SEED_RANGE_MESSAGE } from "@shared/speech/seed";
import { SAMPLE_RATE, samplesToMs } from "@shared/speech/synth";
import { planChunks } from "@shared/text/chunking";

import { wasmAacEncoder } from "../aac-encoder";
import { nodeEngineHost } from "../node/engine-host";
import { peakRssMb, readOptions, runCommand, userPath } from "./command";
import { findVoice } from "./find-voice";

const USAGE =
  "Usage: npm run -s speak -- --text TEXT [--voice NAME] [--seed N] (--out FILE.m4a | --dry-run)";

runCommand(async () => {
  const { values, positionals } = readOptions(USAGE, ["text", "voice", "seed", "out"]);
  // Stray words are text that lost its quotes, and saying only its first word would be wrong.
  if (values.text === undefined || positionals.length > 0) throw new UserError(USAGE);
  if (!values.out && !values.dryRun) throw new UserError(USAGE);
  const chunks = planChunks(values.text);
  const { source, accent } = await findVoice(values.voice);
  const seed = values.seed === undefined ? randomInt(MAX_SEED + 1) : parseSeed(values.seed);
  if (seed === null) throw new UserError(SEED_RANGE_MESSAGE);
  const host = nodeEngineHost();

  if (values.dryRun || !values.out) {
    const reader = createReader(host.readAsset);
    const readings = await Promise.all(chunks.map(({ text }) => reader.read(text, accent)));
    return { chunks: readings.map(({ words, phonemes }) => ({ words, phonemes })) };
  }

  const out = userPath(values.out);
  await mkdir(path.dirname(out), { recursive: true });
  const engine = createEngine(host);
  const { samples, synthMs } = await engine.synthesize(chunks, source, seed, () => undefined);
  await engine.release();
  await writeFile(out, await createM4aEncoder(wasmAacEncoder).encodeM4a(samples, SAMPLE_RATE));
  const durationMs = samplesToMs(samples.length);
  const rtf = Number(realTimeFactor(synthMs, durationMs).toFixed(4));
  return { durationMs, synthMs, rtf, peakRssMb: peakRssMb(), seed };
});
