import type { Value } from "../graph/value";
import type { Module } from "./weights";

/** Each channel's mean and mean square over time, both [1, channels]. */
export interface Moments {
  mean: Value;
  meanSquare: Value;
}

/** x * scale + shift, both [1, channels]. */
export interface Affine {
  scale: Value;
  shift: Value;
}

/** What a voice asks of each normalised layer. */
export type Styling = (norm: Module) => Affine;

/** The reference's styling by a vector, [1, 128]. `offsets` are added to the scales and shifts. */
export function styleAffine(norm: Module, style: Value, offsets?: Value): Affine {
  const [size] = norm.shape("fc.bias");
  const plain = style.apply("Gemm", [norm.get("fc.weight"), norm.get("fc.bias")], { transB: 1 });
  const both = offsets ? plain.add(offsets) : plain;
  return { scale: both.slice(1, 0, size / 2).add(1), shift: both.slice(1, size / 2, size) };
}

/** `scale` and `shift` have the rank of `x`, with size 1 along `timeAxis`. */
export function applyAffine(x: Value, { scale, shift }: Affine, timeAxis: number): Value {
  return x
    .mul(scale)
    .add(shift)
    .derivedBy(() => [
      [x, (gradient) => gradient.mul(scale)],
      [scale, (gradient) => gradient.mul(x).sum(timeAxis)],
      [shift, (gradient) => gradient.sum(timeAxis)],
    ]);
}

/** Adaptive instance normalisation: the one map that normalises a signal and then styles it. */
export function adaIn(styled: Affine, { mean, meanSquare }: Moments): Affine {
  // Rounding can take the variance of a steady channel just below zero.
  const variance = meanSquare.sub(mean.square()).apply("Relu");
  const scale = styled.scale.div(variance.add(1e-5).apply("Sqrt"));
  return { scale, shift: styled.shift.sub(mean.mul(scale)) };
}

/**
 * Each step's share in a signal's moments, summing to 1, from each step's weight. A step that
 * stands for a stretch of silence that was left out weighs as much as the stretch.
 */
export function sharesOf(weights: Value): Value {
  return weights.div(weights.sum(0));
}
