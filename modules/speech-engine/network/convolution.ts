import type { Derivation, Value } from "../graph/value";
import { convolveBlocks, type Fused, type FilterShape } from "./block-loop";
import { repeatEach } from "./layers";
import { readSteps, type MeasuredSignal, type Signal } from "./tiling";
import { toomCookMatrix } from "./toom-cook";

interface Filter extends FilterShape {
  /** [out, in * taps], as the publisher stores it. */
  weight: Value;
  /** Multiplies the taps of each input channel: [1, in]. */
  gains?: Value;
}

/**
 * `filter * activation(input) + residual`, padded with zeros to the same length, and its moments.
 * The generator spends four fifths of its time here, so this is where the arithmetic is bent:
 *
 * - Toom-Cook. Twelve outputs of an 11-tap filter take 23 products for each pair of channels, and
 *   not 132. Inputs and taps are evaluated as polynomials at a few points, multiplied there, and
 *   interpolated back. Each of the three steps is one matrix product, and the result is exact but
 *   for rounding.
 * - Blocks. A loop takes one block of time through activation, convolution, residual and moments
 *   while it is in the cache, so only the input and the result ever have the signal's full size.
 * - No reordering. The result stays in the order that the last product gives (see `Tiling`), and
 *   the next layer's gather undoes that for nothing.
 */
export function convolution(input: Signal, filter: Filter, fused: Fused): MeasuredSignal {
  const evaluateTaps = (matrix: "filter" | "reversedFilter", awaited: Value): Value => {
    // Anew on each run: keeping them for all layers costs 450 MB and saves no time.
    const weight = filter.weight.after(awaited);
    const taps = filter.gains ? weight.mul(repeatEach(filter.gains, filter.taps)) : weight;
    return toomCookMatrix(weight.graph, filter.taps, matrix)
      .apply("Gemm", [taps.reshape([-1, filter.taps])], { transB: 1 })
      .reshape([-1, filter.channelsOut, input.channels]);
  };

  const taps = evaluateTaps("filter", input.rows);
  const output = convolveBlocks(input, filter, fused, (x) =>
    x.apply("FusedMatMul", [taps], { transB: 1 }),
  );

  // The same convolution, with the filter turned round in time and from outputs to inputs.
  const backward = (gradient: Value): Value => {
    const reversed = evaluateTaps("reversedFilter", gradient);
    const spread = convolveBlocks(
      { ...output, rows: gradient },
      { ...filter, channelsOut: input.channels },
      { activation: (rows) => rows },
      (x) => x.matMul(reversed),
    );
    const steps = input.tiling.stepOfRow();
    const used = steps.less(input.tiling.length).cast("float32");
    return readSteps(spread, steps).mul(used.reshape([-1, 1]));
  };
  output.rows.derivedBy(() => {
    const steps: Derivation = [[fused.activation(input.rows), backward]];
    return fused.residual ? [...steps, [fused.residual.rows, (gradient) => gradient]] : steps;
  });
  return output;
}
