import type { Port } from "../graph/graph";
import type { Derivation, Value } from "../graph/value";
import { readSteps, Tiling, withMoments, type MeasuredSignal, type Signal } from "./tiling";
import { TILE, toomCook } from "./toom-cook";

export interface Filter {
  /** [taps, in, out] */
  weight: Value;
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
 * `filter * activation(input) + residual`, padded with zeros to the same length, and its moments.
 * The generator spends four fifths of its time here, so this is where the arithmetic is bent:
 *
 * - Toom-Cook. Twelve outputs of an 11-tap filter take 24 products for each pair of channels, and
 *   not 132. Inputs and taps are evaluated as polynomials at a few points, multiplied there, and
 *   interpolated back. Each of the three steps is one matrix product, and the result is exact but
 *   for rounding.
 * - Blocks. A loop takes one block of time through activation, convolution, residual and moments
 *   while it is in the cache, so only the input and the result ever have the signal's full size.
 * - No reordering. The result stays in the order that the last product gives (see `Tiling`), and
 *   the next layer's gather undoes that for nothing.
 */
export function convolution(input: Signal, filter: Filter, fused: Fused): MeasuredSignal {
  const { graph } = input.rows;
  const { taps, dilation, channelsOut } = filter;
  const { channels } = input;
  const tiling = new Tiling(input.tiling.timeline, dilation);
  const matrices = toomCook(taps);
  const products = matrices.filter.length;
  const transform = (name: keyof typeof matrices): Value =>
    graph.matrix(matrices[name], `Toom-Cook ${name} ${taps}`);

  // Each block reads its own steps and `reach` more on either side.
  const reach = ((taps - 1) / 2) * dilation;
  const steps = graph
    .range(0, tiling.blocks)
    .mul(tiling.blockLength)
    .reshape([-1, 1])
    .add(graph.range(-reach, tiling.blockLength.add(reach)));
  const nearest = tiling.nearest(steps);
  const inside = nearest.apply("Equal", [steps], {}, "bool").cast("float32");
  const tileReads = graph
    .range(0, (TILE + taps - 1) * dilation, dilation)
    .reshape([-1, 1])
    .add(tiling.tileStarts());

  const source = input.rows.reshape([-1, channels]);
  // Evaluated anew on each run: keeping them for all layers costs 450 MB and saves no time.
  const evaluatedTaps = transform("filter")
    .after(source)
    .matMul(filter.weight.reshape([taps, -1]))
    .reshape([products, channels, channelsOut]);

  const sequences: Port[] = [
    [input.tiling.rowOf(nearest), [null]],
    [inside.reshape([tiling.blocks, -1, 1]), [null, 1]],
    [tiling.shares(), [1, null]],
  ];
  if (fused.residual) sequences.push([fused.residual.rows, [null, channelsOut]]);

  const [rows, sums, squareSums] = graph.scan([], sequences, ([reads, mask, shares, residual]) => {
    const activated = fused.activation(source.gather(reads)).mul(mask);
    const tiles = activated.gather(tileReads).reshape([TILE + taps - 1, -1]);
    const evaluated = transform("input").matMul(tiles).reshape([products, -1, channels]);
    const multiplied = evaluated.matMul(evaluatedTaps).reshape([products, -1]);
    const convolved = transform("output").matMul(multiplied).reshape([-1, channelsOut]);
    const result = residual ? convolved.add(residual) : convolved;
    return [
      [result, [null, channelsOut]],
      [shares.matMul(result), [1, channelsOut]],
      [shares.matMul(result.square()), [1, channelsOut]],
    ];
  });
  const total = (ofBlocks: Value): Value => ofBlocks.sum(0).reshape([1, -1]);
  const output = { rows, channels: channelsOut, tiling };

  rows.derivedBy(() => {
    const steps: Derivation = [
      [
        fused.activation(source),
        (gradient) => backward({ ...output, rows: gradient }, filter, input),
      ],
    ];
    return fused.residual ? [...steps, [fused.residual.rows, (gradient) => gradient]] : steps;
  });
  return withMoments(output, { mean: total(sums), meanSquare: total(squareSums) });
}

/** The gradient of the activated input: the same convolution, with the filter turned round. */
function backward(gradient: Signal, filter: Filter, { tiling, channels }: Signal): Value {
  const reversed = gradient.rows.graph.range(filter.taps - 1, -1, -1);
  const weight = filter.weight.gather(reversed).transpose(0, 2, 1);
  const spread = convolution(
    gradient,
    { ...filter, weight, channelsOut: channels },
    { activation: (rows) => rows },
  );
  const steps = tiling.stepOfRow().reshape([-1]);
  return readSteps(spread, steps).mul(steps.less(tiling.length).cast("float32").reshape([-1, 1]));
}
