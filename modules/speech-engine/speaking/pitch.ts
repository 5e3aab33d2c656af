/** In hertz. The predictor passes through lower values on its way to and from no voice at all. */
const LOWEST_VOICE = 50;

export interface PitchSummary {
  median: number;
  /** The logarithm of the ratio between the pitches that have 15% and 85% of the steps below them. */
  spread: number;
}

/** Over the voiced steps. Null where there are none. */
export function summarisePitch(pitch: Float32Array): PitchSummary | null {
  const voiced = pitch.filter((hertz) => hertz > LOWEST_VOICE).sort();
  const above = (share: number): number => voiced[Math.floor(voiced.length * share)];
  if (voiced.length === 0) return null;
  return { median: above(0.5), spread: Math.log(above(0.85) / above(0.15)) };
}

/**
 * The same melody around another median, so that no delivery makes a voice higher or lower, and
 * `range` times as wide.
 */
export function transposeTo(pitch: Float32Array, median: number, range: number): Float32Array {
  const own = summarisePitch(pitch)?.median ?? median;
  return pitch.map((hertz) => {
    // Far below the median lies the way to silence, which is no melody and must stay as it is.
    const widening = Math.max(hertz / own, 0.7) ** (range - 1);
    return hertz * (median / own) * widening;
  });
}
