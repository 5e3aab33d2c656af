import type { Port } from "../graph/graph";
import type { Value } from "../graph/value";
import { Tiling, withMoments, type MeasuredSignal, type Signal } from "./tiling";
import { productsFor, TILE, toomCookMatrix } from "./toom-cook";

export interface FilterShape {
  taps: number;
  dilation: number;
  channelsOut: number;
}

export interface Fused {
  /** Applied to rows of the input, [rows, channels], before they are convolved. */
  activation: (rows: Value) => Value;
  /** Added to the result. It must have the result's tiling. */
  residual?: Signal;
}

/**
 * The loop of `convolution`, which its backward pass shares. `multiply` applies the evaluated taps,
 * from [products, tiles, in] to [products, tiles, out].
 */
export function convolveBlocks(
  input: Signal,
  filter: FilterShape,
  fused: Fused,
  multiply: (evaluated: Value) => Value,
): MeasuredSignal {
  const { graph } = input.rows;
  const { taps, dilation, channelsOut } = filter;
  const { channels } = input;
  const tiling = new Tiling(input.tiling.timeline, dilation);
  const products = productsFor(taps);

  // Each block reads its own steps and `reach` more on either side.
  const reach = ((taps - 1) / 2) * dilation;
  const steps = graph
    .range(0, tiling.blocks)
    .mul(tiling.blockLength)
    .reshape([-1, 1])
    .add(graph.range(-reach, tiling.blockLength.add(reach)));
  const nearest = tiling.nearest(steps);
  const inside = nearest.apply("Equal", [steps], {}, "bool").cast("float32");
  const evaluation = toomCookMatrix(graph, taps, "input").reshape([products, 1, -1, 1]);

  const sequences: Port[] = [
    [input.tiling.rowOf(nearest), [null]],
    [inside.reshape([tiling.blocks, -1, 1]), [null, 1]],
    [tiling.shares().reshape([tiling.blocks, TILE, 1, -1]), [TILE, 1, null]],
  ];
  if (fused.residual) {
    sequences.push([fused.residual.rows.reshape([tiling.blocks, TILE, -1]), [TILE, null]]);
  }

  const [blocks, sums, squareSums] = graph.scan(
    [],
    sequences,
    ([reads, mask, shares, residual]) => {
      const activated = fused.activation(input.rows.gather(reads)).mul(mask);
      // With `dilation` steps to a line, a tile is a column of lines. A strided Conv multiplies the
      // overlapping tiles by the matrix where they lie, and so saves a copy of them.
      const evaluated = activated
        .reshape([1, 1, -1, dilation * channels])
        .apply("Conv", [evaluation], { strides: [TILE, 1] })
        .reshape([products, -1, channels]);
      const multiplied = multiply(evaluated).reshape([products, -1]);
      const convolved = toomCookMatrix(graph, taps, "output").matMul(multiplied);
      const result = residual ? convolved.add(residual) : convolved;
      // As a batch of products, the sums are shared among the threads.
      const batch = result.reshape([TILE, -1, channelsOut]);
      return [
        [result, [TILE, null]],
        [shares.matMul(batch), [TILE, 1, channelsOut]],
        [shares.matMul(batch.square()), [TILE, 1, channelsOut]],
      ];
    },
  );
  const total = (parts: Value): Value => parts.reshape([-1, channelsOut]).sum(0);
  return withMoments(
    { rows: blocks.reshape([-1, channelsOut]), channels: channelsOut, tiling },
    { mean: total(sums), meanSquare: total(squareSums) },
  );
}
