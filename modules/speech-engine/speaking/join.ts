import {
  SAMPLE_RATE,
  samplesToMs,
  type ChunkBreak,
  type ChunkTiming,
  type Speech,
  type TextChunk,
} from "@shared/speech/synth";

/** In milliseconds, on top of the 150 or so in which one utterance dies away and the next starts. */
const PAUSES: Record<ChunkBreak, number> = { word: 0, clause: 120, sentence: 320, paragraph: 650 };

/** Quiet at both ends, so that a player that starts late or stops early cuts no sound. */
const LEAD_MS = 75;
const TAIL_MS = 200;

/** Puts pauses between the chunks. `said` has the samples of each chunk's utterances. */
export function joinChunks(chunks: TextChunk[], said: Float32Array[][]): Omit<Speech, "synthMs"> {
  const placed: { at: number; samples: Float32Array }[] = [];
  const timings: ChunkTiming[] = [];
  let end = 0;
  let pauseMs = LEAD_MS;

  for (const [i, chunk] of chunks.entries()) {
    const startMs = samplesToMs(end) + pauseMs;
    for (const samples of said[i]) {
      const at = end + toSamples(pauseMs);
      placed.push({ at, samples });
      end = at + samples.length;
      pauseMs = PAUSES.word;
    }
    pauseMs = PAUSES[chunk.breakAfter];
    timings.push({ startMs, endMs: Math.max(startMs, samplesToMs(end)) });
  }

  const joined = new Float32Array(end + toSamples(TAIL_MS));
  for (const { at, samples } of placed) joined.set(samples, at);
  return { samples: joined, timings };
}

function toSamples(ms: number): number {
  return (ms * SAMPLE_RATE) / 1000;
}
