/** In hertz. The predictor passes through lower values on its way to and from no voice at all. */
const LOWEST_VOICE = 50;

/** The median over the voiced steps, or null where there are none. */
export function medianPitch(pitch: Float32Array): number | null {
  const voiced = pitch.filter((hertz) => hertz > LOWEST_VOICE).sort();
  return voiced.length > 0 ? voiced[voiced.length >> 1] : null;
}

/** The same melody around another median, so that no delivery makes a voice higher or lower. */
export function transposeTo(pitch: Float32Array, median: number): Float32Array {
  const ratio = median / (medianPitch(pitch) ?? median);
  return pitch.map((hertz) => hertz * ratio);
}
