/** Time spent for each unit of audio made. Below 1 is faster than real time. */
export function realTimeFactor(synthMs: number, durationMs: number): number {
  return synthMs / durationMs;
}

/** "0.42×" */
export function formatRtf(rtf: number): string {
  return `${rtf.toFixed(2)}×`;
}
