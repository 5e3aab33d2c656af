import type { Value } from "../graph/value";
import { pause } from "../pause";
import { adaIn, applyAffine, type Styling } from "./adain";
import { convolution } from "./convolution";
import { snake, SNAKE_UNITS } from "./snake";
import type { MeasuredSignal, Signal } from "./tiling";
import type { Module } from "./weights";

const DILATIONS = [1, 3, 5];

/**
 * The reference's AdaINResBlock1, without its biases. A constant that is added to a channel is lost
 * at the next normalisation, so they only count at the end: `snakeResBlockBias` is their sum.
 */
export async function snakeResBlock(
  module: Module,
  input: MeasuredSignal,
  style: Styling,
): Promise<MeasuredSignal> {
  const layer = (half: 1 | 2, i: number, x: MeasuredSignal, residual?: Signal): MeasuredSignal => {
    const conv = module.at(`convs${half}.${i}`);
    const [channels, , taps] = conv.shape("weight");
    // Snake is x + sin²(αx)/α, or (z + sin²z)/α for z = αx. α joins the AdaIN, and 1/α the taps.
    const alpha = module.get(`alpha${half}.${i}`, [1, channels]).mul(SNAKE_UNITS);
    const activate = snake(module.graph);
    const { scale, shift } = adaIn(style(module.at(`adain${half}.${i}`)), x.moments);
    const toZ = { scale: scale.mul(alpha), shift: shift.mul(alpha) };
    const weight = conv.get("weight", [channels, channels * taps]);
    const dilation = half === 1 ? DILATIONS[i] : 1;
    return convolution(
      x,
      { weight, gains: alpha.apply("Reciprocal"), taps, dilation, channelsOut: channels },
      { activation: (rows) => activate(applyAffine(rows, toZ, 0)), residual },
    );
  };
  let x = input;
  for (const i of DILATIONS.keys()) {
    await pause();
    x = layer(2, i, layer(1, i, x), x);
  }
  return x;
}

export function snakeResBlockBias(module: Module): Value {
  return DILATIONS.map((_, i) => module.get(`convs2.${i}.bias`)).reduce((sum, x) => sum.add(x));
}
