import * as fc from "fast-check";
import { expect, it } from "vitest";

import { pageAt, paginate } from "@shared/video/caption-pages";

const box = { width: 30, maxLines: 2, measure: (text: string) => [...text].length };
const linesOf = (text: string) =>
  paginate([{ text, startMs: 0, endMs: 1000 }], box).map(({ lines }) => lines);

it("turns the page where a clause ends, and evens out the lines", () => {
  expect(
    linesOf("The wren sang from the hedge all morning, and then it flew over the wall."),
  ).toEqual([
    ["The wren sang from the", "hedge all morning,"],
    ["and then it flew", "over the wall."],
  ]);
});

it("starts each chunk's first page with the chunk, and holds a page through a pause", () => {
  const pages = paginate(
    [
      { text: "One.", startMs: 40, endMs: 500 },
      { text: "Two.", startMs: 900, endMs: 1400 },
    ],
    box,
  );
  const shown = [0, 899, 900, 5000].map((timeMs) => pageAt(pages, timeMs)!.lines[0]);
  expect(shown).toEqual(["One.", "One.", "Two.", "Two."]);
});

it("shows every character once, inside the box and inside its chunk's time", () => {
  const word = fc.string({ unit: fc.constantFrom(..."abc7,.é🐦"), minLength: 1, maxLength: 70 });
  fc.assert(
    fc.property(fc.array(word, { maxLength: 80, size: "max" }), (words) => {
      const pages = paginate([{ text: words.join(" "), startMs: 100, endMs: 9000 }], box);
      const lines = pages.flatMap((page) => page.lines);
      expect(lines.join("").replaceAll(" ", "")).toBe(words.join(""));
      expect(lines.filter((line) => box.measure(line) > box.width)).toEqual([]);
      pages.forEach((page, index) => {
        expect(page.lines.length).toBeLessThanOrEqual(box.maxLines);
        expect(page.startMs).toBeGreaterThan(pages[index - 1]?.startMs ?? 99);
        expect(page.startMs).toBeLessThan(9000);
      });
    }),
    { seed: 7 },
  );
});
