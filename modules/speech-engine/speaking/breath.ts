import type { Value } from "../graph/value";
import { STEP_SAMPLES } from "../network/source-module";
import { createRandom, type Random } from "../random";

/**
 * The noise in the harmonic source. Drawing 24,000 numbers a second is too slow on a phone, so each
 * step takes its noise from a random place in one fixed pool.
 */
const POOL_SIZE = 8192;

export function drawBreath(random: Random, steps: number): Int32Array {
  return random.integers(steps, POOL_SIZE - STEP_SAMPLES);
}

/** From the places that `drawBreath` gave, [steps], to Gaussian noise, [steps, 300]. */
export function breathNoise(places: Value): Value {
  const { graph } = places;
  const pool = graph.constant("float32", createRandom(0).gaussians(POOL_SIZE));
  return pool.gather(places.reshape([-1, 1]).add(graph.range(0, STEP_SAMPLES).cast("int32")));
}
