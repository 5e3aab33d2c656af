import { TONE_BANDS } from "@shared/voices/fingerprint";

import type { Random } from "../random";
import { DECIBELS_PER_LOG } from "../signal/mel";
import { drawBreath } from "../speaking/breath";
import type { DecoderFeed } from "../speaking/programs";
import { clamp, concatenate, rowsOf, sum } from "../vectors";
import type { Rehearsal } from "./rehearsal";
import type { Speaker } from "./speaker";

/** A lesson is this many stretches of the take, each of this many frames. */
const STRETCHES = 2;
const STRETCH_FRAMES = 28;

/** The share of silence in what the engine usually says, on which its normalisation depends. */
const SILENCE_SHARE = 0.12;

/** How far the predicted energy is moved toward the take's. */
const ENERGY_PULL = 0.7;

/** What to have the decoder say in one step of the fit, and how that sounded from the speaker. */
export interface Lesson extends Omit<DecoderFeed, "timbre"> {
  /** The take's band powers: [steps, bands]. */
  target: Float32Array;
  /** Each step's share in the loss. */
  shares: Float32Array;
}

interface Step {
  pitch: number;
  energy: number;
  target: Float32Array;
  share: number;
}

/** Makes the function that draws the next lesson. It goes through the whole take before it repeats. */
export function lessonsFrom(
  { measures, pitch }: Speaker,
  rehearsal: Rehearsal,
  path: Int32Array,
  random: Random,
): () => Lesson {
  const bands = rowsOf(measures.bands, TONE_BANDS);
  const silent = rehearsal.energy.indexOf(Math.min(...rehearsal.energy));
  let starts: number[] = [];

  function nextStretch(): number[] {
    if (starts.length === 0) starts = shuffledStarts(measures.speech, random);
    const start = starts.pop()!;
    return Array.from({ length: STRETCH_FRAMES }, (_, i) => start + i);
  }

  /** The rehearsal's phoneme with the speaker's pitch and strength. */
  function stepOf(step: number, counts: boolean): Step {
    const said = 2 * path[step >> 1] + (step & 1);
    const both = measures.speech[step] * rehearsal.measures.speech[said];
    const louder = clamp(measures.levels[step] - rehearsal.measures.levels[said], -15, 15);
    return {
      pitch: pitch[step] || rehearsal.pitch[said],
      energy:
        rehearsal.energy[said] +
        (ENERGY_PULL * rehearsal.measures.speech[said] * louder) / DECIBELS_PER_LOG,
      target: bands[step],
      share: counts ? both : 0,
    };
  }

  return () => {
    const frames = Array.from({ length: STRETCHES }, nextStretch).flat();
    const pause = { pitch: 0, energy: rehearsal.energy[silent], target: bands[0], share: 0 };
    const steps = frames.flatMap((frame, i) => {
      // Where two stretches meet, the decoder hears a neighbour that the speaker never said.
      const inside = (i + 1) % STRETCH_FRAMES > 1;
      return [stepOf(2 * frame, inside), stepOf(2 * frame + 1, inside)];
    });
    steps.push(pause, pause);
    const shares = Float32Array.from(steps, ({ share }) => share);
    const total = sum(shares) + 1e-6;
    const features = [...frames.map((frame) => path[frame]), silent >> 1];
    return {
      features: concatenate(features.map((frame) => rehearsal.features[frame])),
      alignment: Int32Array.from(features.keys()),
      pitch: Float32Array.from(steps, ({ pitch }) => pitch),
      energy: Float32Array.from(steps, ({ energy }) => energy),
      weights: Float32Array.of(...frames.map(() => 1), SILENCE_SHARE * frames.length),
      breath: drawBreath(random, steps.length),
      target: concatenate(steps.map(({ target }) => target)),
      shares: shares.map((share) => share / total),
    };
  };
}

/** The first frames of stretches that tile the take and hold speech, in random order. */
function shuffledStarts(speech: Float32Array, random: Random): number[] {
  const last = speech.length / 2 - STRETCH_FRAMES;
  const [offset] = random.integers(1, STRETCH_FRAMES);
  const stretches = [];
  for (let start = -offset; start < last + STRETCH_FRAMES / 2; start += STRETCH_FRAMES) {
    const first = clamp(start, 0, last);
    const spoken = sum(speech.subarray(2 * first, 2 * (first + STRETCH_FRAMES)));
    stretches.push({ first, spoken, order: random.integers(1, 2 ** 30)[0] });
  }
  const most = Math.max(...stretches.map(({ spoken }) => spoken));
  return stretches
    .filter(({ spoken }) => spoken >= 0.6 * most)
    .sort((a, b) => a.order - b.order)
    .map(({ first }) => first);
}
