import * as fc from "fast-check";
import { expect, test, vi } from "vitest";

import { generateInLanes } from "@modules/speech-engine/speaking/side-by-side";
import { planChunks } from "@shared/text/chunking";

import { sameBytes, testHost, watchedEngine } from "./support";

const LONG_TEXT = `When the orchard changed hands, nobody expected the new owner to keep the old trees. They bore small, sour apples, and half of them leaned so badly that a ladder could not stand beneath them. She walked the rows for a week with a notebook. Then she ordered posts, wire and two hundred grafting knives, and invited the whole valley to learn. By spring every trunk carried three kinds of fruit.

The first harvest was modest, but the second filled the barn to the rafters. A cider press was borrowed from a cousin in the north, and never returned. Visitors began to stop on their way to the coast. Some of them stayed for the picking, and one of them stayed for good.

Frost took the third year's blossom in a single night. She spent that summer mending walls, and wrote to every grower she knew for cuttings that flower late. Most of them answered. The trees by the gate now bloom a fortnight after the rest, and people drive out to see them. Nobody has asked for the press back, though the cousin visits every autumn and looks at it for a long while.`;

const until = (condition) => vi.waitUntil(condition, { interval: 1, timeout: 100_000 });

test("a long text takes two lanes, and sounds as without them, though it is suspended", async () => {
  const plain = watchedEngine(undefined, { ...testHost(), hasLanes: false });
  const wanted = await plain.say(LONG_TEXT);
  await plain.engine.release();

  const { engine, seen, say } = watchedEngine();
  const progress = [];
  const job = say(LONG_TEXT, { onProgress: (done) => progress.push(done) });
  await until(() => seen.running === 2);
  expect(seen.open).toBe(2);

  await engine.suspend();
  const runs = seen.runs.length;
  await new Promise((resolve) => setTimeout(resolve, 100));
  expect([seen.open, seen.runs.length]).toEqual([0, runs]);
  engine.resume();
  await until(() => seen.running === 2);

  const { samples, timings } = await job;
  await engine.release();
  expect(sameBytes(samples, wanted.samples)).toBe(true);
  expect(timings).toEqual(wanted.timings);
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
  expect([...new Set(progress)]).toEqual([...Array(planChunks(LONG_TEXT).length + 1).keys()]);
}, 240_000);

test.each([
  ["decode-front", 1],
  ["decode-back-1", 2],
])("a cancel during %s starts no other run, and leaves nothing loaded", async (program, atOnce) => {
  const { engine, seen, say } = watchedEngine();
  const job = say(LONG_TEXT);
  await until(() => seen.runs.includes(program) && seen.running === atOnce);
  engine.cancel();
  const runs = seen.runs.length;

  await expect(job).rejects.toThrow("cancelled");
  expect([seen.open, seen.running, seen.runs.length]).toEqual([0, 0, runs]);
});

const feedsOf = (lengths) =>
  lengths.map((length, i) => ({ weights: new Float32Array(length), front: Float32Array.of(i) }));

test("each phrase is decoded once and keeps its place, whichever lane is faster", async () => {
  const lengths = fc.array(fc.integer({ min: 1, max: 400 }), { minLength: 1, maxLength: 12 });
  const property = fc.asyncProperty(fc.scheduler(), lengths.map(feedsOf), async (clock, feeds) => {
    const run = clock.scheduleFunction(async (_, { front }) => ({ samples: front }));
    const shares = [];
    const decoded = await clock.waitFor(generateInLanes(run, feeds, (share) => shares.push(share)));

    expect(decoded).toEqual(feeds.map(({ front }) => front));
    expect(shares.reduce((sum, share) => sum + share)).toBeCloseTo(1);
  });
  await fc.assert(property, { seed: 1, numRuns: 50 });
});

test("when one lane fails, the other takes no more phrases", async () => {
  const slowRun = new Promise((resolve) => setTimeout(resolve, 10, { samples: [] }));
  const run = vi.fn((_program, _feed, lane) =>
    lane === 0 ? slowRun : Promise.reject(new Error("No memory")),
  );

  await expect(generateInLanes(run, feedsOf([1, 2, 3, 4]), () => {})).rejects.toThrow("No memory");
  await slowRun;
  await new Promise((resolve) => setTimeout(resolve));
  expect(run).toHaveBeenCalledTimes(2);
});
