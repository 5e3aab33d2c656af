import type { BuiltinKey } from "../voices/builtin-voices";

/** Samples a second in everything that a `Synth` makes. */
export const SAMPLE_RATE = 24_000;

/** How long that many samples last, in whole milliseconds. */
export function samplesToMs(count: number): number {
  return Math.round((count * 1000) / SAMPLE_RATE);
}

export type VoiceSource =
  { kind: "builtin"; key: BuiltinKey } | { kind: "fingerprint"; fingerprint: Uint8Array };

/** The kind of break after a chunk, which sets the length of the pause there. */
export type ChunkBreak = "word" | "clause" | "sentence" | "paragraph";

export interface TextChunk {
  /** Cleaned but still as written ("$8.75"), so that it can serve as a caption. */
  text: string;
  breakAfter: ChunkBreak;
}

export interface ChunkTiming {
  startMs: number;
  endMs: number;
}

export interface Speech {
  /** Mono, within -1 to 1. */
  samples: Float32Array;
  /** All the work from text to samples, without loading the model or time spent suspended. */
  synthMs: number;
  /** Where each chunk is heard, in the chunks' order. */
  timings: ChunkTiming[];
}

export type ProgressListener = (done: number, total: number) => void;

/** Mono audio from a microphone, within -1 to 1. It is only ever held in memory. */
export interface Recording {
  samples: Float32Array;
  sampleRate: number;
}

export interface CloneProgress {
  /** From 0 to 1. */
  progress: number;
  /** A usable fingerprint of the voice as fitted so far, once there is one. */
  draft: Uint8Array | null;
}

/** The speech engine. It loads on first use and does one job at a time. */
export interface Synth {
  /** Equal chunks, voice and seed give equal samples. Progress counts chunks' worth of work. */
  synthesize(
    chunks: TextChunk[],
    voice: VoiceSource,
    seed: number,
    onProgress: ProgressListener,
  ): Promise<Speech>;
  /**
   * Removes the noise from a recording of someone reading `passage`, and fits a fingerprint to it.
   * Equal recordings give equal fingerprints. The samples are zeroed by the time that it settles.
   */
  clone(
    recording: Recording,
    passage: TextChunk[],
    onProgress: (progress: CloneProgress) => void,
  ): Promise<Uint8Array>;
  /** Makes the running job reject, as soon as the run in flight returns. */
  cancel(): void;
  /** Frees the model once the run in flight returns. The next run loads it again. */
  release(): Promise<void>;
  /** Releases, and holds the running job where it is until `resume` or `cancel`. */
  suspend(): Promise<void>;
  resume(): void;
}
