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
export async function generator(
  module: Module,
  x: Value,
  source: Value,
  style: Styling,
  weights: Value,
): Promise<Value> {
  const stage = async (
    i: number,
    input: Value,
    excitation: Value,
    tiling: Tiling,
  ): Promise<StageSum> => {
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
      .add((await snakeResBlock(noiseRes, noise, style)).rows);
    const start = measure(signalOf(mixed));

    const blocks = [0, 1, 2].map((j) => module.at(`resblocks.${BLOCKS_IN_STAGE * i + j}`));
    const results = [];
    for (const block of blocks) results.push((await snakeResBlock(block, start, style)).rows);
    const bias = sumOf([
      module.get(`ups.${i}.bias`),
      noiseConv.get("bias"),
      snakeResBlockBias(noiseRes),
      sumOf(blocks.map(snakeResBlockBias)).div(BLOCKS_IN_STAGE),
    ]);
    return { signal: signalOf(sumOf(results)), bias };
  };

  const coarse = new Tiling({ weights: repeatEach(weights, 10), blockLimit: 2880 }, 1);
  const first = await stage(0, x, windows(source.pad(0, 3, 3), 12, 6), coarse);
  const middle = inTimeOrder(first.signal).div(BLOCKS_IN_STAGE).add(first.bias);

  const fineWeights = repeatEach(weights, 60).pad(0, 1, 0, "edge");
  const last = await stage(
    1,
    middle,
    source,
    new Tiling({ weights: fineWeights, blockLimit: 2880 }, 1),
  );

  const post = module.at("conv_post");
  const spectrum = inTimeOrder(
    convolution(
      last.signal,
      {
        weight: post.get("weight", [SPECTRUM, 7 * last.signal.channels]),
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
  const [channelsIn, channels] = module.shape("weight");
  // Two transpositions that the runtime does fast, in place of one that it does slowly.
  const weight = module
    .get("weight")
    .after(x)
    .transpose(0, 2, 1)
    .reshape([channelsIn, 2, -1])
    .transpose(1, 0, 2)
    .reshape([2 * channelsIn, -1]);
  const earlier = x.graph.range(0, x.size(0).add(1)).reshape([-1, 1]);
  return x
    .pad(0, 1, 1)
    .gather(earlier.add(x.graph.constant("int64", [1, 0])))
    .apply("Flatten")
    .matMul(weight)
    .reshape([-1, channels]);
}

/** From the last, as the runtime works them out, so that it holds no more than two at once. */
function sumOf(values: Value[]): Value {
  return values.reduceRight((sum, value) => sum.add(value));
}
