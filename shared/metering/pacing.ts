import type { PacedFrame } from "./ballistics";
import { FRAME_MS, type Frame } from "./frames";

/** Half a second, which outlasts any pause in drawing that is worth catching up on. */
const KEPT_FRAMES = 10;

/**
 * Adds one buffer's frames to those on their way to the screen. They arrive together, and are
 * spread out again from `now`. Each buffer starts afresh, so no delay builds up: a frame of the
 * last one that is still waiting is due at once.
 */
export function paceFrames(
  paced: readonly PacedFrame[],
  frames: readonly Frame[],
  now: number,
): PacedFrame[] {
  const lastSerial = paced.at(-1)?.serial ?? 0;
  return [
    ...paced.slice(-KEPT_FRAMES).map((frame) => ({ ...frame, dueAt: Math.min(frame.dueAt, now) })),
    ...frames.map(({ rmsDb, peakDb }, index) => ({
      rmsDb,
      peakDb,
      serial: lastSerial + index + 1,
      dueAt: now + index * FRAME_MS,
    })),
  ];
}
