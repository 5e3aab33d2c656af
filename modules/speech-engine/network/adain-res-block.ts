import type { Value } from "../graph/value";
import { adaIn, sharesOf } from "./adain";
import { conv1d, repeatEach } from "./layers";
import type { Module } from "./weights";

/**
 * The reference's AdainResBlk1d, on [1, channels, time]. A block that has a `pool` doubles the
 * time. `weights`, [time], are those of `sharesOf`.
 */
export function adainResBlock(module: Module, x: Value, style: Value, weights: Value): Value {
  const doubles = module.has("pool.weight");

  let residual = activate(module.at("norm1"), x, style, weights);
  if (doubles) residual = pool(module.at("pool"), residual);
  residual = conv1d(module.at("conv1"), residual);
  residual = activate(
    module.at("norm2"),
    residual,
    style,
    doubles ? repeatEach(weights, 2) : weights,
  );
  residual = conv1d(module.at("conv2"), residual);

  let shortcut = module.has("conv1x1.weight") ? conv1d(module.at("conv1x1"), x) : x;
  if (doubles) shortcut = shortcut.gather(repeatEach(x.graph.range(0, x.size(2)), 2), 2);
  return residual.add(shortcut).mul(Math.SQRT1_2);
}

function activate(norm: Module, x: Value, style: Value, weights: Value): Value {
  const shares = sharesOf(weights).reshape([1, -1]);
  const meanOf = (values: Value): Value =>
    shares.apply("Gemm", [values.apply("Flatten", [], { axis: 2 })], { transB: 1 });
  const { scale, shift } = adaIn(norm, style, { mean: meanOf(x), meanSquare: meanOf(x.square()) });
  return x
    .mul(scale.reshape([1, -1, 1]))
    .add(shift.reshape([1, -1, 1]))
    .leakyRelu(0.2);
}

function pool(module: Module, x: Value): Value {
  const [channels] = module.shape("weight");
  return x.apply("ConvTranspose", [module.get("weight"), module.get("bias")], {
    group: channels,
    strides: [2],
    pads: [1, 1],
    output_padding: [1],
  });
}
