import { JobGate } from "@shared/speech/job-gate";
import { SAMPLE_RATE } from "@shared/speech/synth";
import type { ChunkTiming, Synth, TextChunk, VoiceSource } from "@shared/speech/synth";
import { encodeFingerprint, SOUND_CLASSES, TONE_BANDS } from "@shared/voices/fingerprint";

const MS_PER_CHARACTER = 60;
const SHORTEST_CHUNK_MS = 500;
/** Each takes as long as a chunk. There is a draft from the second on. */
const CLONE_STEPS = 5;

type RunStep = () => Promise<void>;

interface SineSynth extends Synth {
  /** Chunks and steps of cloning made so far, over all jobs: the proof that a cancelled job does no more work. */
  readonly chunksMade: number;
  /** Whether a real engine would be holding the model. */
  readonly loaded: boolean;
}

/** FNV-1a. */
function hash(values: Iterable<number>): number {
  let state = 0x811c9dc5;
  for (const value of values) state = Math.imul(state ^ value, 0x01000193);
  return state >>> 0;
}

const codes = (text: string): number[] => Array.from(text, (letter) => letter.charCodeAt(0));

/** A tone that swells and fades, so that its waveform has a shape. */
function tone(chunk: TextChunk, voice: VoiceSource, seed: number): Float32Array {
  const voiceBytes = voice.kind === "builtin" ? codes(voice.key) : voice.fingerprint;
  const pick = hash([...codes(`${seed} ${chunk.text}`), ...voiceBytes]) / 2 ** 32;
  const hertz = 180 + 260 * pick;
  const swellHertz = 1.5 + 2 * pick;
  const ms = Math.max(SHORTEST_CHUNK_MS, chunk.text.length * MS_PER_CHARACTER);

  const samples = new Float32Array((ms * SAMPLE_RATE) / 1000);
  for (let index = 0; index < samples.length; index++) {
    const turns = (2 * Math.PI * index) / SAMPLE_RATE;
    const fade = Math.min(1, index / 480, (samples.length - index) / 480);
    samples[index] = fade * (0.35 - 0.25 * Math.cos(turns * swellHertz)) * Math.sin(turns * hertz);
  }
  return samples;
}

/** A well-formed fingerprint. Each 32-bit `variant` gives another. */
function sineFingerprint(variant: number): Uint8Array {
  return encodeFingerprint({
    pitch: Float32Array.of(100 + ((variant >>> 0) % 150)),
    pitchRange: Float32Array.of(1),
    speed: Float32Array.of(1),
    prosody: new Float32Array(54).fill(1, 0, 1),
    timbre: new Float32Array(1792).map((_, index) => (((variant >>> (index % 32)) & 1) - 0.5) / 16),
    norm: new Float32Array(32).fill(1),
    tone: new Float32Array(SOUND_CLASSES * TONE_BANDS),
  });
}

/** Equal chunks, voice and seed give equal samples. It runs in Node and in the browser. */
export function createSineSynth({ chunkDelayMs = 0 } = {}): SineSynth {
  let chunksMade = 0;
  let loaded = false;
  let busy = false;
  const gate = new JobGate();
  let runInFlight: Promise<unknown> = Promise.resolve();

  async function release(): Promise<void> {
    await runInFlight;
    loaded = false;
  }

  async function runJob<Result>(job: (runStep: RunStep) => Promise<Result>): Promise<Result> {
    if (busy) throw new Error("The engine does one job at a time.");
    busy = true;
    const step = gate.begin();
    try {
      return await job(async () => {
        await step(() => {
          loaded = true;
          return (runInFlight = new Promise((resolve) => setTimeout(resolve, chunkDelayMs)));
        });
        await step(async () => chunksMade++);
      });
    } finally {
      busy = false;
    }
  }

  return {
    get chunksMade() {
      return chunksMade;
    },
    get loaded() {
      return loaded;
    },

    synthesize: (chunks, voice, seed, onProgress) =>
      runJob(async (runStep) => {
        const parts: Float32Array[] = [];
        for (const chunk of chunks) {
          await runStep();
          parts.push(tone(chunk, voice, seed));
          onProgress(parts.length, chunks.length);
        }

        const samples = new Float32Array(parts.reduce((sum, part) => sum + part.length, 0));
        const toMs = (count: number): number => (count * 1000) / SAMPLE_RATE;
        let offset = 0;
        const timings = parts.map((part): ChunkTiming => {
          samples.set(part, offset);
          offset += part.length;
          return { startMs: toMs(offset - part.length), endMs: toMs(offset) };
        });
        return { samples, timings, synthMs: chunks.length * Math.max(chunkDelayMs, 10) };
      }),

    clone: ({ samples }, _passage, onProgress) =>
      runJob(async (runStep) => {
        const heard = hash(new Int32Array(samples.buffer, samples.byteOffset, samples.length));
        for (let step = 1; step <= CLONE_STEPS; step++) {
          await runStep();
          const draft = step > 1 ? sineFingerprint(heard + step) : null;
          onProgress({ progress: step / CLONE_STEPS, draft });
        }
        return sineFingerprint(heard);
      }).finally(() => samples.fill(0)),

    cancel: () => gate.cancel(),
    release,
    suspend() {
      gate.suspend();
      return release();
    },
    resume: () => gate.resume(),
  };
}
