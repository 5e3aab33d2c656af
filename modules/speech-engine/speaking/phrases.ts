import type { RunProgram } from "../graph/program";
import { STEP_SAMPLES } from "../network/source-module";
import { concatenate, sum } from "../vectors";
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

/** What the decoder is given for each phrase of a planned utterance. */
export function cutIntoPhrases(feed: DecoderFeed, heard: Float32Array): DecoderFeed[] {
  const silenceShare = (start: number, end: number): number =>
    sum(feed.weights.subarray(start, end)) / sum(heard.subarray(start, end)) - 1;
  const overall = silenceShare(0, heard.length);
  return findPhrases(heard).map(([first, last]) => {
    const end = last + 1;
    // Silence counts for as much in each phrase's normalisation as it would in the whole.
    const stretch = overall / silenceShare(first, end);
    return {
      ...feed,
      alignment: feed.alignment.slice(first, end),
      weights: feed.weights
        .slice(first, end)
        .map((weight, i) => (heard[first + i] ? weight : weight * stretch)),
      pitch: feed.pitch.slice(2 * first, 2 * end),
      energy: feed.energy.slice(2 * first, 2 * end),
      breath: feed.breath.slice(2 * first, 2 * end),
    };
  });
}

/** The samples of an utterance from those of its phrases. A shared frame comes from the later. */
export function joinPhrases(phrases: Float32Array[]): Float32Array {
  return concatenate(
    phrases.map((samples, i) =>
      i < phrases.length - 1 ? samples.subarray(0, -2 * STEP_SAMPLES) : samples,
    ),
  );
}

/** The samples of a planned utterance, decoded a phrase at a time. */
export async function decodePhrases(
  run: RunProgram,
  feed: DecoderFeed,
  heard: Float32Array,
): Promise<Float32Array> {
  const decoded = [];
  for (const phrase of cutIntoPhrases(feed, heard)) {
    decoded.push((await run(DECODE, phrase)).samples);
  }
  return joinPhrases(decoded);
}
