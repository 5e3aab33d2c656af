import {
  SAMPLE_RATE,
  samplesToMs,
  type ChunkBreak,
  type ChunkTiming,
  type ProgressListener,
  type Speech,
  type TextChunk,
} from "@shared/speech/synth";

import type { RunProgram } from "../graph/program";
import { createRandom } from "../random";
import type { Reader } from "../reading";
import type { Voice } from "../voices/voice";
import type { VoicePack } from "../voices/voice-pack";
import { drawDelivery } from "./delivery";
import { utter } from "./utter";

export interface Workshop {
  run: RunProgram;
  reader: Reader;
  pack: VoicePack;
}

/** In milliseconds, on top of the 150 or so in which one utterance dies away and the next starts. */
const PAUSES: Record<ChunkBreak, number> = { word: 0, clause: 120, sentence: 320, paragraph: 650 };

/** Quiet at both ends, so that a player that starts late or stops early cuts no sound. */
const LEAD_MS = 75;
const TAIL_MS = 200;

/** Says the chunks one after another, in one delivery, and joins them with pauses. */
export async function speak(
  { run, reader, pack }: Workshop,
  chunks: TextChunk[],
  voice: Voice,
  seed: number,
  onProgress: ProgressListener,
): Promise<Omit<Speech, "synthMs">> {
  const random = createRandom(seed);
  const take = { voice, random, delivery: drawDelivery(pack, random) };
  const placed: { at: number; samples: Float32Array }[] = [];
  const timings: ChunkTiming[] = [];
  let end = 0;
  let pauseMs = LEAD_MS;

  onProgress(0, chunks.length);
  for (const chunk of chunks) {
    const startMs = samplesToMs(end) + pauseMs;
    for (const tokens of (await reader.read(chunk.text, voice.accent)).pieces) {
      const samples = await utter(run, tokens, take);
      const at = end + toSamples(pauseMs);
      placed.push({ at, samples });
      end = at + samples.length;
      pauseMs = PAUSES.word;
    }
    pauseMs = PAUSES[chunk.breakAfter];
    timings.push({ startMs, endMs: Math.max(startMs, samplesToMs(end)) });
    onProgress(timings.length, chunks.length);
  }

  const joined = new Float32Array(end + toSamples(TAIL_MS));
  for (const { at, samples } of placed) joined.set(samples, at);
  return { samples: joined, timings };
}

function toSamples(ms: number): number {
  return (ms * SAMPLE_RATE) / 1000;
}
