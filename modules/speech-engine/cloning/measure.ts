import { defineProgram, type PortData, type RunProgram } from "../graph/program";
import type { Value } from "../graph/value";
import { STEP_SAMPLES } from "../network/source-module";
import { speechRms } from "../signal/loudness";
import { melPower, toDecibels } from "../signal/mel";
import {
  featureNorm,
  memberships,
  normalise,
  soundFeatures,
  speechPower,
  speechShare,
} from "../signal/sound-classes";
import { binFrequencies, powerOf, spectrumOf } from "../signal/spectrum";

/** The least power that a band is taken to have: about 75 dB below a vowel's strongest. */
const BAND_FLOOR = 3e-4;

/** In hertz. Unblurred, the gaps between a high voice's harmonics make a comb of the tone table. */
const BLUR = 35;

const OUTPUTS = {
  /** The speech's RMS. All else is measured as if it were 1. */
  rms: "float32",
  /** For each step: its level in decibels, its `speechShare`, normalised features and band powers. */
  levels: "float32",
  speech: "float32",
  features: "float32",
  bands: "float32",
  /** From `featureNorm`. */
  norm: "float32",
  /** For each sound class: how many steps belong to it, and their mean level in each band. */
  counts: "float32",
  spectra: "float32",
  /** The levels of their mean amplitudes, in which faint steps, where noise misleads, count less. */
  strengths: "float32",
} as const;

export type Measures = PortData<typeof OUTPUTS>;

const MEASURE = defineProgram({
  name: "measure",
  inputs: { samples: "float32", mixture: "float32" },
  outputs: OUTPUTS,
  build({ samples, mixture }) {
    const raw = samples.reshape([-1, STEP_SAMPLES]);
    const rms = speechRms(raw);
    const steps = raw.div(rms);
    const power = powerOf(spectrumOf(steps));
    const speech = speechShare(power);
    const sounds = soundFeatures(power);
    const norm = featureNorm(sounds, speech);
    const features = normalise(sounds, norm);

    const bands = melPower(power);
    const members = memberships(features, mixture).mul(speech).transpose(1, 0);
    const counts = members.sum(1);
    const byClass = (values: Value): Value => members.matMul(values).div(counts.add(1e-6));
    const envelopes = melPower(blur(power)).add(BAND_FLOOR);
    const spectra = byClass(toDecibels(envelopes));
    const strengths = toDecibels(byClass(envelopes.apply("Sqrt")).square().add(BAND_FLOOR));
    const levels = toDecibels(speechPower(power).add(1e-6));
    return { rms, levels, speech, features, bands, norm, counts, spectra, strengths };
  },
});

function blur(power: Value): Value {
  const hertz = binFrequencies(power.graph);
  const near = hertz
    .sub(hertz.reshape([-1]))
    .div(BLUR)
    .square()
    .mul(-0.5)
    .apply("Exp");
  return power.matMul(near.div(near.sum(0)));
}

/** Measures a take and the engine's own speech alike. `samples` are whole steps at 24 kHz. */
export function measure(
  run: RunProgram,
  samples: Float32Array,
  mixture: Float32Array,
): Promise<Measures> {
  return run(MEASURE, { samples, mixture });
}
