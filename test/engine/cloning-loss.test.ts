import { afterAll, expect, test } from "vitest";

import { LOSS_INPUTS, spectralLoss } from "@modules/speech-engine/cloning/loss";
import { gradientOf } from "@modules/speech-engine/graph/gradients";
import { defineProgram } from "@modules/speech-engine/graph/program";
import { createRandom } from "@modules/speech-engine/random";
import { sum } from "@modules/speech-engine/vectors";

import { scratchSessions } from "./support";

const [STEPS, BANDS] = [200, 64];

const sessions = scratchSessions();
afterAll(() => sessions.release());

const program = defineProgram({
  name: "loss",
  inputs: { ...LOSS_INPUTS, logPower: "float32" },
  outputs: { loss: "float32", bias: "float32", gradient: "float32" },
  async build(inputs) {
    const power = inputs.logPower.reshape([-1, BANDS]).apply("Exp");
    const { loss, bias } = spectralLoss(power, inputs);
    return { loss, bias, gradient: await gradientOf(loss, inputs.logPower) };
  },
});

const random = createRandom(1);
const take = random.gaussians(STEPS * BANDS);
// Half of what varies in this reading is the take's, and half its own.
const reading = random.gaussians(take.length).map((x, i) => (x + take[i]) * Math.SQRT1_2);
const heard = new Float32Array(BANDS).fill(1, 2, 53);
const score = (logPower) =>
  sessions.run(program, {
    logPower,
    heard,
    target: take.map(Math.exp),
    shares: new Float32Array(STEPS).fill(1 / STEPS),
    colour: new Float32Array(BANDS),
    floor: new Float32Array(BANDS).fill(1e-3),
  });
const lossOf = async (logPower) => (await score(logPower)).loss[0];

test("a voice gains nothing by being dull", async () => {
  // Shrunk by its correlation with the take, the reading would be at its least distance.
  const dull = reading.map((x) => x * Math.SQRT1_2);
  expect(await lossOf(reading)).toBeLessThan(await lossOf(dull));
  expect(await lossOf(take)).toBeLessThan(await lossOf(reading));
});

test("bands that the microphone did not give ask nothing", async () => {
  const shrill = reading.map((x, i) => (heard[i % BANDS] ? x : 3 * x + 5));
  expect(await lossOf(shrill)).toBeCloseTo(await lossOf(reading), 3);
});

test("the bias is each band's mean error in decibels", async () => {
  const { bias } = await score(take.map((x) => x + Math.log(2)));
  bias.forEach((error, band) => expect(error).toBeCloseTo(3 * heard[band], 1));
});

test("the loss's gradient matches finite differences", async () => {
  const { gradient } = await score(reading);
  const direction = random.gaussians(take.length).map((x, i) => x + Math.sign(gradient[i]));
  const at = (step) => lossOf(reading.map((x, i) => x + step * direction[i]));
  const slope = ((await at(0.002)) - (await at(-0.002))) / 0.004;
  expect(Math.abs(sum(gradient.map((g, i) => g * direction[i])) / slope - 1)).toBeLessThan(0.01);
});
