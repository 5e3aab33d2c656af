import { afterAll, describe, expect, test, vi } from "vitest";

import { SAMPLE_RATE } from "@shared/speech/synth";
import { BUILTIN_VOICES } from "@shared/voices/builtin-voices";

import { rmsDb, sameBytes, watchedEngine } from "./support";

const TWO_CHUNKS = "The kettle is on.\n\nCome down when you can.";
const { engine, seen, say } = watchedEngine();
afterAll(() => engine.release());

const at = (ms) => Math.round((ms * SAMPLE_RATE) / 1000);
const peak = (samples) => samples.reduce((most, x) => Math.max(most, Math.abs(x)), 0);

/** The level of each 20 ms, in dBFS. */
function levels(samples) {
  return Array.from({ length: samples.length / at(20) }, (_, i) =>
    rmsDb(samples.subarray(at(20 * i), at(20 * i + 20))),
  );
}

function speechLevel(samples) {
  const loud = levels(samples).filter((level) => level > -35);
  return 10 * Math.log10(loud.reduce((sum, level) => sum + 10 ** (level / 10), 0) / loud.length);
}

describe("seeds", () => {
  test("a text repeats after another text, a cancelled job and a restart", async () => {
    const first = await say("The kettle is on.");
    await say("Something else.");
    const cancelled = say(TWO_CHUNKS, { onProgress: (done) => done === 1 && engine.cancel() });
    await expect(cancelled).rejects.toThrow("cancelled");

    const restarted = watchedEngine();
    const again = await restarted.say("The kettle is on.");
    await restarted.engine.release();
    expect(sameBytes(first.samples, again.samples)).toBe(true);
    expect(sameBytes(first.samples, (await say("The kettle is on.")).samples)).toBe(true);
  });

  test("0, 1 and 4294967295 each repeat, and differ in timing", async () => {
    const text = "We could leave on Friday, if the weather holds.";
    const contours = [];
    for (const seed of [0, 1, 4294967295]) {
      const { samples } = await say(text, { seed });
      expect(sameBytes(samples, (await say(text, { seed })).samples)).toBe(true);
      contours.push(levels(samples).map((level) => Math.max(level, -50)));
    }
    // Other noise alone moves the level contour by a few tenths of a decibel.
    for (const [i, contour] of contours.entries()) {
      const other = contours[(i + 1) % 3];
      const apart = contour.map((level, t) => Math.abs(level - (other[t] ?? -50)));
      expect(apart.reduce((sum, x) => sum + x) / apart.length).toBeGreaterThan(1);
    }
  });

  test.each([
    ["Go.", 200, 800],
    ["Hello world", 550, 1400],
  ])("%s lasts as long as its words over 20 seeds", async (text, shortestMs, longestMs) => {
    for (let seed = 0; seed < 20; seed++) {
      const sounding = levels((await say(text, { seed })).samples).map((level) => level > -45);
      const ms = 20 * (sounding.lastIndexOf(true) - sounding.indexOf(true));
      expect(ms).toBeGreaterThan(shortestMs);
      expect(ms).toBeLessThan(longestMs);
      expect(sounding.slice(-10)).not.toContain(true);
    }
  });
});

describe("sound", () => {
  test.each(["peach", "On Monday we sail.", '"Get down!"'])(
    "%s starts from quiet and dies away, so no sound is cut",
    async (text) => {
      const { samples, timings } = await say(text);
      const [start, end] = [at(timings[0].startMs), at(timings[0].endMs)];
      expect(rmsDb(samples.subarray(start, start + at(25)))).toBeLessThan(-50);
      expect(rmsDb(samples.subarray(end - at(25), end))).toBeLessThan(-50);
      expect(peak(samples.subarray(end))).toBe(0);
    },
  );

  test("chunks join without a click, with a pause, at one loudness", async () => {
    const progress = [];
    const { samples, timings } = await say(TWO_CHUNKS, { onProgress: (...p) => progress.push(p) });
    const [first, second] = timings.map((t) => samples.subarray(at(t.startMs), at(t.endMs)));

    expect(progress.map(([done, total]) => done / total)).toEqual([0, 0.5, 1]);
    expect(peak(first.subarray(-5))).toBeLessThan(1e-3);
    expect(peak(second.subarray(0, 5))).toBeLessThan(1e-3);
    expect(timings[1].startMs - timings[0].endMs).toBeGreaterThan(400);
    expect(Math.abs(speechLevel(first) - speechLevel(second))).toBeLessThan(1);
  });

  test.each(BUILTIN_VOICES)("$name is as loud as the others, and never clips", async ({ key }) => {
    const { samples } = await say("Stop! Put that back at once.", { key });
    expect(Math.abs(speechLevel(samples) + 20)).toBeLessThan(1);
    expect(peak(samples)).toBeLessThan(0.8);
  });

  test.each([
    ["NaN", (samples) => (samples[5000] = NaN)],
    ["silence", (samples) => samples.fill(0)],
    ["full scale", (samples) => samples.fill(1)],
  ])("a decoder that returns %s is an error", async (_, damage) => {
    const broken = watchedEngine((name, { samples }) => name === "decode" && damage(samples.data));
    await expect(broken.say("Hello.")).rejects.toThrow("no usable sound");
    await broken.engine.release();
  });
});

describe("life cycle", () => {
  test("nothing loads before the first job", () => {
    expect(watchedEngine().seen.open).toBe(0);
  });

  test("nothing more runs after a cancel", async () => {
    seen.runs.length = 0;
    const job = say(TWO_CHUNKS);
    await vi.waitUntil(() => seen.runs.length > 0, { interval: 1, timeout: 60_000 });
    engine.cancel();
    const runs = seen.runs.length;
    await expect(job).rejects.toThrow("cancelled");
    expect(seen.runs.length).toBe(runs);
  });

  test("a suspended job frees the model, and then goes on to the same bytes", async () => {
    const whole = await say(TWO_CHUNKS);
    let suspension;
    const job = say(TWO_CHUNKS, {
      onProgress: (done) => done === 1 && (suspension = engine.suspend()),
    });
    await vi.waitUntil(() => suspension !== undefined, { timeout: 60_000 });
    await suspension;
    const runs = seen.runs.length;
    await new Promise((resolve) => setTimeout(resolve, 200));
    expect([seen.open, seen.runs.length]).toEqual([0, runs]);

    engine.resume();
    expect(sameBytes((await job).samples, whole.samples)).toBe(true);
  });

  test("a suspended job can be cancelled", async () => {
    await engine.suspend();
    const job = say("Hello.");
    setTimeout(() => engine.cancel(), 20);
    await expect(job).rejects.toThrow("cancelled");
    expect(seen.open).toBe(0);
    engine.resume();
  });

  test("memory levels off over 30 generations", async () => {
    const words = "one small bird sang on the wall".split(" ");
    const rss = [];
    for (let i = 0; i < 30; i++) {
      await say(words.slice(0, 1 + ((i * 3) % words.length)).join(" "), { seed: i });
      rss.push(process.memoryUsage.rss() / 1e6);
    }
    expect(rss[29] - rss[9]).toBeLessThan(60);
  });
});
