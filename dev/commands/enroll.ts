import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { createEngine } from "@modules/speech-engine";
import { PASSAGE } from "@shared/enrollment/passage";
import { wipeRecording } from "@shared/enrollment/take";
import { judgeTake, REFUSALS } from "@shared/enrollment/verdict";
import { UserError } from "@shared/errors";
import type { Recording, TextChunk } from "@shared/speech/synth";
import { planChunks } from "@shared/text/chunking";
import { writeCard } from "@shared/voices/voice-card";
import { uniqueVoiceName } from "@shared/voices/voice-name";

import { nodeEngineHost } from "../node/engine-host";
import { peakRssMb, readOptions, runCommand, userPath } from "./command";
import { readWavTake } from "./read-wav";

const USAGE =
  "Usage: npm run -s enroll -- TAKE.wav [--text WORDS] (--name NAME --out FILE.voicecard | --dry-run)";

async function clone(recording: Recording, passage: TextChunk[]): Promise<Uint8Array> {
  const engine = createEngine(nodeEngineHost());
  try {
    return await engine.clone(recording, passage, () => undefined);
  } finally {
    wipeRecording(recording);
    await engine.release();
  }
}

runCommand(async () => {
  const { values, positionals } = readOptions(USAGE, ["text", "name", "out"]);
  if (positionals.length !== 1) throw new UserError(USAGE);
  if (!values.dryRun && (values.name === undefined || !values.out)) throw new UserError(USAGE);
  // Whatever can be refused at once is, before a minute goes into cloning.
  const name = values.name === undefined ? "" : uniqueVoiceName(values.name, []);
  const passage = planChunks(values.text ?? PASSAGE);

  const start = performance.now();
  const take = await readWavTake(userPath(positionals[0]));
  const { refusal, durationMs, speechDb, clippedShare } = judgeTake(take.frames);
  if (refusal) throw new UserError(REFUSALS[refusal]);

  if (!values.dryRun && values.out) {
    const out = userPath(values.out);
    await mkdir(path.dirname(out), { recursive: true });
    const fingerprint = await clone(take.handOver(), passage);
    await writeFile(out, writeCard({ name, fingerprint, createdAt: new Date().toISOString() }));
  }
  return {
    verdict: "accepted",
    durationMs,
    speechDb: Number(speechDb?.toFixed(1)),
    clippedShare: Number(clippedShare.toFixed(3)),
    enrollMs: Math.round(performance.now() - start),
    peakRssMb: peakRssMb(),
  };
});
