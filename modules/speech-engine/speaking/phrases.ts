import type { RunProgram } from "../graph/program";
import { FRAME_SAMPLES } from "../network/source-module";
import { sum } from "../vectors";
import { DECODE, type DecoderFeed } from "./programs";

/** In frames of 25 ms. The decoder needs 20 MB for each second, and a run cannot be cancelled. */
const LONGEST = 280;

/** The decoder normalises over all that it is given, and a shorter phrase would sound apart. */
const SHORTEST = 100;

/**
 * Some voices pause in the sound of a room, and never in silence. Such a pause has an energy below
 * this, for longer than a consonant's closure: `QUIET_REACH` frames on both sides of its middle.
 */
const QUIET_BELOW = 2;
const QUIET_REACH = 4;

/** The decoder dies away toward its ends, so it is given this many frames past a cut that is heard. */
const CONTEXT = 3;

interface Phrase {
  feed: DecoderFeed;
  /** The utterance's frames that the phrase is heard in, and the one that `feed` starts with. */
  first: number;
  last: number;
  start: number;
}

/**
 * The first and last frame of each phrase. A long utterance is cut in pauses, and the phrases on
 * both sides share the frame there. `heard` is that of `Thinning`, and `energy` has two values a frame.
 */
export function findPhrases(heard: Float32Array, energy: Float32Array): [number, number][] {
  const isSilent = (frame: number): boolean => heard[frame] === 0;
  const isQuiet = (frame: number): boolean =>
    energy
      .subarray(2 * (frame - QUIET_REACH), 2 * (frame + QUIET_REACH + 1))
      .every((value) => value < QUIET_BELOW);

  function divide(first: number, last: number): [number, number][] {
    if (last - first < LONGEST) return [[first, last]];
    const shorterSide = (frame: number): number => Math.min(frame - first, last - frame);
    const places = [...heard.keys()]
      .filter((frame) => shorterSide(frame) >= SHORTEST)
      .sort((a, b) => shorterSide(b) - shorterSide(a));
    const silent = places.find(isSilent);
    if (silent !== undefined) return [...divide(first, silent), ...divide(silent, last)];

    // Only once, since each phrase needs some silence for its normalisation.
    const quiet = places.find(isQuiet);
    if (quiet === undefined) return [[first, last]];
    return [
      [first, quiet],
      [quiet, last],
    ];
  }
  return divide(0, heard.length - 1);
}

/** The phrases of a planned utterance, with what the decoder is given for each. */
export function cutIntoPhrases(whole: DecoderFeed, heard: Float32Array): Phrase[] {
  const silenceShare = (start: number, end: number): number =>
    sum(whole.weights.subarray(start, end)) / sum(heard.subarray(start, end)) - 1;
  const overall = silenceShare(0, heard.length);
  return findPhrases(heard, whole.energy).map(([first, last]) => {
    const start = Math.max(0, first - CONTEXT * heard[first]);
    const end = last + 1 + CONTEXT * heard[last];
    // Silence counts for as much in each phrase's normalisation as it would in the whole.
    const stretch = overall / silenceShare(start, end);
    const feed = {
      ...whole,
      alignment: whole.alignment.slice(start, end),
      weights: whole.weights
        .slice(start, end)
        .map((weight, i) => (heard[start + i] ? weight : weight * stretch)),
      pitch: whole.pitch.slice(2 * start, 2 * end),
      energy: whole.energy.slice(2 * start, 2 * end),
      breath: whole.breath.slice(2 * start, 2 * end),
    };
    return { feed, first, last, start };
  });
}

/** An utterance's samples from those of its phrases. Each fades into the next in the frame they share. */
export function joinPhrases(phrases: Phrase[], decoded: Float32Array[]): Float32Array {
  const whole = new Float32Array((phrases[phrases.length - 1].last + 1) * FRAME_SAMPLES);
  for (const [i, { first, last, start }] of phrases.entries()) {
    const at = first * FRAME_SAMPLES;
    const earlier = whole.slice(at, i === 0 ? at : at + FRAME_SAMPLES);
    whole.set(
      decoded[i].subarray((first - start) * FRAME_SAMPLES, (last + 1 - start) * FRAME_SAMPLES),
      at,
    );
    earlier.forEach((sample, j) => {
      whole[at + j] = sample + ((whole[at + j] - sample) * j) / FRAME_SAMPLES;
    });
  }
  return whole;
}

/** The samples of a planned utterance, decoded a phrase at a time. */
export async function decodePhrases(
  run: RunProgram,
  feed: DecoderFeed,
  heard: Float32Array,
): Promise<Float32Array> {
  const phrases = cutIntoPhrases(feed, heard);
  const decoded = [];
  for (const phrase of phrases) decoded.push((await run(DECODE, phrase.feed)).samples);
  return joinPhrases(phrases, decoded);
}
