import * as fc from "fast-check";
import { afterAll, describe, expect, test } from "vitest";

import { defineProgram } from "@modules/speech-engine/graph/program";
import { convolution } from "@modules/speech-engine/network/convolution";
import { inTimeOrder, Tiling } from "@modules/speech-engine/network/tiling";
import { createRandom } from "@modules/speech-engine/random";

import { scratchSessions, snrDb } from "./support";

const [IN, OUT] = [4, 3];
const sessions = scratchSessions();
afterAll(() => sessions.release());

function direct(x, weight, taps, dilation) {
  const length = x.length / IN;
  return new Float32Array(length * OUT).map((_, at) => {
    const [time, out] = [Math.floor(at / OUT), at % OUT];
    let sum = 0;
    for (let tap = 0; tap < taps; tap++) {
      const source = time + (tap - (taps - 1) / 2) * dilation;
      if (source < 0 || source >= length) continue;
      for (let c = 0; c < IN; c++)
        sum += (x[source * IN + c] + 1) * weight[(out * IN + c) * taps + tap];
    }
    return sum;
  });
}

describe.each([3, 7, 11])("%i taps", (taps) => {
  test.each([1, 3, 5])("equal the plain sum at dilation %i, at any length", async (dilation) => {
    const program = defineProgram({
      name: "convolution",
      inputs: { x: "float32", weight: "float32", weights: "float32" },
      outputs: { y: "float32", mean: "float32" },
      build({ x, weight, weights }) {
        const tiling = new Tiling({ weights, blockLimit: 100 }, 1);
        const rows = x.reshape([-1, IN]).gather(tiling.nearest(tiling.stepOfRow()));
        const result = convolution(
          { rows, channels: IN, tiling },
          { weight: weight.reshape([OUT, IN * taps]), taps, dilation, channelsOut: OUT },
          // Not zero at zero, so that padding before the activation would show.
          { activation: (values) => values.add(1) },
        );
        return { y: inTimeOrder(result), mean: result.moments.mean };
      },
    });

    const property = fc.asyncProperty(fc.integer({ min: 1, max: 700 }), async (length) => {
      const random = createRandom(length);
      const [x, weight] = [random.gaussians(length * IN), random.gaussians(taps * IN * OUT)];
      const weights = random.gaussians(length).map((w) => 1 + Math.abs(w));
      const { y, mean } = await sessions.run(program, { x, weight, weights });

      const wanted = direct(x, weight, taps, dilation);
      expect(y.length).toBe(wanted.length);
      expect(snrDb(wanted, y)).toBeGreaterThan(70);
      const weighted = weights.reduce((sum, w, time) => sum + w * wanted[time * OUT], 0);
      expect(mean[0]).toBeCloseTo(weighted / weights.reduce((sum, w) => sum + w), 2);
    });
    await fc.assert(property, { seed: 1, numRuns: 20, examples: [[1], [100], [101]] });
  });
});
