import { describe, expect, test } from "vitest";
import { ENTRY_END, KEY_END, openLexicon } from "@modules/speech-engine/reading/lexicon";
import { readAsset } from "../../scripts/reading/files";
import { read } from "./reader";

const phonemes = async (text: string, accent?: "gb") => (await read(text, accent)).phonemes;

test("tokens are the model's ids for the phonemes", async () => {
  expect(await read("Hello, world!")).toEqual({
    words: "Hello, world!",
    phonemes: "həlˈO, wˈɜɹld!",
    pieces: [[50, 83, 54, 156, 31, 3, 16, 65, 156, 87, 123, 54, 46, 5]],
  });
});

test.each([
  ["He was taping the box.", "tˈApɪŋ"],
  ["He was tapping the box.", "tˈæpɪŋ"],
  ["Zorblatt's", /ts$/],
  ["George's", "ʤᵻz"],
  ["water", "wˈɔTəɹ"],
  ["the apple and the pear", /^ði .* ðə /],
  ["to eat or to go to", /^tʊ .* tə .* tu$/],
  ["A plan, or plan A", /^ɐ .* ˈA$/],
  ["USB", "jˌuˌɛsbˈi"],
  ["re-enter", "ɹˌi ˈɛn"],
  ["my résumé", "ɹˈɛzəmˌA"],
  ["yesss", "jˈɛs"],
  ['"Go," he said.', /^“.*,” /],
])("%s has %s", async (text, sounds) => {
  expect(await phonemes(text)).toMatch(sounds);
});

test.each([
  ["Sorry, I couldn’t.", "Sorry, I couldn't."],
  ["Lunch is ready 🎉\r\nCome down.", "Lunch is ready\nCome down."],
  ["a naïve café", "a naive cafe"],
  ["a\u00a0nai\u0308ve ca\u200bfe\u0301", "a naive cafe"],
  ["Straße in Łódź", "Strasse in Lodz"],
  ["həlˈO", "helO"],
])("%j gives the same tokens as %j", async (typed, plain) => {
  expect((await read(typed)).pieces).toEqual((await read(plain)).pieces);
});

describe("unknown words", () => {
  test("one is never dropped", async () => {
    const words = (await phonemes("Ask Zorblatt about it.")).split(" ");
    expect(words).toHaveLength(4);
    expect(words[1]).toMatch(/^z.?ɔɹbl.*t$/);
  });

  test.each([
    ["blorping", "blˈɔɹpɪŋ"],
    ["snabe", "snˈAb"],
    ["glimbification", /fəkˈAʃən$/],
  ])("%s follows English spelling", async (word, sounds) => {
    expect(await phonemes(word)).toMatch(sounds);
  });
});

// None of these sentences is among those that the model was trained on.
test.each([
  ["Please record the meeting.", "ɹəkˈɔɹd"],
  ["That is a new record.", "ɹˈɛkəɹd"],
  ["They keep good records.", "ɹˈɛkəɹdz"],
  ["She has read the book.", "ɹˈɛd"],
  ["You should read the book.", "ɹˈid"],
  ["They live by the sea.", "lˈɪv"],
  ["It was a live broadcast.", "lˈIv"],
  ["You used to sing.", "jˈust"],
  ["Steam was used to drive the mill.", "jˈuzd"],
  ["We will refill the tank.", "ɹifˈɪl"],
  ["The refill is free.", "ɹˈifˌɪl"],
  ["Take a closer look.", "klˈOsəɹ"],
  ["The houses are old.", "hˈWzᵻz"],
])("the heteronym in %j is %s", async (sentence, sounds) => {
  expect(await phonemes(sentence)).toContain(sounds);
});

test.each([
  ["water", "wˈɔːtə"],
  ["tomatoes", "təmˈɑːtQz"],
  ["Z", "zˈɛd"],
  ["Please record it.", "ɹɪkˈɔːd"],
  ["Zorblatt", /^z.?ɔːbl/],
  ["Hodgkinson", "hˈɒʤ"],
])("a British voice says %s with %s", async (text, sounds) => {
  expect(await phonemes(text, "gb")).toMatch(sounds);
});

test.each(["lexicon-us", "lexicon-gb"] as const)(
  "%s finds its first, last and every 50th word",
  async (name) => {
    const bytes = await readAsset(name);
    const lexicon = openLexicon(bytes);
    const lines = Buffer.from(bytes)
      .toString("latin1")
      .split(String.fromCharCode(ENTRY_END))
      .slice(0, -1);
    for (const line of lines.filter((_, index) => index % 50 === 0 || index === lines.length - 1)) {
      const [word, entry] = line.split(String.fromCharCode(KEY_END));
      expect(lexicon(word)).toHaveLength(entry.length);
    }
    for (const absent of ["", "!", "zzzzzz", "tapingx"]) expect(lexicon(absent)).toBeUndefined();
  },
);
