import { SOUND_CLASSES, SOUND_FEATURES } from "@shared/voices/fingerprint";

import { END, type Value } from "../graph/value";
import { melPower, type MelScale } from "./mel";
import { meanSquareBetween, ramp } from "./spectrum";

/**
 * Which kind of sound each step is (an s, an open vowel, an m), told in the same way for any
 * speaker, so that like can be compared with like in a recording and in the engine's speech.
 * Everything here takes audio whose speech has an RMS of 1.
 */

/** Too wide to show single harmonics, and within what any microphone gives. */
const ENVELOPE: MelScale = { bands: 26, top: 7000 };

/** About 45 dB below a vowel's strongest band, so that a quiet room and true silence look alike. */
const ENVELOPE_FLOOR = 0.3;

const CEPSTRA = 12;

/** A step is speech from this mean square on: 30 dB below the speech's own. */
const SPEECH_POWER = 0.001;

/** Each step's mean square without rumble, and within what any microphone gives: [steps, 1]. */
export function speechPower(power: Value): Value {
  return meanSquareBetween(power, 140, ENVELOPE.top);
}

/** 1 for speech and 0 for a pause, with a soft edge: [steps, 1]. */
export function speechShare(power: Value): Value {
  const squared = speechPower(power).square();
  return squared.div(squared.add(SPEECH_POWER ** 2));
}

/** 12 cepstra of the spectral envelope, and how the first 4 are changing: [steps, 16]. */
export function soundFeatures(power: Value): Value {
  const { graph } = power;
  // The lowest two bands hold hum, and no speech.
  const levels = melPower(power, ENVELOPE).slice(1, 2, END).add(ENVELOPE_FLOOR).apply("Log");
  const bands = ENVELOPE.bands - 2;
  const angles = ramp(graph, bands).add(0.5).reshape([-1, 1]).mul(ramp(graph, CEPSTRA));
  const cepstra = levels.matMul(
    angles
      .mul(Math.PI / bands)
      .apply("Cos")
      .div(bands),
  );
  const leading = cepstra.slice(1, 0, SOUND_FEATURES - CEPSTRA).pad(0, 2, 2, "edge");
  return cepstra.concat(1, leading.slice(0, 4, END).sub(leading.slice(0, 0, -4)));
}

/** A speaker's mean and spread of each feature over their speech: [2, 16]. */
export function featureNorm(features: Value, speech: Value): Value {
  const shares = speech.div(speech.sum(0));
  const mean = features.mul(shares).sum(0);
  return mean.concat(0, features.sub(mean).square().mul(shares).sum(0).apply("Sqrt"));
}

export function normalise(features: Value, norm: Value): Value {
  return features.sub(norm.slice(0, 0, 1)).div(norm.slice(0, 1, 2).apply("Max", [0.01]));
}

/** A Gaussian mixture, as the weights of a class's log-likelihood on x², x and 1. */
export const MIXTURE_SIZE = (2 * SOUND_FEATURES + 1) * SOUND_CLASSES;

/** Each step's soft membership of each class: [steps, 32]. */
export function memberships(normalised: Value, mixture: Value): Value {
  const terms = normalised.square().concat(1, normalised, normalised.slice(1, 0, 1).mul(0).add(1));
  return terms.matMul(mixture.reshape([-1, SOUND_CLASSES])).apply("Softmax");
}
