import { TONE_BANDS } from "@shared/voices/fingerprint";

import type { PortValues } from "../graph/program";
import type { Value } from "../graph/value";
import { DECIBELS_PER_LOG, toDecibels } from "../signal/mel";
import { ramp } from "../signal/spectrum";

export const LOSS_INPUTS = {
  /** As in a `Lesson`. */
  target: "float32",
  shares: "float32",
  /** For each band: decibels to add to the voice, power to add to both, and 1 if it counts. */
  colour: "float32",
  floor: "float32",
  heard: "float32",
} as const;

/** How loud a step is depends on the reading more than on the voice, so this much is overlooked. */
const LEVEL_OVERLOOKED = 0.7;

/**
 * No two readings agree in detail, so the distance alone is least for a dull voice that stays near
 * its mean. A second term asks each cepstrum to vary as the speaker's does, and somewhat more to
 * outweigh that pull. It leaves out the first two, which are level and tilt.
 */
const VARIETY = { weight: 1, overshoot: 1.2, firstCepstrum: 2 };

/**
 * How far a voice's band powers, [steps, bands], are from the take's. `bias` is the mean error in
 * each band, in decibels.
 */
export function spectralLoss(
  power: Value,
  { target, shares, colour, floor, heard }: PortValues<typeof LOSS_INPUTS>,
): { loss: Value; bias: Value } {
  const own = toDecibels(power.mul(colour.div(DECIBELS_PER_LOG).apply("Exp")).add(floor));
  const wanted = toDecibels(target.reshape([-1, TONE_BANDS]).add(floor));
  const stepShares = shares.reshape([-1, 1]);

  const error = own.sub(wanted).mul(heard).mul(stepShares);
  const levelError = error.matMul(heard.reshape([-1, 1]).mul(heard).div(heard.sum(0)));
  const distance = error.sub(levelError.mul(LEVEL_OVERLOOKED)).apply("Abs").sum(0).sum(1);

  const varietyOf = (levels: Value): Value => {
    const cepstra = levels.matMul(cosines(heard));
    const meanOf = (x: Value): Value => x.mul(stepShares).sum(0);
    const variance = meanOf(cepstra.square()).sub(meanOf(cepstra).square());
    return variance.apply("Relu").add(1e-4).apply("Sqrt");
  };
  const dullness = varietyOf(own).sub(varietyOf(wanted).mul(VARIETY.overshoot)).apply("Abs").sum(1);
  return { loss: distance.add(dullness.mul(VARIETY.weight)), bias: error.sum(0) };
}

/** The orthonormal cosine transform of the bands that were heard: [bands, cepstra]. */
function cosines(heard: Value): Value {
  const { graph } = heard;
  const count = heard.sum(0);
  const orders = ramp(graph, TONE_BANDS).add(VARIETY.firstCepstrum);
  const places = heard.apply("CumSum", [graph.scalar("int64", 0)]).sub(0.5);
  const waves = places.div(count).mul(Math.PI).reshape([-1, 1]).mul(orders).apply("Cos");
  return waves
    .mul(heard.div(count.div(2).apply("Sqrt")).reshape([-1, 1]))
    .mul(orders.less(count).cast("float32"));
}
