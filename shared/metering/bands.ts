import type { Frame } from "./frames";

/** From the lowest to the highest. */
export const BANDS = ["quiet", "good", "loud", "clipping"] as const;
export type Band = (typeof BANDS)[number];

/** Where the scale and its bands start, in dBFS. It ends at 0. */
export const SCALE_DB = -60;
export const GOOD_DB = -40;
export const LOUD_DB = -6;
export const CLIPPING_DB = -1;

/** Speech clips at its peaks long before its RMS reaches the top band, so peaks count too. */
export function bandOf({ rmsDb, peakDb }: Pick<Frame, "rmsDb" | "peakDb">): Band {
  if (Math.max(rmsDb, peakDb) > CLIPPING_DB) return "clipping";
  if (rmsDb > LOUD_DB) return "loud";
  return rmsDb >= GOOD_DB ? "good" : "quiet";
}

export const clips = (frame: Frame): boolean => bandOf(frame) === "clipping";

/** A level's place on the scale, from 0 to 1. */
export function scalePosition(db: number): number {
  "worklet";
  return Math.min(1, Math.max(0, 1 - db / SCALE_DB));
}
