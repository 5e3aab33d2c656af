import { describe, expect, test } from "vitest";

import { AT_REST, moveNeedles, type PacedFrame } from "@shared/metering/ballistics";
import { paceFrames } from "@shared/metering/pacing";
import { BLANK_READOUT, createReadout } from "@shared/metering/readout";

import { babble, framesOf, join, silence, tone } from "./signals";

const frame = (rmsDb: number, peakDb = rmsDb) => ({ rmsDb, peakDb, periodicity: 0 });

/** The needles at `untilMs`, with two frames arriving every 100 ms and a display of `hertz`. */
function play(levelAt: (ms: number) => number, untilMs: number, hertz: number) {
  let paced: PacedFrame[] = [];
  let needles = AT_REST;
  let bufferAt = 0;
  for (let tick = 1; needles.at < untilMs; tick++) {
    const now = Math.min(untilMs, (tick * 1000) / hertz);
    for (; bufferAt <= now; bufferAt += 100) {
      paced = paceFrames(
        paced,
        [frame(levelAt(bufferAt)), frame(levelAt(bufferAt + 50))],
        bufferAt,
      );
    }
    needles = moveNeedles(needles, paced, now);
  }
  return needles;
}

describe.each([60, 120])("on a display of %i Hz", (hertz) => {
  const burst = (ms: number) => (ms < 500 ? -10 : -55);

  test("the bar rises within a frame, and falls smoothly", () => {
    expect(play(burst, 50, hertz).barDb).toBeGreaterThan(-12);
    expect(play(burst, 550, hertz).barDb).toBeGreaterThan(-25);
    expect(play(burst, 1400, hertz).barDb).toBeCloseTo(-55, 0);
  });

  test("the peak holds 1.5 s, and then falls 20 dB in 1.7 s", () => {
    expect(play(burst, 450 + 1500, hertz).peakDb).toBeCloseTo(-10, 1);
    expect(play(burst, 450 + 1500 + 850, hertz).peakDb).toBeCloseTo(-20, 0);
    expect(play(burst, 450 + 1500 + 1700, hertz).peakDb).toBeCloseTo(-30, 0);
  });
});

test("a buffer's frames show 50 ms apart, and an early buffer builds up no delay", () => {
  const first = paceFrames([], [frame(-10), frame(-20)], 1000);
  expect(moveNeedles(AT_REST, first, 1049).frame.rmsDb).toBe(-10);
  expect(moveNeedles(AT_REST, first, 1050).frame.rmsDb).toBe(-20);
  const second = paceFrames(first, [frame(-30), frame(-40)], 1010);
  expect(second.map(({ dueAt }) => dueAt)).toEqual([1000, 1010, 1010, 1060]);
});

test("a late drawing loses no peak", () => {
  const paced = paceFrames([], [frame(-20, -2), frame(-50), frame(-50)], 1000);
  expect(moveNeedles(AT_REST, paced, 1200).peakDb).toBe(-2);
});

test("the bar comes to rest when frames stop", () => {
  const paced = paceFrames([], [frame(-10)], 1000);
  expect(moveNeedles(moveNeedles(AT_REST, paced, 1100), paced, 2500).barDb).toBeCloseTo(-60, 1);
});

function readouts(samples: Float32Array) {
  const read = createReadout();
  let shown = BLANK_READOUT;
  return framesOf(samples).map((next) => (shown = read(shown, next)));
}

test("the number is true, changes twice a second at most, and is blank below the scale", () => {
  expect(readouts(tone(1, -20)).at(-1)!.levelDb).toBe(-20);
  expect(readouts(silence(1)).at(-1)!.levelDb).toBeNull();
  const levels = readouts(babble(10, -25)).map(({ levelDb }) => levelDb);
  expect(levels.filter((db, at) => at > 0 && db !== levels[at - 1]).length).toBeLessThanOrEqual(20);
});

test("the clip lamp stays lit after one sample", () => {
  const shown = readouts(join(tone(1, -20), tone(5, -20).fill(1, 0, 1)));
  expect(shown.map(({ clipped }) => clipped)).toEqual(shown.map((_, at) => at >= 20));
});
