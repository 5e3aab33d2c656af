import type { Value } from "../graph/value";
import { windows } from "./layers";
import type { Module } from "./weights";

/** The generator's tiny Fourier transform: a Hann window of 20 samples, every 5. */
const SIZE = 20;
const HOP = 5;
const BINS = SIZE / 2 + 1;
const OVERLAP = SIZE / HOP;

/** Magnitudes, then phases. */
export const SPECTRUM = 2 * BINS;

/** [samples] to [samples / 5 + 1, 22]. */
export function stft(samples: Value): Value {
  const { graph } = samples;
  const padded = samples.pad(0, SIZE / 2, SIZE / 2, "reflect").reshape([-1, HOP]);
  const frames = windows(padded, OVERLAP);
  const real = frames.matMul(graph.matrix(basis(Math.cos)));
  const imaginary = frames.matMul(graph.matrix(basis((angle) => -Math.sin(angle))));
  const magnitude = real.square().add(imaginary.square()).apply("Sqrt");
  return magnitude.concat(1, angleOf(real, imaginary));
}

/** [steps + 1, 11] twice, to [steps, 5] samples: overlap and add, as one matrix product. */
export function inverseStft(module: Module, magnitude: Value, phase: Value): Value {
  const real = magnitude.mul(phase.apply("Cos"));
  const spectrum = real.concat(1, magnitude.mul(phase.apply("Sin")));
  const lastQuarterFirst = module.graph.range(OVERLAP - 1, -1, -1);
  const quarters = module
    .get("istft.stft.inverse_basis", [SPECTRUM, OVERLAP, HOP])
    .gather(lastQuarterFirst, 1)
    .transpose(1, 0, 2)
    .reshape([-1, HOP])
    .mul(OVERLAP);
  return windows(spectrum.pad(0, 1, 1), OVERLAP).matMul(quarters);
}

function basis(wave: (angle: number) => number): number[][] {
  return Array.from({ length: SIZE }, (_, n) => {
    const hann = Math.sin((Math.PI * n) / SIZE) ** 2;
    return Array.from({ length: BINS }, (__, bin) => {
      const weight = hann * wave((2 * Math.PI * bin * n) / SIZE);
      // The first and last bins are real, and rounding must not give their phase a sign.
      return Math.abs(weight) < 1e-9 ? 0 : weight;
    });
  });
}

/** atan2, which ONNX lacks. A negative real number has the angle π, as when the model was trained. */
function angleOf(real: Value, imaginary: Value): Value {
  const slope = imaginary.div(real.apply("Abs").add(1e-20)).apply("Atan");
  const halfTurn = imaginary.less(0).cast("float32").mul(-2).add(1).mul(Math.PI);
  return real.less(0).choose(halfTurn.sub(slope), slope);
}
