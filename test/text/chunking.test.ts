import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import { UserError } from "@shared/errors";
import { planChunks } from "@shared/text/chunking";
import { countCharacters, MAX_TEXT_LENGTH } from "@shared/text/limits";

const texts = (text: string) => planChunks(text).map((chunk) => chunk.text);
const breaks = (text: string) => planChunks(text).map((chunk) => chunk.breakAfter);

describe("cleaning", () => {
  test.each([
    ["Sorry, I couldn’t.", "Sorry, I couldn't."],
    ["“Wait…” she said -- twice.", '"Wait..." she said—twice.'],
    ["Lunch is ready 🎉\nCome down.", "Lunch is ready. Come down."],
    ["Lunch is ready 🎉\r\nCome down.", "Lunch is ready. Come down."],
    ["Well done 👍🏽! We 👨‍👩‍👧 left 🇬🇧 :)", "Well done! We left"],
    ["a\u00a0nai\u0308ve\u200b cafe\u0301", "a naïve café"],
    ["𝐁𝐨𝐥𝐝 ｗｉｄｅ ﬁsh", "Bold wide fish"],
    [
      "**Bold**, _slanted_, `code` and [a link](https://example.org).",
      "Bold, slanted, code and a link.",
    ],
    ["Buy:\n- eggs\n* milk\n• tea\n- [x] jam", "Buy: eggs. milk. tea. jam"],
    ["> Quoted words.", "Quoted words."],
    ["| Name | Age |\n| --- | --- |\n| Ann | 7 |", "Name, Age. Ann, 7"],
    [
      "It was a cold\nnight in the\nCity of Lon-\ndon.",
      "It was a cold night in the City of London.",
    ],
    [
      "We walked for most of the afternoon before meeting\nAnn at the mill.",
      "We walked for most of the afternoon before meeting Ann at the mill.",
    ],
    ["-7 and snake_case_name and 2 * 3 * 4", "-7 and snake_case_name and 2 * 3 * 4"],
  ])("%j becomes %j", (pasted, clean) => {
    expect(texts(pasted)).toEqual([clean]);
  });

  test("blank lines and headings make paragraphs", () => {
    expect(planChunks("# Title\nOne. Two.\n \n\n---\nThree")).toEqual([
      { text: "Title", breakAfter: "paragraph" },
      { text: "One. Two.", breakAfter: "paragraph" },
      { text: "Three", breakAfter: "paragraph" },
    ]);
  });
});

describe("cutting", () => {
  test("short sentences are packed together and cut only between sentences", () => {
    const sentence = "The crate weighs 12.5 kg and Prof. Oak has it.";
    const repeated = (count: number) => Array(count).fill(sentence).join(" ");
    expect(texts(repeated(7))).toEqual([repeated(5), repeated(2)]);
    expect(breaks(repeated(7))).toEqual(["sentence", "paragraph"]);
  });

  test("a long sentence is cut at a clause", () => {
    const text = `${"we walked to the mill and back again, ".repeat(9)}and slept.`;
    expect(breaks(text)).toEqual(["clause", "paragraph"]);
    expect(texts(text)[0]).toMatch(/again,$/);
  });

  test("text with no punctuation is cut between words", () => {
    const text = Array(10).fill("we walked to the mill and back again").join(" ");
    expect(breaks(text)).toEqual(["word", "paragraph"]);
    expect(texts(text).join(" ")).toBe(text);
  });

  test("an amount stays with its unit", () => {
    for (const chunk of texts("sand 12.5 kg ".repeat(60))) expect(chunk).not.toMatch(/\d$/);
  });

  test("2,000 letters with no space make bounded chunks", () => {
    const text = "abcdefghij".repeat(200);
    expect(texts(text).map((chunk) => chunk.length)).toEqual(Array(8).fill(250));
    expect(texts(text).join("")).toBe(text);
  });

  test("any run of words and marks keeps every letter and digit, in bounded chunks", () => {
    const word = fc.stringMatching(/^[A-Za-z0-9]{1,14}$/);
    const gap = fc.constantFrom(" ", " ", " ", ", ", ". ", "? ", "\n", "\n\n", "—", "/", ' "', "");
    const letters = (text: string) => text.replace(/[^A-Za-z0-9]/g, "");
    fc.assert(
      fc.property(
        fc.array(fc.tuple(word, gap), { minLength: 1, maxLength: 120, size: "max" }),
        (parts) => {
          const text = parts.flat().join("");
          const chunks = texts(text);
          expect(letters(chunks.join(""))).toBe(letters(text));
          expect(Math.max(...chunks.map((chunk) => chunk.length))).toBeLessThanOrEqual(250);
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe("refusals", () => {
  test.each(["", " \n ", "...", "🎉", "?! — ()", "\u200b", "***"])(
    "%j has nothing to say",
    (text) => {
      expect(() => planChunks(text)).toThrow(
        new UserError("There is nothing to say. Type some words."),
      );
    },
  );

  test.each([
    ["Meet me in 東京.", "“東京”"],
    ["Привет", "“Привет”"],
    ["Say γειά and שלום and ٣", "“γειά”, “שלום”, “٣”"],
    ["а б в г д е ж", "“а”, “б”, “в”, “г”, “д” and 2 more"],
  ])("%j names the words to change", (text, named) => {
    expect(() => planChunks(text)).toThrow(
      new UserError(`Hushwren reads English only. Change or remove ${named}.`),
    );
  });

  test("the limit and the counter agree", () => {
    const full = "e\u0301🎉\r\n ".repeat(MAX_TEXT_LENGTH / 4);
    expect(countCharacters(full)).toBe(MAX_TEXT_LENGTH);
    expect(planChunks(full)).not.toHaveLength(0);
    expect(() => planChunks(`${full}abc`)).toThrow(/limit is 2,000 characters: remove 3\./);
  });
});
