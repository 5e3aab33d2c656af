import type { Graph } from "../graph/graph";
import type { Value } from "../graph/value";

/** Table entries in a radian. The error in sin² is then at most 0.0005. */
export const SNAKE_UNITS = 1024;

/** The table reaches this many radians either way. Speech stays under a fifth of it. */
const REACH = 128;

/** The runtime gives each row of the table to one thread. */
const COPIES = 4;

/**
 * Makes Snake, z + sin²z, for [rows, channels] in units of 1 / SNAKE_UNITS. The sine comes from a
 * table, since the runtime's own is slow and works on one thread.
 */
export function snake(graph: Graph, channels: number): (z: Value) => Value {
  // A cast rounds toward zero, so an entry holds the middle of its step. A negative index counts
  // from the end.
  const half = REACH * SNAKE_UNITS;
  const indices = graph.range(0, half).concat(0, graph.range(-half, 0)).cast("float32");
  const angles = indices.add(indices.apply("Sign").mul(0.5)).div(SNAKE_UNITS);
  const tableOf = (values: Value): ((z: Value) => Value) => {
    const table = values.expand([COPIES, 1]);
    return (z) =>
      table
        .apply("GatherElements", [z.cast("int32").reshape([COPIES, -1])], { axis: 1 })
        .reshape([-1, channels]);
  };
  const bump = tableOf(angles.apply("Sin").square().mul(SNAKE_UNITS));
  const slope = tableOf(angles.mul(2).apply("Sin").add(1));
  return (z) => z.add(bump(z)).derivedBy(() => [[z, (gradient) => gradient.mul(slope(z))]]);
}
