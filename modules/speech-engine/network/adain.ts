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

/** What a voice's `style`, [1, 128], asks of one normalised layer. */
export function styleAffine(module: Module, style: Value): Affine {
  const [size] = module.shape("fc.bias");
  const both = style.apply("Gemm", [module.get("fc.weight"), module.get("fc.bias")], { transB: 1 });
  return { scale: both.slice(1, 0, size / 2).add(1), shift: both.slice(1, size / 2, size) };
}

/** Adaptive instance normalisation: the one map that normalises a signal and then styles it. */
export function adaIn(module: Module, style: Value, { mean, meanSquare }: Moments): Affine {
  const styled = styleAffine(module, style);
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
