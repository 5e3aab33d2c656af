import * as fc from "fast-check";
import { afterAll, expect, test } from "vitest";

import { decodePhrases, findPhrases, joinPhrases } from "@modules/speech-engine/speaking/phrases";

import { rmsDb, watchedEngine } from "./support";

/** Stretches of speech, each after a frame that stands in for silence. */
const heardOf = (lengths) =>
  Float32Array.from([...lengths.flatMap((length) => [0, ...Array(length).fill(1)]), 0]);
const utterances = fc.array(fc.integer({ min: 1, max: 320 }), { minLength: 1, maxLength: 7 });

/** The energy of speech, but for quiet stretches, each given as its first frame and its length. */
function energyOf(heard, quiet = []) {
  const energy = new Float32Array(2 * heard.length).fill(6);
  for (const [frame, length] of quiet) energy.fill(1, 2 * frame, 2 * (frame + length));
  return energy;
}
const quietStretches = fc.array(fc.tuple(fc.nat(1200), fc.integer({ min: 1, max: 20 })));

const phrasesOf = (lengths, quiet) =>
  findPhrases(heardOf(lengths), energyOf(heardOf(lengths), quiet));

test("phrases cover the utterance, meet only in pauses, hold silence and are never scraps", () => {
  const property = fc.property(utterances.map(heardOf), quietStretches, (heard, quiet) => {
    const energy = energyOf(heard, quiet);
    const phrases = findPhrases(heard, energy);
    const cuts = phrases.slice(1).map(([first]) => first);
    expect(phrases.flat()).toEqual([0, ...cuts.flatMap((cut) => [cut, cut]), heard.length - 1]);
    expect(cuts.filter((cut) => heard[cut] !== 0 && energy[2 * cut] !== 1)).toEqual([]);
    expect(phrases.filter(([first, last]) => heard[first] && heard[last])).toEqual([]);
    if (cuts.length > 0) expect(phrases.filter(([first, last]) => last - first < 100)).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
  expect(phrasesOf([120, 120])).toHaveLength(1);
  expect(phrasesOf([200, 200, 200])).toHaveLength(3);
});

test("without silence, a phrase ends in the middle of a quiet pause, and not at a consonant", () => {
  const closure = [250, 5];
  expect(phrasesOf([500], [closure])).toEqual([[0, 501]]);
  expect(phrasesOf([500], [closure, [150, 9]])).toEqual([
    [0, 154],
    [154, 501],
  ]);
});

test("each phrase holds the utterance's share of silence, and its samples go to their place", async () => {
  const heard = heardOf([300, 110, 150]);
  const weights = heard.map((is, frame) => is || 5 + frame / 10);
  const pitch = Float32Array.from({ length: 2 * heard.length }, (_, step) => step);
  const total = (values) => values.reduce((sum, x) => sum + x);
  const shares = [];
  const run = async (_, feed) => {
    shares.push(total(feed.weights) / feed.weights.filter((weight) => weight === 1).length);
    return { samples: Float32Array.from([...feed.pitch].flatMap((step) => Array(300).fill(step))) };
  };

  const energy = energyOf(heard, [[140, 12]]);
  const feed = { weights, pitch, energy, breath: pitch, alignment: heard };
  const samples = await decodePhrases(run, feed, heard);

  expect(samples.filter((_, i) => i % 300 === 0)).toEqual(pitch);
  expect(shares).toHaveLength(3);
  for (const share of shares) expect(share).toBeCloseTo(total(weights) / total(heard), 4);
});

test("one phrase fades into the next, with no step", () => {
  const phrases = [
    { first: 0, last: 2, start: 0 },
    { first: 2, last: 4, start: 1 },
  ];
  const decoded = [new Float32Array(4 * 600).fill(1), new Float32Array(4 * 600).fill(-1)];
  const samples = joinPhrases(phrases, decoded);

  expect([samples.length, samples[0], samples.at(-1)]).toEqual([5 * 600, 1, -1]);
  expect(Math.max(...samples.slice(1).map((x, i) => Math.abs(x - samples[i])))).toBeLessThan(0.01);
});

const { engine, seen, say } = watchedEngine();
afterAll(() => engine.release());

// The second voice never pauses in silence.
test.each(["af_heart", "af_kore"])(
  "the phrases of a long chunk are equally loud in %s",
  async (key) => {
    seen.runs.length = 0;
    const sentence = "The ferry leaves the harbour at seven and is back before the market opens. ";
    const { samples } = await say(sentence.repeat(2), { key });
    const half = samples.length >> 1;

    expect(seen.runs).toEqual(["plan", "decode", "decode", "level"]);
    expect(Math.abs(rmsDb(samples.subarray(0, half)) - rmsDb(samples.subarray(half)))).toBeLessThan(
      1.5,
    );
  },
);
