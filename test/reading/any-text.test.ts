import * as fc from "fast-check";
import { expect, test } from "vitest";
import { createReader } from "@modules/speech-engine/reading";
import { fromTokens } from "@modules/speech-engine/reading/notation";
import { isUserError } from "@shared/errors";
import { readAsset } from "../../scripts/reading/files";
import { read } from "./reader";

const accents = fc.constantFrom("us" as const, "gb" as const);

/** Scraps that the rules look for, to be thrown together at random. */
const SCRAPS =
  `0 1 7 12 30 007 1997 2,450 .5 99999999999999 $ £ € ¢ % ° - – — / : . , ; ! ? ' " ( ) [ ] * _ # @ &
  + = < > ^ ~ | \\ ½ ² 2π 5µ é ß ə ˈ 🎉 kg m s in x am p.m. st th Dr. St. No. May Jan Mon I V II A a e.g. www. .com
  http:// USB read 's n't constructor __proto__`.split(/\s+/);
const scraps = fc
  .array(fc.constantFrom(...SCRAPS, " ", " ", " ", "\n"), { maxLength: 14 })
  .map((parts) => parts.join(""));

function expectOnlyTokens({ phonemes, pieces }: Awaited<ReturnType<typeof read>>) {
  expect(phonemes).toMatch(/^[;:,.!?—…()“” AIOQTWYᵊabdfhijklmnpstuvwzɑɐɒæɔðʤəɛɜɡɪŋθɹʃʧʊʌʒˈˌːᵻ]+$/);
  expect(pieces.map(fromTokens).join("").replaceAll(" ", "")).toBe(phonemes.replaceAll(" ", ""));
  for (const piece of pieces) {
    expect(piece.length).toBeLessThanOrEqual(400);
    expect(piece).not.toContain(0);
    expect(fromTokens(piece)).toMatch(/\p{L}/u);
  }
}

test("any string is read as the model's tokens, or refused with a message", async () => {
  const strings = fc.oneof(
    scraps,
    fc.string({ size: "medium" }),
    fc.string({ unit: "binary" }),
    fc.string({ unit: "grapheme" }),
  );
  await fc.assert(
    fc.asyncProperty(strings, accents, async (text, accent) => {
      const reading = await read(text, accent).catch((error) => {
        if (!isUserError(error)) throw error;
      });
      if (reading) expectOnlyTokens(reading);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test("no word is lost, whatever stands around it", async () => {
  const word = fc.stringMatching(/^zq[a-z]{3,8}$/);
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(scraps, word), { minLength: 1 }),
      accents,
      async (parts, accent) => {
        const reading = await read(parts.flat().join(" "), accent);
        expectOnlyTokens(reading);
        const inOrder = new RegExp(parts.map(([, letters]) => letters).join(".*"), "i");
        expect(reading.words.replaceAll(" ", "")).toMatch(inOrder);
      },
    ),
    { seed: 2, numRuns: 500 },
  );
});

// A pattern that backtracks without bound would run into the test's timeout.
test.each([...SCRAPS, "1-", "1,", "1.", "1 ", "a.", "a-", "A ", "aA", "a'", "$1"])(
  "a full page of %j ends",
  async (scrap) => {
    expectOnlyTokens(await read(`Go ${scrap.repeat(2000)}`.slice(0, 1999)));
  },
);

test("ten-digit numbers that pass the model's limit are all read, in several pieces", async () => {
  const reading = await read("7777777777 ".repeat(22));
  expect(reading.words).toBe(Array(220).fill("seven").join(" "));
  expect(reading.pieces.length).toBeGreaterThan(3);
  for (const piece of reading.pieces) expect(fromTokens(piece)).toMatch(/^sˈɛvən.*sˈɛvən$/);
  expectOnlyTokens(reading);
});

test("the reader itself refuses another script, and drops nothing", async () => {
  await expect(createReader(readAsset).read("Meet me in 東京.", "us")).rejects.toThrow("“東京”");
});

test("assets load when first needed, once, and again after a failure", async () => {
  const loaded: string[] = [];
  let isBroken = true;
  const reader = createReader(async (name) => {
    if (isBroken) throw new Error("No such file");
    loaded.push(name);
    return readAsset(name);
  });
  await expect(reader.read("Hello.", "us")).rejects.toThrow("No such file");
  isBroken = false;
  await Promise.all([reader.read("One.", "us"), reader.read("Two.", "us")]);
  expect(loaded).toEqual(["lexicon-us", "spelling-model", "heteronyms"]);
  await reader.read("Three.", "gb");
  expect(loaded.slice(3)).toEqual(["lexicon-gb"]);
});
