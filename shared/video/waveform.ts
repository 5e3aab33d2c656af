import { LEVELS_PER_SECOND } from "./video";

/** Beside the middle one. */
const BARS_A_SIDE = 20;
export const BAR_COUNT = 2 * BARS_A_SIDE + 1;

/** This share of the levels lies under full height, so that one shout does not flatten the rest. */
const FULL_HEIGHT_SHARE = 0.97;
/** -40 dBFS. Quieter audio is not scaled up to look like speech. */
const LEAST_FULL_RMS = 0.01;
/** Under 1, it lifts consonants and soft syllables into view. */
const CURVE = 0.7;

/** From RMS to heights between 0 and 1. */
export function scaleLevels(rms: number[]): number[] {
  const sorted = [...rms].sort((a, b) => a - b);
  const full = Math.max(LEAST_FULL_RMS, sorted[Math.floor(sorted.length * FULL_HEIGHT_SHARE)] ?? 0);
  return rms.map((level) => Math.min(1, level / full) ** CURVE);
}

/** The most that each bar can reach: tapering to the ends, and uneven, so that bars stand apart. */
const REACH = Array.from({ length: BAR_COUNT }, (_, bar) => {
  const distance = Math.abs(bar - BARS_A_SIDE);
  const taper = Math.cos((Math.PI / 2) * (distance / (BARS_A_SIDE + 3)));
  return taper * (0.82 + 0.18 * Math.cos(distance * 2.2));
});

/** From 0 to 1. The middle bar is the sound of this moment, which then ripples outwards. */
export function barHeights(levels: number[], timeMs: number): number[] {
  const now = Math.round((timeMs * LEVELS_PER_SECOND) / 1000);
  return REACH.map((reach, bar) => reach * (levels[now - Math.abs(bar - BARS_A_SIDE)] ?? 0));
}

/** The moment between the two times at which the bars stand highest. */
export function liveliestMoment(levels: number[], fromMs: number, toMs: number): number {
  let best = { timeMs: toMs, total: 0 };
  for (let timeMs = fromMs; timeMs <= toMs; timeMs += 1000 / LEVELS_PER_SECOND) {
    const total = barHeights(levels, timeMs).reduce((sum, height) => sum + height);
    if (total > best.total) best = { timeMs, total };
  }
  return best.timeMs;
}
