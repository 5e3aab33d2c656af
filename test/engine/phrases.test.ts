import * as fc from "fast-check";
import { afterAll, expect, test } from "vitest";

import { decodePhrases, findPhrases } from "@modules/speech-engine/speaking/phrases";

import { rmsDb, watchedEngine } from "./support";

/** Stretches of speech, each after a frame that stands in for silence. */
const heardOf = (lengths) =>
  Float32Array.from([...lengths.flatMap((length) => [0, ...Array(length).fill(1)]), 0]);
const utterances = fc.array(fc.integer({ min: 1, max: 320 }), { minLength: 1, maxLength: 7 });

test("phrases cover the utterance, meet only in pauses, and are never scraps", () => {
  const property = fc.property(utterances.map(heardOf), (heard) => {
    const phrases = findPhrases(heard);
    const cuts = phrases.slice(1).map(([first]) => first);
    expect(phrases.flat()).toEqual([0, ...cuts.flatMap((cut) => [cut, cut]), heard.length - 1]);
    expect(cuts.filter((cut) => heard[cut] !== 0)).toEqual([]);
    if (cuts.length > 0) expect(phrases.filter(([first, last]) => last - first < 100)).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
  expect(findPhrases(heardOf([120, 120]))).toHaveLength(1);
  expect(findPhrases(heardOf([200, 200, 200]))).toHaveLength(3);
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

  const feed = { weights, pitch, energy: pitch, breath: pitch, alignment: heard };
  const samples = await decodePhrases(run, feed, heard);

  expect(samples.filter((_, i) => i % 300 === 0)).toEqual(pitch);
  expect(shares).toHaveLength(2);
  for (const share of shares) expect(share).toBeCloseTo(total(weights) / total(heard), 4);
});

const { engine, seen, say } = watchedEngine();
afterAll(() => engine.release());

test("the phrases of a long chunk are equally loud", async () => {
  const sentence = "The ferry leaves the harbour at seven and is back before the market opens. ";
  const { samples } = await say(sentence.repeat(2));
  const half = samples.length >> 1;

  expect(seen.runs).toEqual(["plan", "decode", "decode", "level"]);
  expect(Math.abs(rmsDb(samples.subarray(0, half)) - rmsDb(samples.subarray(half)))).toBeLessThan(
    1.5,
  );
});
