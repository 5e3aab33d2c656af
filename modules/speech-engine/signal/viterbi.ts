import type { Value } from "../graph/value";

/** How a path may go from one step's state to the next's. */
export interface Moves {
  near: { by: number; cost: number }[];
  /** The cost of going to any other state. */
  jump: number;
}

export const TRELLIS_OUTPUTS = { totals: "float32", cheapest: "int32" } as const;

/** The forward half of Viterbi's search, which is the heavy one. `costs` is [steps, states]. */
export function trellis(costs: Value, { near, jump }: Moves): { totals: Value; cheapest: Value } {
  const { graph } = costs;
  const states = costs.size(1);
  const offsets = graph.constant(
    "int64",
    near.map(({ by }) => -by),
    [near.length, 1],
  );
  const origins = graph.range(0, states).add(offsets).clip(0, states.sub(1));
  const penalties = graph.matrix(near.map(({ cost }) => [cost]));

  const start = graph.scalar("float32", 0).expand([states]);
  const [, totals] = graph.scan([[start, [null]]], [[costs, [null]]], ([before, cost]) => {
    const arrival = before.gather(origins).add(penalties).reduce("ReduceMin", 0).reshape([-1]);
    const total = arrival.apply("Min", [jump]).add(cost);
    // The cheapest state is kept at 0, so that a jump always costs `jump`.
    const relative = total.sub(total.reduce("ReduceMin", 0));
    return [
      [relative, [null]],
      [relative.apply("Identity"), [null]],
    ];
  });
  return { totals, cheapest: totals.apply("ArgMin", [], { axis: 1 }, "int64").cast("int32") };
}

/** The cheapest path's state at each step, from the outputs of `trellis`. */
export function cheapestPath(
  { totals, cheapest }: { totals: Float32Array; cheapest: Int32Array },
  { near, jump }: Moves,
): Int32Array {
  const states = totals.length / cheapest.length;
  const path = cheapest.slice();
  for (let step = path.length - 2; step >= 0; step--) {
    let lowest = jump;
    for (const { by, cost } of near) {
      const from = Math.min(states - 1, Math.max(0, path[step + 1] - by));
      if (totals[step * states + from] + cost >= lowest) continue;
      lowest = totals[step * states + from] + cost;
      path[step] = from;
    }
  }
  return path;
}
