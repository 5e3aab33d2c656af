import { clips, GOOD_DB } from "../metering/bands";
import { FRAME_MS, framesIn, meanLevelDb, type Frame } from "../metering/frames";
import { findSpeech, isSilent, noiseFloorDb } from "../metering/speech";

export const SHORTEST_TAKE_MS = 5000;
export const LONGEST_TAKE_MS = 30_000;
export const MOST_CLIPPED_SHARE = 0.1;
/** More than a cough has. */
const LEAST_VOICED_FRAMES = framesIn(500);

/** Each gives the cause, and what to do. */
export const REFUSALS = {
  short: "A recording needs at least 5 s. Try again, and read on past the 5 s mark.",
  silent: "No sound from the microphone. Check that no call or other app has it. Try again.",
  clipping: "The recording is too loud, and it clipped. Try again, further from the microphone.",
  quiet: "The recording is too quiet. Try again, closer to the microphone.",
  noSpeech: "There is no speech in the recording. Try again, reading aloud in a quiet place.",
};

export type Refusal = keyof typeof REFUSALS;

export interface Verdict {
  /** Null if the take is accepted. */
  refusal: Refusal | null;
  durationMs: number;
  /** The mean energy of the speech without its pauses, in dBFS. Null if there is none. */
  speechDb: number | null;
  /** From 0 to 1. */
  clippedShare: number;
}

/** Which rules a take breaks. The first that it breaks is the one to tell of. */
export function faultsOf({
  durationMs,
  speechDb,
  clippedShare,
}: Omit<Verdict, "refusal">): Record<Exclude<Refusal, "silent">, boolean> {
  return {
    short: durationMs < SHORTEST_TAKE_MS,
    clipping: clippedShare > MOST_CLIPPED_SHARE,
    noSpeech: speechDb === null,
    quiet: speechDb !== null && speechDb < GOOD_DB,
  };
}

export function judgeTake(frames: readonly Frame[]): Verdict {
  const speech = findSpeech(frames, noiseFloorDb(frames));
  const measures = {
    durationMs: frames.length * FRAME_MS,
    speechDb: speech.voicedCount >= LEAST_VOICED_FRAMES ? meanLevelDb(speech.frames) : null,
    clippedShare: frames.filter(clips).length / Math.max(1, frames.length),
  };
  const faults = Object.entries(faultsOf(measures)) as [Refusal, boolean][];
  const refusal = faults.find(([, broken]) => broken)?.[0] ?? null;
  // Mostly silence is a microphone that a call took away, and reading louder will not help.
  const dead = refusal === "noSpeech" && frames.filter(isSilent).length > frames.length / 2;
  return { ...measures, refusal: dead ? "silent" : refusal };
}
