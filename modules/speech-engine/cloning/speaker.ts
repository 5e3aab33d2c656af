import { UserError } from "@shared/errors";
import type { Recording } from "@shared/speech/synth";
import { TONE_BANDS } from "@shared/voices/fingerprint";

import type { RunProgram } from "../graph/program";
import { bandCentre } from "../signal/mel";
import { summarisePitch, type PitchSummary } from "../speaking/pitch";
import { rowsOf } from "../vectors";
import { clean, LOWEST_SPEECH } from "./clean";
import { measure, type Measures } from "./measure";
import { trackPitch } from "./track-pitch";

/** The speaker, as far as the recording shows them. It holds no samples. */
export interface Speaker {
  measures: Measures;
  /** For each step. */
  pitch: Float32Array;
  melody: PitchSummary;
  /** The power of the noise that was taken out, in each band. */
  noise: Float32Array;
  /** The bands that the microphone gave: `low` up to, but without, `high`. */
  bands: { low: number; high: number };
}

/** The share of a sample rate's bandwidth that a recorder lets through. */
const PASSBAND = 0.95;

/** A band in which no kind of sound comes within this many decibels of the strongest is empty. */
const EMPTY_BELOW = 58;

export async function listenTo(
  run: RunProgram,
  recording: Recording,
  mixture: Float32Array,
): Promise<Speaker> {
  const { samples, noise } = await clean(run, recording);
  try {
    const pitch = await trackPitch(run, samples);
    const melody = summarisePitch(pitch);
    if (!melody) throw new UserError("No voice could be heard in the recording. Try again.");
    const measures = await measure(run, samples, mixture);
    return { measures, pitch, melody, noise, bands: heardBands(measures, recording.sampleRate) };
  } finally {
    samples.fill(0);
  }
}

/** Wipes what runs along the recording's time, from which its words could be made out. */
export function forget({ measures, pitch }: Speaker): void {
  for (const values of [pitch, ...Object.values(measures)]) values.fill(0);
}

function heardBands({ spectra, counts }: Measures, sampleRate: number): Speaker["bands"] {
  const heard = rowsOf(spectra, TONE_BANDS).filter((_, c) => counts[c] > 1);
  const loudest = new Float32Array(TONE_BANDS).map((_, b) => Math.max(...heard.map((r) => r[b])));
  const empty = Math.max(...loudest) - EMPTY_BELOW;
  // A headset or a codec may cut off well below what the sample rate allows.
  let high = TONE_BANDS;
  while (high > TONE_BANDS / 2) {
    if (bandCentre(high) <= (PASSBAND * sampleRate) / 2 && loudest[high - 1] > empty) break;
    high--;
  }
  return { low: loudest.findIndex((_, band) => bandCentre(band) > LOWEST_SPEECH), high };
}
