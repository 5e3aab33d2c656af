import type { Value } from "../graph/value";

/** A step with less than this share of the mean power is a pause. */
const PAUSE_POWER = 0.05;

/** The RMS of speech without its pauses: [steps, 300] to [1, 1]. */
export function speechRms(steps: Value): Value {
  const power = steps.square().reduce("ReduceMean", 1);
  const speaking = power.greater(power.reduce("ReduceMean", 0).mul(PAUSE_POWER)).cast("float32");
  return power.mul(speaking).sum(0).div(speaking.sum(0)).apply("Sqrt");
}
