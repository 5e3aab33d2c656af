import type { Value } from "../graph/value";
import { sharesOf, type Moments } from "./adain";
import { TILE } from "./toom-cook";

/** The steps of a signal in the generator. */
interface Timeline {
  /** Each step's weight in the moments, as in `sharesOf`: [time]. */
  weights: Value;
  /** The most steps in a block, so that a block's work stays in the processor's cache. */
  blockLimit: number;
}

/**
 * The order in which `convolution` leaves its results. Time is cut into equal blocks, the last of
 * which runs past the end, and each block into tiles: TILE steps that lie `dilation` apart. A block
 * holds the first step of every tile, then the second of every tile, and so on.
 */
export class Tiling {
  readonly length: Value;
  readonly blocks: Value;
  readonly blockLength: Value;
  /** A group is `dilation` tiles that interleave, and so cover an unbroken run of steps. */
  private readonly groups: Value;
  private readonly rows: Value;

  constructor(
    readonly timeline: Timeline,
    readonly dilation: number,
  ) {
    this.length = timeline.weights.size(0);
    this.blocks = this.length.add(timeline.blockLimit - 1).div(timeline.blockLimit);
    const span = this.blocks.mul(TILE * dilation);
    this.groups = this.length.add(span).sub(1).div(span);
    this.blockLength = this.groups.mul(TILE * dilation);
    this.rows = this.length.graph.range(0, this.blocks.mul(this.blockLength));
  }

  /** The step that each row holds: [rows]. Spare rows lie past the end. */
  stepOfRow(): Value {
    return this.swap([this.blocks, this.groups, TILE, this.dilation]);
  }

  /** The row that holds each of `steps`, counted through all blocks. */
  rowOf(steps: Value): Value {
    return this.swap([this.blocks, TILE, this.groups, this.dilation]).gather(steps);
  }

  /** The step nearest to each of `steps` that the signal has. */
  nearest(steps: Value): Value {
    return steps.clip(0, this.length.sub(1));
  }

  /** Each row's share in the moments, which is 0 for a spare row: [rows]. */
  shares(): Value {
    return sharesOf(this.timeline.weights)
      .pad(0, 0, this.rows.size(0).sub(this.length))
      .gather(this.stepOfRow());
  }

  private swap(shape: (Value | number)[]): Value {
    return this.rows.reshape(shape).transpose(0, 2, 1, 3).reshape([-1]);
  }
}

export interface Signal {
  /** [rows, channels], in the order of `tiling`. */
  rows: Value;
  channels: number;
  tiling: Tiling;
}

export interface MeasuredSignal extends Signal {
  moments: Moments;
}

/** The signal at `steps`, in their order and shape. Past either end it repeats that end. */
export function readSteps({ rows, tiling }: Signal, steps: Value): Value {
  return rows.gather(tiling.rowOf(tiling.nearest(steps)));
}

/** As [time, channels]. */
export function inTimeOrder(signal: Signal): Value {
  return readSteps(signal, signal.rows.graph.range(0, signal.tiling.length));
}

export function measure(signal: Signal): MeasuredSignal {
  const shares = signal.tiling.shares().reshape([1, -1]);
  const { rows } = signal;
  return withMoments(signal, {
    mean: shares.matMul(rows),
    meanSquare: shares.matMul(rows.square()),
  });
}

/** Joins a signal to its moments, however they were summed, and gives them their backward pass. */
export function withMoments(signal: Signal, moments: Moments): MeasuredSignal {
  const { rows, tiling } = signal;
  const spread = (gradient: Value): Value => tiling.shares().reshape([-1, 1]).mul(gradient);
  moments.mean.derivedBy(() => [[rows, spread]]);
  moments.meanSquare.derivedBy(() => [[rows, (gradient) => spread(gradient.mul(2)).mul(rows)]]);
  return { ...signal, moments };
}
