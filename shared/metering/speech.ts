import { GOOD_DB } from "./bands";
import { meanLevelDb, SILENCE_DB, type Frame } from "./frames";

/** The room's noise is the level that this share of frames stays under. */
const FLOOR_SHARE = 0.1;
/** Low enough for a deep, rough voice in a noisy room, and above rain or clatter. */
const VOICED_PERIODICITY = 0.45;
/** How far a voice stands above the room, in decibels. A faint sound has to be more distinct. */
const MARGIN_DB = 3;
const FAINT_MARGIN_DB = 8;
/** Consonants lie within this many frames of a vowel. */
const CONSONANT_REACH = 2;
/** What is this far under the speech's own level is a pause, as in ITU-T P.56. */
const PAUSE_DB = 16;

/** The microphone gives nothing at all, which no room does. */
export const isSilent = ({ rmsDb }: Frame): boolean => rmsDb <= SILENCE_DB;

/** The level of the room. A microphone may start with silence, which says nothing of it. */
export function noiseFloorDb(frames: readonly Frame[]): number {
  const start = frames.findIndex((frame) => !isSilent(frame));
  if (start < 0) return SILENCE_DB;
  const levels = frames.slice(start).map(({ rmsDb }) => rmsDb);
  return levels.sort((a, b) => a - b)[Math.floor(levels.length * FLOOR_SHARE)];
}

interface FoundSpeech {
  /** The frames of the words, without the pauses and any knocks in them. */
  frames: Frame[];
  /** How many frames have a voice's pitch. */
  voicedCount: number;
}

/** A voice has a pitch for two frames or more, and stands above the room. A hum does not. */
export function findSpeech(frames: readonly Frame[], floorDb: number): FoundSpeech {
  const standsOut = ({ rmsDb }: Frame): boolean =>
    rmsDb > floorDb + (rmsDb < GOOD_DB ? FAINT_MARGIN_DB : MARGIN_DB);
  const pitched = frames.map((frame) => frame.periodicity > VOICED_PERIODICITY && standsOut(frame));
  const voiced = pitched.map((is, at) => is && (pitched[at - 1] || pitched[at + 1]));
  const words = frames.filter(
    (frame, at) =>
      standsOut(frame) &&
      voiced.slice(Math.max(0, at - CONSONANT_REACH), at + CONSONANT_REACH + 1).includes(true),
  );
  const pauseDb = meanLevelDb(words) - PAUSE_DB;
  return {
    frames: words.filter(({ rmsDb }) => rmsDb > pauseDb),
    voicedCount: voiced.filter(Boolean).length,
  };
}
