import { SAMPLE_RATE } from "@shared/speech/synth";

import { END, type Value } from "../graph/value";
import type { Module } from "./weights";

/** Samples for each value of the pitch curve: 12.5 ms. */
export const STEP_SAMPLES = 300;

/** Samples for each frame of a plan: 25 ms. */
export const FRAME_SAMPLES = 2 * STEP_SAMPLES;

/** In hertz. A lower pitch means that there is no voice. */
const VOICED_ABOVE = 10;

const HARMONICS = 9;
const SINE_LEVEL = 0.1;
const VOICED_NOISE_LEVEL = 0.003;
const UNVOICED_NOISE_LEVEL = SINE_LEVEL / 3;

/**
 * The reference's SourceModuleHnNSF: the buzz and hiss from which the generator shapes speech.
 * `pitch` is [steps], `noise` is Gaussian of unit variance, [steps, 300], and the result [samples].
 */
export function sourceModule(module: Module, pitch: Value, noise: Value): Value {
  const { graph } = module;
  const mix = module.get("l_linear.weight");
  const voiced = pitch.greater(VOICED_ABOVE).cast("float32").reshape([-1, 1]);

  const overtones = graph.range(1, HARMONICS + 1).cast("float32");
  const sines = cycles(pitch)
    .reshape([-1, 1])
    .mul(overtones.mul(2 * Math.PI))
    .apply("Sin");
  const buzz = sines.matMul(mix).reshape([-1, STEP_SAMPLES]).mul(voiced.mul(SINE_LEVEL));

  // The reference mixes a noise of its own into each harmonic. Their sum is one noise, this loud.
  const noiseLevel = voiced
    .mul(VOICED_NOISE_LEVEL - UNVOICED_NOISE_LEVEL)
    .add(UNVOICED_NOISE_LEVEL)
    .mul(mix.reduce("ReduceL2", 0));
  return buzz
    .add(noise.mul(noiseLevel))
    .add(module.get("l_linear.bias"))
    .apply("Tanh")
    .reshape([-1]);
}

/**
 * The fundamental's phase in cycles, [steps, 300]: known at the middle of each step, and a straight
 * line from one middle to the next. Whole cycles are dropped early, or float32 would lose the rest.
 */
function cycles(pitch: Value): Value {
  const fraction = (x: Value): Value => x.sub(x.apply("Floor"));
  const rate = pitch.div(SAMPLE_RATE).reshape([-1, 1]);
  const nextRate = rate.slice(0, 1, END).pad(0, 0, 1);
  const middles = fraction(
    fraction(rate.mul(STEP_SAMPLES)).apply("CumSum", [pitch.graph.scalar("int64", 0)]),
  );
  const offsets = Array.from({ length: STEP_SAMPLES }, (_, i) => i - (STEP_SAMPLES - 1) / 2);
  const lines = pitch.graph.matrix([
    offsets.map(() => 1),
    offsets.map((offset) => Math.min(offset, 0)),
    offsets.map((offset) => Math.max(offset, 0)),
  ]);
  return middles.concat(1, rate, nextRate).matMul(lines);
}
