import { spawnSync } from "node:child_process";

import * as fc from "fast-check";
import { describe, expect, test } from "vitest";

import { bandOf } from "@shared/metering/bands";
import { createFramer, meanLevelDb, SILENCE_DB } from "@shared/metering/frames";
import { stripColumns } from "@shared/metering/strip";

import { babble, framesOf, join, noise, silence, tone } from "./signals";

function soxStats(samples: Float32Array, rate: number) {
  const input = Buffer.from(samples.buffer, samples.byteOffset, samples.byteLength);
  const format = ["-t", "f32", "-r", `${rate}`, "-c", "1"];
  const { stderr } = spawnSync("sox", [...format, "-", "-n", "stats"], { input, encoding: "utf8" });
  const figure = (name: string) => Number(stderr.match(new RegExp(`${name} +(\\S+)`))![1]);
  // SoX counts a frame's mean in its RMS.
  const power = 10 ** (figure("RMS lev dB") / 10) - figure("DC offset") ** 2;
  return { rmsDb: 10 * Math.log10(power), peakDb: figure("Pk lev dB") };
}

describe.each([16_000, 44_100, 48_000])("at %i Hz", (rate) => {
  const sound = join(babble(0.6, -20, rate), noise(0.2, -45, { rate }), tone(0.2, -4, { rate }));

  test("every frame is within 0.1 dB of sox stats", () => {
    const frames = framesOf(sound, rate);
    expect(frames).toHaveLength(20);
    frames.forEach((frame, at) => {
      const sox = soxStats(sound.subarray((at * rate) / 20, ((at + 1) * rate) / 20), rate);
      expect(Math.abs(frame.rmsDb - sox.rmsDb)).toBeLessThan(0.1);
      expect(Math.abs(frame.peakDb - sox.peakDb)).toBeLessThan(0.1);
    });
  });

  test("the frames are the same however the buffers are cut", () => {
    const cuts = fc.array(fc.nat(sound.length), { maxLength: 60 });
    const property = fc.property(cuts, (inner) => {
      const edges = [0, ...inner.sort((a, b) => a - b), sound.length];
      const framer = createFramer(rate);
      const frames = edges.slice(1).flatMap((to, i) => framer.push(sound.subarray(edges[i], to)));
      expect(frames).toEqual(framesOf(sound, rate));
    });
    fc.assert(property, { seed: 4, numRuns: 25 });
  });
});

test("time does not drift where a frame is no whole number of samples", () => {
  expect(framesOf(new Float32Array(30 * 11_025), 11_025)).toHaveLength(600);
  expect(framesOf(new Float32Array(30 * 11_025 - 1), 11_025)).toHaveLength(599);
});

test("a full-scale sine reads -3.0, with its peak at 0", () => {
  const [frame] = framesOf(tone(0.05, 20 * Math.log10(Math.SQRT1_2), { hertz: 1000 }));
  expect(frame.rmsDb).toBeCloseTo(-3.01, 2);
  expect(frame.peakDb).toBeCloseTo(0, 2);
});

test("RMS ignores a DC offset", () => {
  const [frame] = framesOf(tone(0.05, -50).map((x) => x + 0.3));
  expect(frame.rmsDb).toBeCloseTo(-50, 2);
});

test("silence is the floor, never NaN", () => {
  expect(framesOf(silence(0.05))).toEqual([
    { rmsDb: SILENCE_DB, peakDb: SILENCE_DB, periodicity: 0 },
  ]);
  expect(framesOf(silence(0.05).fill(0.3))[0].rmsDb).toBe(SILENCE_DB);
  expect(framesOf(silence(0.05).fill(NaN))[0].rmsDb).toBe(SILENCE_DB);
  expect(meanLevelDb([])).toBe(SILENCE_DB);
});

test.each([
  [-40.01, -30, "quiet"],
  [-40, -30, "good"],
  [-6, -1, "good"],
  [-5.99, -2, "loud"],
  [-1, -1, "loud"],
  [-0.99, -0.99, "clipping"],
  [-20, -0.99, "clipping"],
])("RMS %f with a peak of %f is %s", (rmsDb, peakDb, band) => {
  expect(bandOf({ rmsDb, peakDb })).toBe(band);
});

test("the strip shows each band where it was, and hides no clipped sample", () => {
  const click = tone(0.3, -20).fill(1, 500, 501);
  const take = join(tone(0.3, -50), tone(0.3, -30), click, tone(0.1, -5));
  const columns = stripColumns(framesOf(take));
  expect(columns.map(({ band }) => band)).toEqual(["quiet", "good", "clipping", "loud"]);
  expect(columns[1].height).toBeCloseTo(0.5, 2);
});
