import type { Value } from "../graph/value";
import { adaIn, applyAffine, sharesOf, type Styling } from "./adain";
import { conv1d, repeatEach } from "./layers";
import type { Module } from "./weights";

/**
 * The reference's AdainResBlk1d, on [1, channels, time]. A block that has a `pool` doubles the
 * time. `weights`, [time], are those of `sharesOf`.
 */
export function adainResBlock(module: Module, x: Value, style: Styling, weights: Value): Value {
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
  if (doubles) shortcut = repeatSteps(shortcut);
  return residual.add(shortcut).mul(Math.SQRT1_2);
}

function activate(norm: Module, x: Value, style: Styling, weights: Value): Value {
  const shares = sharesOf(weights).reshape([1, -1]);
  const meanOf = (values: Value): Value =>
    shares.apply("Gemm", [values.apply("Flatten", [], { axis: 2 })], { transB: 1 });
  const { scale, shift } = adaIn(style(norm), { mean: meanOf(x), meanSquare: meanOf(x.square()) });
  const upright = { scale: scale.reshape([1, -1, 1]), shift: shift.reshape([1, -1, 1]) };
  return applyAffine(x, upright, 2).leakyRelu(0.2);
}

function repeatSteps(x: Value): Value {
  const column = x.reshape([0, 0, -1, 1]);
  return column.concat(3, column).reshape([0, 0, -1]);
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
