import { SAMPLE_RATE } from "@shared/speech/synth";

import type { Graph } from "../graph/graph";
import { END, type Value } from "../graph/value";
import { windows } from "../network/layers";
import { STEP_SAMPLES } from "../network/source-module";

/** Spectra of audio that is laid out as [steps, 300], one for each step and centred on it. */

export interface Resolution {
  /** The Hann window's length in steps. Odd. */
  span: number;
  /** The transform's length in samples, so bins lie 24,000 / period hertz apart. */
  period: number;
  bins: number;
}

/** 37.5 ms, and all frequencies. Three of these windows overlap evenly, so it can be inverted. */
const FULL: Resolution = { span: 3, period: 900, bins: 451 };

interface Spectrum {
  real: Value;
  imaginary: Value;
}

export function spectrumOf(steps: Value, resolution = FULL): Spectrum {
  const reach = (resolution.span - 1) / 2;
  const frames = windows(steps.pad(0, reach, reach), resolution.span);
  const { real, imaginary } = basis(steps.graph, resolution);
  return { real: frames.matMul(real), imaginary: frames.matMul(imaginary) };
}

/** [steps, bins] */
export function powerOf({ real, imaginary }: Spectrum): Value {
  return real.square().add(imaginary.square());
}

/** The mean square of what lies between two frequencies: [steps, bins] to [steps, 1]. */
export function meanSquareBetween(power: Value, low: number, high: number): Value {
  const frequencies = binFrequencies(power.graph);
  const within = frequencies
    .greater(low)
    .apply("And", [frequencies.less(high)])
    .cast("float32");
  // By Parseval, with a Hann window's mean square of 3/8 and each bin's mirror image.
  return power.matMul(within.mul(2 / FULL.period ** 2 / (3 / 8)));
}

/** The audio of a spectrum after each bin has been scaled by `gains`, [steps, bins]. */
export function filtered(spectrum: Spectrum, gains: Value): Value {
  const { real, imaginary } = basis(gains.graph, FULL);
  // Each bin also stands for its mirror image, and three squared windows add up to 9/8.
  const back = (part: Value, waves: Value): Value =>
    part.mul(gains).matMul(waves.transpose(1, 0).mul(2 / FULL.period / (9 / 8)));
  const frames = back(spectrum.real, real).add(back(spectrum.imaginary, imaginary));
  const third = (i: number): Value => frames.slice(1, i * STEP_SAMPLES, (i + 1) * STEP_SAMPLES);
  return third(1)
    .add(third(0).slice(0, 1, END).pad(0, 0, 1))
    .add(third(2).slice(0, 0, -1).pad(0, 1, 0));
}

/** Each bin's frequency in hertz: [bins, 1]. */
export function binFrequencies(graph: Graph, { period, bins } = FULL): Value {
  return ramp(graph, bins)
    .mul(SAMPLE_RATE / period)
    .reshape([-1, 1]);
}

/** 0, 1, 2 and so on, as floats. */
export function ramp(graph: Graph, length: Value | number): Value {
  return graph.range(0, length).cast("float32");
}

function basis(graph: Graph, { span, period, bins }: Resolution): Spectrum {
  const size = span * STEP_SAMPLES;
  const times = graph.range(0, size).reshape([-1, 1]);
  const turns = times.mul(graph.range(0, bins)).apply("Mod", [period]).cast("float32");
  const angles = turns.mul((2 * Math.PI) / period);
  const hann = times
    .cast("float32")
    .mul(Math.PI / size)
    .apply("Sin")
    .square();
  return { real: angles.apply("Cos").mul(hann), imaginary: angles.apply("Sin").mul(hann) };
}
