import { clips, SCALE_DB } from "./bands";
import { createCoach, type Advice } from "./coach";
import { framesIn, meanLevelDb, type Frame } from "./frames";

/** The number is the mean energy of the last second, and changes twice a second. */
const MEAN_FRAMES = framesIn(1000);
const REFRESH_FRAMES = framesIn(500);

/** The parts of the meter that are read, and so change slowly. */
export interface Readout {
  /** Whole dBFS. Null below the scale, or before there is a level. */
  levelDb: number | null;
  advice: Advice;
  /** Whether any frame has clipped. */
  clipped: boolean;
}

export const BLANK_READOUT: Readout = { levelDb: null, advice: "listening", clipped: false };

/** A whole number that stays put while the level wavers across a half. */
function steady(shownDb: number | null, levelDb: number): number | null {
  if (shownDb !== null && Math.abs(levelDb - shownDb) < 0.7) return shownDb;
  return levelDb < SCALE_DB ? null : Math.round(levelDb);
}

/** Gives what to show after each frame of one open microphone. */
export function createReadout(): (shown: Readout, frame: Frame) => Readout {
  const coach = createCoach();
  const recent: Frame[] = [];
  let count = 0;
  return ({ levelDb, clipped }, frame) => {
    if (recent.push(frame) > MEAN_FRAMES) recent.shift();
    return {
      levelDb: ++count % REFRESH_FRAMES === 0 ? steady(levelDb, meanLevelDb(recent)) : levelDb,
      advice: coach(frame),
      clipped: clipped || clips(frame),
    };
  };
}
