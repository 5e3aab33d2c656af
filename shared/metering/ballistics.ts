import { SCALE_DB } from "./bands";
import type { Frame } from "./frames";

/** The bar closes on a new level with these time constants. */
const RISE_MS = 15;
const FALL_MS = 180;
/** The peak marker holds, and then falls as a peak programme meter does (IEC 60268-18). */
const PEAK_HOLD_MS = 1500;
const PEAK_FALL_DB_PER_MS = 20 / 1700;
/** With no frame for this long, the microphone has stopped and the bar comes to rest. */
const STALE_MS = 300;

/** A frame with the time at which it is to be shown. */
export interface PacedFrame extends Pick<Frame, "rmsDb" | "peakDb"> {
  /** Counts up from 1. */
  serial: number;
  dueAt: number;
}

/** Where the bar and the peak marker stand at the time `at`, in milliseconds. */
export interface Needles {
  at: number;
  barDb: number;
  peakDb: number;
  peakAt: number;
  /** The latest frame that has been shown. */
  frame: PacedFrame;
}

export const AT_REST: Needles = {
  at: 0,
  barDb: SCALE_DB,
  peakDb: SCALE_DB,
  peakAt: 0,
  frame: { serial: 0, dueAt: 0, rmsDb: SCALE_DB, peakDb: SCALE_DB },
};

/**
 * Moves the needles on to `now`, taking in the frames that have come due. It goes by time, not by
 * calls, so it moves alike at 60 and 120 Hz, and a late call loses no peak.
 */
export function moveNeedles(needles: Needles, frames: readonly PacedFrame[], now: number): Needles {
  "worklet";
  const fallingMs = now - Math.max(needles.at, needles.peakAt + PEAK_HOLD_MS);
  let peakDb = Math.max(SCALE_DB, needles.peakDb - Math.max(0, fallingMs) * PEAK_FALL_DB_PER_MS);
  let { peakAt, frame } = needles;
  for (const next of frames) {
    if (next.serial <= frame.serial || next.dueAt > now) continue;
    frame = next;
    if (next.peakDb >= peakDb) {
      peakDb = next.peakDb;
      peakAt = now;
    }
  }

  const targetDb = now - frame.dueAt > STALE_MS ? SCALE_DB : Math.max(SCALE_DB, frame.rmsDb);
  const gapDb = needles.barDb - targetDb;
  const left = Math.exp(-Math.max(0, now - needles.at) / (gapDb < 0 ? RISE_MS : FALL_MS));
  return { at: now, barDb: targetDb + gapDb * left, peakDb, peakAt, frame };
}
