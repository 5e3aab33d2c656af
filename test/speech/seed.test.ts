import * as fc from "fast-check";
import { expect, test } from "vitest";

import { formatRtf, realTimeFactor } from "@shared/speech/rtf";
import { MAX_SEED, parseSeed } from "@shared/speech/seed";

test.each(["", " ", "-1", "1.5", "1,5", "0,500", "4294967296", "1e3", "0x10", "4 2", "seed"])(
  "%j is no seed",
  (typed) => expect(parseSeed(typed)).toBe(null),
);

test.each([
  [" 42 ", 42],
  ["0", 0],
  ["007", 7],
  ["４２", 42],
  ["4,294,967,295", MAX_SEED],
])("%j is %i", (typed, seed) => expect(parseSeed(typed)).toBe(seed));

test("every seed is read back as it is shown", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_SEED }), (seed) => parseSeed(`${seed}`) === seed),
    { seed: 1 },
  );
});

test("the RTF is synthesis time over duration, to two places", () => {
  expect(formatRtf(realTimeFactor(837, 2000))).toBe("0.42×");
  expect(formatRtf(realTimeFactor(3000, 2000))).toBe("1.50×");
});
