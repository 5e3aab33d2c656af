import type { RunProgram } from "../graph/program";
import { STEP_SAMPLES } from "../network/source-module";
import { sum } from "../vectors";
import { DECODE, type DecoderFeed } from "./programs";

/** In frames of 25 ms. The decoder needs 20 MB for each second, and a run cannot be cancelled. */
const LONGEST = 280;

/** The decoder normalises over all that it is given, and a shorter phrase would sound apart. */
const SHORTEST = 100;

/**
 * The first and last frame of each phrase. A long utterance is cut at pauses, where `heard` (of
 * `Thinning`) is 0, and the phrases on both sides share that silent frame.
 */
export function findPhrases(
  heard: Float32Array,
  first = 0,
  last = heard.length - 1,
): [number, number][] {
  const shorterSide = (frame: number): number => Math.min(frame - first, last - frame);
  const [cut] = [...heard.keys()]
    .filter((frame) => heard[frame] === 0 && shorterSide(frame) >= SHORTEST)
    .sort((a, b) => shorterSide(b) - shorterSide(a));
  if (last - first < LONGEST || cut === undefined) return [[first, last]];
  return [...findPhrases(heard, first, cut), ...findPhrases(heard, cut, last)];
}

/** The samples of a planned utterance, decoded a phrase at a time. */
export async function decodePhrases(
  run: RunProgram,
  feed: DecoderFeed,
  heard: Float32Array,
): Promise<Float32Array> {
  const silenceShare = (start: number, end: number): number =>
    sum(feed.weights.subarray(start, end)) / sum(heard.subarray(start, end)) - 1;
  const overall = silenceShare(0, heard.length);
  const whole = new Float32Array(feed.pitch.length * STEP_SAMPLES);
  for (const [first, last] of findPhrases(heard)) {
    const end = last + 1;
    // Silence counts for as much in each phrase's normalisation as it would in the whole.
    const stretch = overall / silenceShare(first, end);
    const { samples } = await run(DECODE, {
      ...feed,
      alignment: feed.alignment.slice(first, end),
      weights: feed.weights
        .slice(first, end)
        .map((weight, i) => (heard[first + i] ? weight : weight * stretch)),
      pitch: feed.pitch.slice(2 * first, 2 * end),
      energy: feed.energy.slice(2 * first, 2 * end),
      breath: feed.breath.slice(2 * first, 2 * end),
    });
    whole.set(samples, 2 * first * STEP_SAMPLES);
  }
  return whole;
}
