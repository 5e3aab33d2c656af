import { clips, GOOD_DB, LOUD_DB, SCALE_DB, type Band } from "./bands";
import { framesIn, meanLevelDb, type Frame } from "./frames";
import { findSpeech, isSilent, noiseFloorDb } from "./speech";

/** "listening" until there is something to say. */
export type Advice = Band | "listening" | "noisy" | "silent";

/** How far back the room, the voice and overloads are judged. */
const ROOM_FRAMES = framesIn(8000);
const VOICE_FRAMES = framesIn(3000);
const OVERLOAD_FRAMES = framesIn(1500);
export const SILENT_MS = 2000;
/** Less speech than this has no level worth judging: it may be the soft end of a sentence. */
const LEAST_SPEECH_FRAMES = framesIn(600);
/** New advice has to be right for this long before it shows, and then stays long enough to read. */
const SETTLE_FRAMES = framesIn(400);
const SHOWN_FRAMES = framesIn(1500);

/** A room is noisy above this level, unless the voice is `CLEAR_OF_ROOM_DB` above it. */
const NOISY_ROOM_DB = -42;
const CLEAR_OF_ROOM_DB = 12;
/** The peak of a sine at the start of the loud band. Speech gets here long before its RMS does. */
const LOUD_PEAK_DB = LOUD_DB + 3;
/** A warning lasts until its cause is this far gone, in decibels. */
const HYSTERESIS_DB = 2;

/** People check a level with a long "aah", which is as steady as a room. */
const isNote = ({ periodicity, rmsDb }: Frame): boolean => periodicity > 0.9 && rmsDb > SCALE_DB;
const isClearNote = (frame: Frame): boolean => isNote(frame) && frame.rmsDb >= GOOD_DB;

/** What the latest frames call for. In a pause it is null, and the advice stays as it is. */
function assess(frames: readonly Frame[], shown: Advice): Advice | null {
  const lastSeconds = frames.slice(-framesIn(SILENT_MS));
  if (lastSeconds.length === framesIn(SILENT_MS) && lastSeconds.every(isSilent)) return "silent";

  // One peak lights the lamp, but is no reason to change anything.
  const latest = frames.slice(-OVERLOAD_FRAMES);
  if (latest.filter(clips).length >= 3) return "clipping";
  if (latest.filter(({ peakDb }) => peakDb > LOUD_PEAK_DB).length >= 3) return "loud";
  if (latest.slice(-LEAST_SPEECH_FRAMES).every(isClearNote)) return "good";
  // Once a voice has been heard, a faint note is more likely a hum in a pause.
  if (shown === "listening" && latest.length === OVERLOAD_FRAMES && latest.every(isNote))
    return "quiet";

  const slackDb = (advice: Advice): number => (shown === advice ? HYSTERESIS_DB : 0);
  const floorDb = noiseFloorDb(frames.filter((frame) => !isClearNote(frame)));
  const loudRoom = frames.length >= VOICE_FRAMES && floorDb > NOISY_ROOM_DB - slackDb("noisy");
  const speech = findSpeech(frames.slice(-VOICE_FRAMES), floorDb).frames;
  if (speech.length < LEAST_SPEECH_FRAMES) {
    if (loudRoom && findSpeech(frames, floorDb).frames.length < LEAST_SPEECH_FRAMES) return "noisy";
    const stillTrue = shown === "good" || shown === "quiet" || (shown === "noisy" && loudRoom);
    return stillTrue ? null : "listening";
  }

  const levelDb = meanLevelDb(speech);
  if (loudRoom && levelDb < floorDb + CLEAR_OF_ROOM_DB + slackDb("noisy")) return "noisy";
  if (levelDb >= GOOD_DB + slackDb("quiet")) return "good";
  // As a pause goes on, only the soft end of the last sentence is left in view.
  return speech.includes(frames[frames.length - 1]) ? "quiet" : null;
}

/** Takes each frame in turn, and returns the advice to show. */
export function createCoach(): (frame: Frame) => Advice {
  const frames: Frame[] = [];
  let shown: Advice = "listening";
  let shownFor = SHOWN_FRAMES;
  let differedFor = 0;

  return (frame) => {
    if (frames.push(frame) > ROOM_FRAMES) frames.shift();
    shownFor++;
    const wanted = assess(frames, shown);
    if (wanted === null) return shown;
    differedFor = wanted === shown ? 0 : differedFor + 1;
    // These two have already lasted, and spoil the take while they do.
    const settleFrames = wanted === "clipping" || wanted === "silent" ? 1 : SETTLE_FRAMES;
    if (differedFor >= settleFrames && shownFor >= SHOWN_FRAMES) {
      shown = wanted;
      shownFor = differedFor = 0;
    }
    return shown;
  };
}
