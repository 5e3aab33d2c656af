/**
 * Kokoro puts up to a second of silence around what it says, and silence costs as much to decode
 * as speech. The predicted energy tells where it is, so most of it is never decoded.
 */

/** A frame whose predicted energy is lower comes out over 40 dB below the speech. */
const SILENT_BELOW = -3;

/** Silent frames that stay beside speech, for sounds to start and die away in. */
const MARGIN = 3;

export interface Thinning {
  /** The frames to decode, in order. */
  frames: number[];
  /** How many frames each stands for. The decoder's normalisation needs the silence counted. */
  weights: Float32Array;
  /** 1 for a frame that is heard, 0 for one that only stands in for silence. */
  heard: Float32Array;
}

/** `energy` has two values for each frame. */
export function thinSilence(energy: Float32Array): Thinning {
  const count = energy.length / 2;
  const silent = (frame: number): boolean =>
    Math.max(energy[2 * frame], energy[2 * frame + 1]) < SILENT_BELOW;
  const kept: { frame: number; weight: number; heard: number }[] = [];

  for (let start = 0, end = 0; start < count; start = end) {
    while (end < count && silent(end) === silent(start)) end++;
    const from = start === 0 ? 0 : start + MARGIN;
    const to = end === count ? count : end - MARGIN;
    const atEdge = start === 0 || end === count;
    const skips = silent(start) && to - from >= (atEdge ? 1 : 3);
    for (let frame = start; frame < end; frame++) {
      if (!skips || frame < from || frame >= to) kept.push({ frame, weight: 1, heard: 1 });
      else if (frame === (from + to) >> 1) kept.push({ frame, weight: to - from, heard: 0 });
    }
  }
  return {
    frames: kept.map(({ frame }) => frame),
    weights: Float32Array.from(kept, ({ weight }) => weight),
    heard: Float32Array.from(kept, ({ heard }) => heard),
  };
}

/** The decoded frames with the pauses between them back at full length, and none at the ends. */
export function restorePauses(samples: Float32Array, { weights, heard }: Thinning): Float32Array {
  const frameSamples = samples.length / weights.length;
  const [first, last] = [heard.indexOf(1), heard.lastIndexOf(1)];
  const frames = weights.subarray(first, last + 1).reduce((sum, weight) => sum + weight);
  const restored = new Float32Array(frames * frameSamples);
  for (let i = first, at = 0; i <= last; at += weights[i++] * frameSamples) {
    restored.set(samples.subarray(i * frameSamples, (i + 1) * frameSamples), at);
  }
  return restored;
}
