import { yieldThread } from "../waiting";

const PEAK_COUNT = 400;

/** Hermes gets through about this many samples in 20 ms. */
const SAMPLES_BETWEEN_YIELDS = 100_000;

function loudest(samples: Float32Array, start: number, end: number): number {
  let peak = 0;
  for (let index = start; index < end; index++) {
    const sample = samples[index];
    if (sample > peak) peak = sample;
    else if (-sample > peak) peak = -sample;
  }
  return peak;
}

/** The loudest sample of each of 400 equal stretches, to three decimals. */
export async function measurePeaks(samples: Float32Array): Promise<number[]> {
  const peaks: number[] = [];
  let yieldedAt = 0;
  for (let stretch = 0; stretch < PEAK_COUNT; stretch++) {
    const start = Math.floor((stretch * samples.length) / PEAK_COUNT);
    const end = Math.floor(((stretch + 1) * samples.length) / PEAK_COUNT);
    peaks.push(Math.round(loudest(samples, start, end) * 1000) / 1000);
    if (end - yieldedAt >= SAMPLES_BETWEEN_YIELDS) {
      yieldedAt = end;
      await yieldThread();
    }
  }
  return peaks;
}
