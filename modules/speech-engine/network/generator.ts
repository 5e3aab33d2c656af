import type { Value } from "../graph/value";
import type { Styling } from "./adain";
import { convolution } from "./convolution";
import { repeatEach, windows } from "./layers";
import { snakeResBlock, snakeResBlockBias } from "./snake-res-block";
import { STEP_SAMPLES } from "./source-module";
import { inverseStft, SPECTRUM } from "./stft";
import { inTimeOrder, measure, Tiling, type Signal } from "./tiling";
import type { Module } from "./weights";

const BLOCKS_IN_STAGE = 3;

/** A stage's result is `signal / BLOCKS_IN_STAGE + bias`, which its reader works out. */
interface StageSum {
  signal: Signal;
  bias: Value;
}

/**
 * The reference's Generator (iSTFTNet). `x` is [steps, 512] with a step every 12.5 ms, `source` is
 * the harmonic source's spectrum, [60 * steps + 1, 22], and the result is [steps, 300] samples.
 * `weights`, [steps], are those of `sharesOf`.
 */
export function generator(
  module: Module,
  x: Value,
  source: Value,
  style: Styling,
  weights: Value,
): Value {
  const stage = (i: number, input: Value, excitation: Value, tiling: Tiling): StageSum => {
    const [, channels, taps] = module.shape(`ups.${i}.weight`);
    const signalOf = (rows: Value): Signal => ({ rows, channels, tiling });
    const steps = tiling.nearest(tiling.stepOfRow());

    const noiseConv = module.at(`noise_convs.${i}`);
    const noiseRes = module.at(`noise_res.${i}`);
    const noiseWeight = noiseConv.get("weight").transpose(2, 1, 0).reshape([-1, channels]);
    const noise = measure(signalOf(excitation.gather(steps).matMul(noiseWeight)));

    // The last stage begins one step early, with a reflection of its second step.
    const upSteps = i === 1 ? steps.sub(1).apply("Abs") : steps;
    const raised = upsample(module.at(`ups.${i}`), input.leakyRelu(0.1));
    const mixed = raised
      .gather(upSteps.add(taps / 4))
      .add(snakeResBlock(noiseRes, noise, style).rows);
    const start = measure(signalOf(mixed));

    const blocks = [0, 1, 2].map((j) => module.at(`resblocks.${BLOCKS_IN_STAGE * i + j}`));
    const rows = sumOf(blocks.map((block) => snakeResBlock(block, start, style).rows));
    const bias = sumOf([
      module.get(`ups.${i}.bias`),
      noiseConv.get("bias"),
      snakeResBlockBias(noiseRes),
      sumOf(blocks.map(snakeResBlockBias)).div(BLOCKS_IN_STAGE),
    ]);
    return { signal: signalOf(rows), bias };
  };

  const coarse = new Tiling({ weights: repeatEach(weights, 10), blockLimit: 2880 }, 1);
  const first = stage(0, x, windows(source.pad(0, 3, 3), 12, 6), coarse);
  const middle = inTimeOrder(first.signal).div(BLOCKS_IN_STAGE).add(first.bias);

  const fineWeights = repeatEach(weights, 60).pad(0, 1, 0, "edge");
  const last = stage(1, middle, source, new Tiling({ weights: fineWeights, blockLimit: 2880 }, 1));

  const post = module.at("conv_post");
  const spectrum = inTimeOrder(
    convolution(
      last.signal,
      {
        weight: post.get("weight").transpose(2, 1, 0),
        taps: 7,
        dilation: 1,
        channelsOut: SPECTRUM,
      },
      { activation: (rows) => rows.div(BLOCKS_IN_STAGE).add(last.bias).leakyRelu(0.01) },
    ),
  ).add(post.get("bias"));
  const magnitude = spectrum.slice(1, 0, SPECTRUM / 2).apply("Exp");
  const phase = spectrum.slice(1, SPECTRUM / 2, SPECTRUM).apply("Sin");
  return inverseStft(module.at("stft"), magnitude, phase).reshape([-1, STEP_SAMPLES]);
}

/**
 * A transposed convolution whose taps span two strides, as one matrix product: each pair of
 * neighbouring rows gives a stride of rows. The result starts half a stride early, and lacks the bias.
 */
function upsample(module: Module, x: Value): Value {
  const [channelsIn, channels, taps] = module.shape("weight");
  const weight = module
    .get("weight", [channelsIn, channels, 2, taps / 2])
    .gather(module.graph.constant("int64", [1, 0]), 2)
    .transpose(2, 0, 3, 1)
    .reshape([2 * channelsIn, -1]);
  return windows(x.pad(0, 1, 1), 2)
    .matMul(weight)
    .reshape([-1, channels]);
}

function sumOf(values: Value[]): Value {
  return values.reduce((sum, value) => sum.add(value));
}
