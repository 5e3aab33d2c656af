import type { RunProgram } from "../graph/program";
import { summarisePitch, type PitchSummary } from "../speaking/pitch";
import { clamp } from "../vectors";
import type { Untoned } from "../voices/cloned-voice";
import type { Attempt } from "./rehearsal";
import type { Speaker } from "./speaker";
import { trackPitch } from "./track-pitch";

/** Slower or flatter than this, the model drawls and drones as the speaker does not. */
const SPEED = { low: 0.85, high: 1.25 };
const RANGE = { low: 0.65, high: 1.5 };

/** What is heard lies a little above the planned median. Much more would be a fault of tracking. */
const RETUNING = { low: 0.9, high: 1.1 };

const widthOf = ({ low, high }: PitchSummary): number => Math.log(high / low);

/** The starting voice of `attempt`, with the speaker's pace, median pitch and range of pitch. */
export async function inSpeakersManner(
  run: RunProgram,
  { melody }: Speaker,
  { voice, rehearsal, alignment }: Attempt,
): Promise<Untoned> {
  // Tracked as the take's was. The planned pitch dips at consonants, and so seems wider than it is.
  const own = summarisePitch(await trackPitch(run, rehearsal.samples)) ?? melody;
  const range = clamp(widthOf(melody) / widthOf(own) || 1, RANGE.low, RANGE.high);
  const retuning = clamp((melody.median / own.median) ** range, RETUNING.low, RETUNING.high);
  return {
    ...voice,
    pitch: voice.pitch.map((pitch) => pitch * retuning),
    pitchRange: Float32Array.of(range),
    speed: Float32Array.of(clamp(alignment.pace, SPEED.low, SPEED.high)),
  };
}
