import * as fc from "fast-check";
import { afterAll, describe, expect, test } from "vitest";

import { clean } from "@modules/speech-engine/cloning/clean";
import { trackPitch } from "@modules/speech-engine/cloning/track-pitch";
import { defineProgram } from "@modules/speech-engine/graph/program";
import { createRandom } from "@modules/speech-engine/random";
import { filtered, spectrumOf } from "@modules/speech-engine/signal/spectrum";
import { cheapestPath, trellis, TRELLIS_OUTPUTS } from "@modules/speech-engine/signal/viterbi";
import { summarisePitch } from "@modules/speech-engine/speaking/pitch";
import { restorePauses, thinSilence } from "@modules/speech-engine/speaking/silence";

import { rmsDb, scratchSessions, snrDb } from "./support";

const sessions = scratchSessions();
const run = (program, inputs) => sessions.run(program, inputs);
afterAll(() => sessions.release());

/** Three seconds: a buzz during the second, and noise throughout. */
function buzz(hertz, sampleRate, { noise = 1e-4, lowestHarmonic = 1 } = {}) {
  return createRandom(1)
    .gaussians(3 * sampleRate)
    .map((hiss, i) => {
      let sample = hiss * noise;
      if (Math.floor(i / sampleRate) !== 1) return sample;
      for (let n = lowestHarmonic; n * hertz < 4000; n++) {
        sample += (0.1 / n) * Math.sin((2 * Math.PI * n * hertz * i) / sampleRate);
      }
      return sample;
    });
}

describe("a take", () => {
  test.each([
    [70, 16_000, 1],
    [115, 44_100, 1],
    [115, 8_000, 3],
    [220, 48_000, 1],
    [400, 22_050, 1],
  ])(
    "has its pitch of %i Hz found at %i Hz, from harmonic %i",
    async (hertz, sampleRate, lowestHarmonic) => {
      const take = await clean(run, {
        samples: buzz(hertz, sampleRate, { lowestHarmonic }),
        sampleRate,
      });
      const pitch = await trackPitch(run, take.samples);

      expect(take.samples.length).toBe(72_000);
      expect(Math.abs(summarisePitch(pitch).median / hertz - 1)).toBeLessThan(0.015);
      expect(pitch.subarray(85, 155)).not.toContain(0);
      expect(Math.max(...pitch.subarray(0, 75), ...pitch.subarray(165))).toBe(0);
    },
  );

  test.each([44_100, 48_000])("keeps its treble at %i Hz, and folds none down", async (rate) => {
    // How much louder a low tone gets when a high one joins it.
    const added = async (hertz) => {
      const tone = (i, f) => Math.sin((2 * Math.PI * f * i) / rate);
      const pair = buzz(5000, rate).map(
        (hiss, i) =>
          hiss + 0.1 * [0, tone(i, 1000), tone(i, 1000) + tone(i, hertz)][Math.floor(i / rate)],
      );
      const { samples } = await clean(run, { samples: pair, sampleRate: rate });
      return rmsDb(samples.subarray(50_000, 70_000)) - rmsDb(samples.subarray(26_000, 46_000));
    };
    expect(await added(11_700)).toBeCloseTo(3, 1);
    expect(await added(12_500)).toBeCloseTo(0, 2);
  });

  test("loses its steady noise and its rumble", async () => {
    const noisy = buzz(150, 24_000, { noise: 0.01 }).map((x, i) => x + 0.05 * Math.sin(i / 200));
    const contrast = (x) => rmsDb(x.subarray(26_000, 46_000)) - rmsDb(x.subarray(2_000, 22_000));
    const { samples } = await clean(run, { samples: noisy, sampleRate: 24_000 });
    expect(contrast(noisy)).toBeLessThan(10);
    expect(contrast(samples)).toBeGreaterThan(33);
  });
});

test("a spectrum with unit gains gives its audio back", async () => {
  const program = defineProgram({
    name: "round-trip",
    inputs: { x: "float32" },
    outputs: { y: "float32" },
    build: ({ x }, graph) => ({
      y: filtered(spectrumOf(x.reshape([-1, 300])), graph.scalar("float32", 1)),
    }),
  });
  const x = new Float32Array(6000).map((_, i) => Math.sin(i / 3) + Math.sin(i * 1.7));
  const { y } = await run(program, { x });
  expect(snrDb(x.subarray(600, -600), y.subarray(600, -600))).toBeGreaterThan(60);
});

test("Viterbi's path costs no more than any other", async () => {
  const moves = {
    near: [
      { by: 0, cost: 0.3 },
      { by: 1, cost: 0 },
    ],
    jump: 1,
  };
  const [STEPS, STATES] = [5, 4];
  const program = defineProgram({
    name: "viterbi",
    inputs: { costs: "float32" },
    outputs: TRELLIS_OUTPUTS,
    build: ({ costs }) => trellis(costs.reshape([STEPS, STATES]), moves),
  });
  const property = fc.asyncProperty(fc.nat(), async (seed) => {
    const costs = createRandom(seed).gaussians(STEPS * STATES);
    // A move from outside the states starts at the nearest one.
    const moveCost = (from, to) =>
      Math.min(
        moves.jump,
        ...moves.near.filter(({ by }) => Math.max(0, to - by) === from).map((m) => m.cost),
      );
    const costOf = (path) =>
      path.reduce(
        (sum, to, t) => sum + costs[t * STATES + to] + (t ? moveCost(path[t - 1], to) : 0),
        0,
      );
    const all = Array.from({ length: STATES ** STEPS }, (_, n) =>
      costOf(Array.from({ length: STEPS }, (__, t) => Math.floor(n / STATES ** t) % STATES)),
    );
    expect(costOf([...cheapestPath(await run(program, { costs }), moves)])).toBeCloseTo(
      Math.min(...all),
      4,
    );
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

test("thinning keeps every frame of speech, at its own distance from the others", () => {
  const runs = fc.array(fc.integer({ min: 1, max: 14 }), { minLength: 2, maxLength: 9 });
  const property = fc.property(runs, fc.nat(1), (lengths, first) => {
    const spoken = lengths.flatMap((length, i) => Array(length).fill(i % 2 === first));
    const thinning = thinSilence(
      Float32Array.from(spoken.flatMap((is) => (is ? [5, 5] : [-9, -9]))),
    );
    const decoded = Float32Array.from(thinning.frames, (frame) => Number(spoken[frame]));
    const trimmed = (flags) =>
      [...flags]
        .map(Number)
        .join("")
        .replace(/^0+|0+$/g, "");

    expect(thinning.weights.reduce((sum, weight) => sum + weight)).toBe(spoken.length);
    expect(trimmed(restorePauses(decoded, thinning))).toBe(trimmed(spoken));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
