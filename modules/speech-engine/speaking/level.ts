import { UserError } from "@shared/errors";

import { defineProgram, type RunProgram } from "../graph/program";
import { END, type Value } from "../graph/value";
import { repeatEach } from "../network/layers";
import { STEP_SAMPLES } from "../network/source-module";
import { speechRms } from "../signal/loudness";

const fromDecibels = (decibels: number): number => 10 ** (decibels / 20);

/** The RMS of speech, without its pauses. */
const LOUDNESS = fromDecibels(-20);

/** The highest peak. The rest is room for what AAC adds. */
const CEILING = fromDecibels(-2);

/** The decoder's speech has an RMS of about 0.03 to 0.15. Far from that, something has broken. */
const SANE_RMS = { low: 0.002, high: 0.6 };

const LEVEL = defineProgram({
  name: "level",
  light: true,
  inputs: { raw: "float32", heard: "float32" },
  outputs: { samples: "float32", rms: "float32" },
  build({ raw, heard }, graph) {
    const steps = raw.reshape([-1, STEP_SAMPLES]);
    const rms = speechRms(steps);

    // No step may have more gain than its own limit. The gain at a border is the lower limit of the
    // two steps there, and runs straight from border to border: that limits peaks, and it fades in
    // and out at both ends and around silence that was left out.
    const reciprocal = (x: Value): Value => x.apply("Reciprocal");
    const peaks = steps.apply("Abs").reduce("ReduceMax", 1);
    const limits = reciprocal(peaks.div(CEILING).apply("Max", [rms.div(LOUDNESS)]))
      .mul(repeatEach(heard, 2).reshape([-1, 1]))
      .pad(0, 1, 1);
    const borders = limits.slice(0, 0, -1).apply("Min", [limits.slice(0, 1, END)]);
    const rise = Array.from({ length: STEP_SAMPLES }, (_, i) => i / (STEP_SAMPLES - 1));
    const gains = borders
      .slice(0, 0, -1)
      .concat(1, borders.slice(0, 1, END))
      .matMul(graph.matrix([rise.map((x) => 1 - x), rise]));
    return { samples: steps.mul(gains), rms };
  },
});

/**
 * Brings decoded frames to the one loudness of all voices, below clipping, and refuses audio that
 * is not speech: NaN, silence, or samples stuck at full scale. `heard` is that of `Thinning`.
 */
export async function level(
  run: RunProgram,
  raw: Float32Array,
  heard: Float32Array,
): Promise<Float32Array> {
  const { samples, rms } = await run(LEVEL, { raw, heard });
  if (rms[0] > SANE_RMS.low && rms[0] < SANE_RMS.high && heard.includes(1)) return samples;
  throw new UserError(
    "The voice made no usable sound. Try a new seed, or verify the model in Settings.",
  );
}
