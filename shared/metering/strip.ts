import { bandOf, scalePosition, type Band } from "./bands";
import { meanLevelDb, type Frame } from "./frames";

/** 300 ms, so that a full take has 100 columns. */
export const COLUMN_FRAMES = 6;

interface Column {
  band: Band;
  /** From 0 to 1, on the meter's scale. */
  height: number;
}

/** A take as columns. One frame that clips marks its column, so none hides in an average. */
export function stripColumns(frames: readonly Frame[]): Column[] {
  return Array.from({ length: Math.ceil(frames.length / COLUMN_FRAMES) }, (_, index) => {
    const own = frames.slice(index * COLUMN_FRAMES, (index + 1) * COLUMN_FRAMES);
    const rmsDb = meanLevelDb(own);
    const peakDb = Math.max(...own.map((frame) => frame.peakDb));
    return { band: bandOf({ rmsDb, peakDb }), height: scalePosition(rmsDb) };
  });
}
