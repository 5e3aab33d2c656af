import type { Value } from "../graph/value";
import type { Module } from "./weights";

/** The standard layers. Sequences are [time, channels] unless a function says otherwise. */

/** A linear layer on a sequence, whose weight the publisher stores as [in, out]. */
export function linear(module: Module, x: Value): Value {
  return x.apply("Gemm", [module.get("weight"), module.get("bias")]);
}

export function layerNorm(x: Value, scale: Value, shift: Value, epsilon = 1e-5): Value {
  return x.apply("LayerNormalization", [scale, shift], { epsilon: { float: epsilon } });
}

/** Bidirectional, with the two directions side by side in the result. */
export function lstm(module: Module, x: Value): Value {
  const [, , inputs] = module.shape("weight_ih");
  const [, , hidden] = module.shape("weight_hh");
  const weights = ["weight_ih", "weight_hh", "bias"].map((name) => module.get(name));
  return x
    .reshape([-1, 1, inputs])
    .apply("LSTM", weights, { direction: "bidirectional", hidden_size: hidden })
    .reshape([-1, 2 * hidden]);
}

/**
 * A plain convolution on [1, channels, time], for the wide layers that run at the frame rate. In
 * that layout the runtime reads the weights where they lie in the file, and keeps no copy.
 */
export function conv1d(module: Module, x: Value, stride = 1): Value {
  const [, , taps] = module.shape("weight");
  const padding = (taps - 1) / 2;
  const weights = [module.get("weight"), ...(module.has("bias") ? [module.get("bias")] : [])];
  return x.apply("Conv", weights, { pads: [padding, padding], strides: [stride] });
}

export function toChannelsFirst(x: Value, channels: number): Value {
  return x.transpose(1, 0).reshape([1, channels, -1]);
}

export function toTimeFirst(x: Value, channels: number): Value {
  return x.reshape([channels, -1]).transpose(1, 0);
}

/** Every run of `size` rows, `stride` rows apart, each laid out as one row. */
export function windows(x: Value, size: number, stride = 1): Value {
  const starts = x.graph.range(0, x.size(0).sub(size - 1), stride).reshape([-1, 1]);
  return x.gather(starts.add(x.graph.range(0, size))).apply("Flatten");
}

/** Repeats each item of a vector `times` times. */
export function repeatEach(x: Value, times: number): Value {
  return x.reshape([-1, 1]).expand([1, times]).reshape([-1]);
}
