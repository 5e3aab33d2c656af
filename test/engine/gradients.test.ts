import { afterAll, describe, expect, test } from "vitest";

import { gradientOf } from "@modules/speech-engine/graph/gradients";
import { defineProgram } from "@modules/speech-engine/graph/program";
import { styleAffine } from "@modules/speech-engine/network/adain";
import { adainResBlock } from "@modules/speech-engine/network/adain-res-block";
import { convolution } from "@modules/speech-engine/network/convolution";
import { snakeResBlock } from "@modules/speech-engine/network/snake-res-block";
import { inverseStft } from "@modules/speech-engine/network/stft";
import { inTimeOrder, measure, Tiling } from "@modules/speech-engine/network/tiling";
import { OFFSETS_START, uniformTimbre } from "@modules/speech-engine/network/timbre";
import { Module } from "@modules/speech-engine/network/weights";
import { createRandom } from "@modules/speech-engine/random";
import { createReader } from "@modules/speech-engine/reading";
import { drawBreath } from "@modules/speech-engine/speaking/breath";
import { decode, DECODE_INPUTS, PLAN } from "@modules/speech-engine/speaking/programs";
import { readVoicePack } from "@modules/speech-engine/voices/voice-pack";

import { scratchSessions, testHost } from "./support";

const sessions = scratchSessions();
afterAll(() => sessions.release());

const dot = (a, b) => a.reduce((sum, x, i) => sum + x * b[i], 0);

/** The error of the gradient's slopes beside central differences, over some directions. */
async function slopeError(run, at, directions, step) {
  const { gradient } = await run(at);
  const sumAt = async (direction, distance) => {
    const { losses } = await run(at.map((x, i) => x + distance * direction[i]));
    return losses.reduce((sum, x) => sum + x, 0);
  };
  let [error, size] = [0, 0];
  for (const direction of directions) {
    const measured =
      ((await sumAt(direction, step)) - (await sumAt(direction, -step))) / (2 * step);
    error += (measured - dot(gradient, direction)) ** 2;
    size += measured ** 2;
  }
  return Math.sqrt(error / size);
}

function tiled(x, channels, length) {
  const weights = x.graph.range(1, length + 1).cast("float32");
  const tiling = new Tiling({ weights, blockLimit: 40 }, 1);
  const rows = x.reshape([-1, channels]).gather(tiling.nearest(tiling.stepOfRow()));
  return measure({ rows, channels, tiling });
}

const fixed = (graph, count, dims) =>
  graph.constant("float32", createRandom(9).gaussians(count), dims);
const styling = (style) => (norm) => styleAffine(norm, style.reshape([1, -1]).mul(0.1));

// Each layer's input size (with the style in front, where it has one) and step. Snake's table wants
// a long step, and LeakyReLU's corner a short one.
const LAYERS = {
  "a convolution and its moments": [
    4 * 70,
    0.01,
    (x) => {
      const filter = {
        weight: fixed(x.graph, 7 * 16, [4, 4 * 7]),
        taps: 7,
        dilation: 3,
        channelsOut: 4,
      };
      const y = convolution(tiled(x, 4, 70), filter, { activation: (rows) => rows.apply("Sin") });
      return inTimeOrder(y).concat(0, y.moments.mean.mul(9), y.moments.meanSquare);
    },
  ],
  "a Snake block": [
    128 + 128 * 50,
    0.03,
    async (x) => {
      const module = new Module(x.graph, "decoder.generator.resblocks.3");
      const input = tiled(x.slice(0, 128, 128 + 128 * 50), 128, 50);
      return inTimeOrder(await snakeResBlock(module, input, styling(x.slice(0, 0, 128))));
    },
  ],
  "an AdaIN block that doubles": [
    128 + 512 * 9,
    0.0003,
    (x) => {
      const input = x.slice(0, 128, 128 + 512 * 9).reshape([1, 512, 9]);
      const weights = x.graph.range(1, 10).cast("float32");
      const module = new Module(x.graph, "predictor.F0.1");
      return adainResBlock(module, input, styling(x.slice(0, 0, 128)), weights);
    },
  ],
  "the inverse STFT": [
    22 * 12,
    0.003,
    (x) => {
      const both = x.reshape([-1, 22]);
      const module = new Module(x.graph, "decoder.generator.stft");
      return inverseStft(module, both.slice(1, 0, 11).apply("Exp"), both.slice(1, 11, 22));
    },
  ],
};

describe("gradients match finite differences", () => {
  test.each(Object.entries(LAYERS))("through %s", async (_, [size, step, layer]) => {
    const program = defineProgram({
      name: "layer",
      inputs: { x: "float32" },
      outputs: { losses: "float32", gradient: "float32" },
      async build({ x }) {
        const losses = (await layer(x)).square();
        return { losses, gradient: await gradientOf(losses, x) };
      },
    });
    const random = createRandom(1);
    const directions = Array.from({ length: 6 }, () => random.gaussians(size));
    const run = (x) => sessions.run(program, { x });
    expect(await slopeError(run, random.gaussians(size), directions, step)).toBeLessThan(0.01);
  });

  test("through the whole decoder, for every part of a timbre", async () => {
    const program = defineProgram({
      name: "decoder",
      heavy: true,
      inputs: DECODE_INPUTS,
      outputs: { losses: "float32", gradient: "float32" },
      async build(inputs) {
        const losses = (await decode(inputs)).square();
        return { losses, gradient: await gradientOf(losses, inputs.timbre) };
      },
    });
    const { readAsset } = testHost();
    const [ids] = (await createReader(readAsset).read("Go.", "us")).pieces;
    const { timbre, prosody } = readVoicePack(await readAsset("voices")).style("am_puck", 60);
    const tokens = Int32Array.of(0, ...ids, 0);
    const plan = await sessions.run(PLAN, { tokens, prosody, speed: Float32Array.of(1) });
    const random = createRandom(2);
    const weights = new Float32Array(plan.alignment.length).fill(1);
    const inputs = { ...plan, weights, breath: drawBreath(random, plan.pitch.length) };

    const at = uniformTimbre(timbre);
    const run = (x) => sessions.run(program, { ...inputs, timbre: x });
    const { gradient } = await run(at);
    // Each direction is half random and half uphill: a purely random one is too flat to measure
    // between the table's steps and LeakyReLU's corners. Part 3 is not fitted, and the last is the offsets.
    const unit = (x) => x.map((value) => value / Math.hypot(...x));
    const directions = [0, 1, 2, 4, 5, OFFSETS_START / 128].map((part) => {
      const within = (x) =>
        unit(x.map((v, i) => (Math.min(i, OFFSETS_START) >> 7 === part ? v : 0)));
      const uphill = within(gradient);
      return within(random.gaussians(at.length)).map((x, i) => x + uphill[i]);
    });
    expect(await slopeError(run, at, directions, 0.01)).toBeLessThan(0.01);
  });
});
