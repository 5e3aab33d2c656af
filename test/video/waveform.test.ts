import { expect, it } from "vitest";

import { LEVELS_PER_SECOND } from "@shared/video/video";
import { BAR_COUNT, barHeights, liveliestMoment, scaleLevels } from "@shared/video/waveform";

const second = (level: number) => Array<number>(LEVELS_PER_SECOND).fill(level);

it("rests until a sound is heard, and again after it", () => {
  const levels = scaleLevels([...second(0), ...second(0.1), ...second(0)]);
  expect(Math.max(...barHeights(levels, 960))).toBe(0);
  expect(barHeights(levels, 1000)[(BAR_COUNT - 1) / 2]).toBe(1);
  expect(Math.max(...barHeights(levels, 2500))).toBe(0);
  expect(Math.min(...barHeights(levels, liveliestMoment(levels, 0, 3000)))).toBeGreaterThan(0);
});

it("is not flattened by one shout, and does not make speech of a hiss", () => {
  expect(scaleLevels([0.9, ...second(0.05)])[1]).toBe(1);
  expect(Math.max(...scaleLevels(second(0.0001)))).toBeLessThan(0.05);
});
