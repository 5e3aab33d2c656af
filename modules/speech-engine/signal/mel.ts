import { SAMPLE_RATE } from "@shared/speech/synth";
import { TONE_BANDS } from "@shared/voices/fingerprint";

import type { Graph } from "../graph/graph";
import type { Value } from "../graph/value";
import { binFrequencies, ramp } from "./spectrum";

/** Triangular bands whose centres lie evenly on the mel scale, from 0 to `top` hertz. */
export interface MelScale {
  bands: number;
  top: number;
}

const TONE_SCALE: MelScale = { bands: TONE_BANDS, top: SAMPLE_RATE / 2 };

const toMel = (hertz: number): number => Math.log(1 + hertz / 700);

export function bandCentre(band: number, { bands, top } = TONE_SCALE): number {
  return 700 * Math.expm1((band * toMel(top)) / (bands - 1));
}

/** How much each bin belongs to each band, [bins, bands]. Up to `top`, a bin's row sums to 1. */
export function bandShares(graph: Graph, { bands, top } = TONE_SCALE): Value {
  const places = binFrequencies(graph)
    .div(700)
    .add(1)
    .apply("Log")
    .mul((bands - 1) / toMel(top));
  return places.sub(ramp(graph, bands)).apply("Abs").mul(-1).add(1).apply("Relu");
}

/** The mean power in each band: [steps, bins] to [steps, bands]. */
export function melPower(power: Value, scale = TONE_SCALE): Value {
  const shares = bandShares(power.graph, scale);
  return power.matMul(shares.div(shares.sum(0)));
}

export const DECIBELS_PER_LOG = 10 / Math.LN10;

export function toDecibels(power: Value): Value {
  return power.apply("Log").mul(DECIBELS_PER_LOG);
}
