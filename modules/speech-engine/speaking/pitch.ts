/** In hertz. The predictor passes through lower values on its way to and from no voice at all. */
const LOWEST_VOICE = 50;

/** In hertz: the pitches that have 15%, half and 85% of the steps below them. */
export interface PitchSummary {
  low: number;
  median: number;
  high: number;
}

/** Over the voiced steps. Null where there are none. */
export function summarisePitch(pitch: Float32Array): PitchSummary | null {
  const voiced = pitch.filter((hertz) => hertz > LOWEST_VOICE).sort();
  const above = (share: number): number => voiced[Math.floor(voiced.length * share)];
  if (voiced.length === 0) return null;
  return { low: above(0.15), median: above(0.5), high: above(0.85) };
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
