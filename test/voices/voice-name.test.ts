import * as fc from "fast-check";
import { expect, test } from "vitest";

import { uniqueVoiceName, voiceNameProblem } from "@shared/voices/voice-name";

test.each(["", "  \n", "\u200b", "x".repeat(41)])("%j is refused", (name) => {
  expect(() => uniqueVoiceName(name, [])).toThrow(voiceNameProblem(name)!);
});

test.each([
  ["  Aunt \n May ", [], "Aunt May"],
  ["Zoe\u0308", ["Zoë"], "Zoë (2)"],
  ["🐦".repeat(40), [], "🐦".repeat(40)],
  ["🐦".repeat(40), ["🐦".repeat(40)], `${"🐦".repeat(36)} (2)`],
])("%j beside %j is saved as %j", (typed, taken, saved) => {
  expect(uniqueVoiceName(typed, taken)).toBe(saved);
});

test("a dozen copies of any name all differ and all fit", () => {
  const names = fc
    .string({ unit: "binary", maxLength: 40, size: "max" })
    .filter((name) => voiceNameProblem(name) === null);
  fc.assert(
    fc.property(names, (name) => {
      const taken: string[] = [];
      while (taken.length < 12) taken.push(uniqueVoiceName(name, taken));
      expect(new Set(taken).size).toBe(12);
      expect(taken.map(voiceNameProblem)).toEqual(Array(12).fill(null));
    }),
    { seed: 1 },
  );
});
