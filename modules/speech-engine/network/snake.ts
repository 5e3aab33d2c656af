import type { Graph } from "../graph/graph";
import type { Value } from "../graph/value";

/** Table entries in one period of sin², which is π. The error is then at most 0.0005. */
const PERIOD = 3200;

/** Table entries in a radian. */
export const SNAKE_UNITS = PERIOD / Math.PI;

/** The table reaches this many periods either way. Speech stays under a fifth of it. */
const REACH = 40;

/** The runtime gives each row of the table to one thread. */
const COPIES = 4;

/**
 * Makes Snake, z + sin²z, in units of 1 / SNAKE_UNITS. The sine comes from a table, since the
 * runtime's own is slow and works on one thread.
 */
export function snake(graph: Graph): (z: Value) => Value {
  // A cast rounds toward zero, so an entry holds the middle of its step. A negative index counts
  // from the end.
  const indices = graph.range(0, PERIOD).cast("float32");
  const middles = graph.constant("float32", [0.5, -0.5], [2, 1, 1]);
  const angles = indices.add(middles).div(SNAKE_UNITS);
  const tableOf = (periods: Value): ((z: Value) => Value) => {
    const table = periods.expand([COPIES, 2, REACH, PERIOD]).reshape([COPIES, -1]);
    return (z) =>
      table
        .apply("GatherElements", [z.cast("int32").reshape([COPIES, -1])], { axis: 1 })
        .apply("Reshape", [z.shape()]);
  };
  const bump = tableOf(angles.apply("Sin").square().mul(SNAKE_UNITS));
  const slope = tableOf(angles.mul(2).apply("Sin").add(1));
  return (z) => z.add(bump(z)).derivedBy(() => [[z, (gradient) => gradient.mul(slope(z))]]);
}
