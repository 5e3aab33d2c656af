import { expect, test } from "vitest";

import { PASSAGE } from "@shared/enrollment/passage";

import { read } from "../reading/reader";

// The 39 sounds of American English, in the model's letters. Capitals are diphthongs.
const SOUNDS = [..."pbtdkɡfvθðszʃʒhʧʤmnŋlɹwj", ..."iɪɛæɑɔʊuʌɜAIOWY"];

async function missingFrom(text: string) {
  const { phonemes } = await read(text);
  return SOUNDS.filter((sound) => !phonemes.includes(sound));
}

test("the passage has every sound of English", async () => {
  expect(SOUNDS).toHaveLength(39);
  expect(await missingFrom(PASSAGE)).toEqual([]);
});

test("its first sentence has nearly all of them", async () => {
  const missing = await missingFrom(PASSAGE.slice(0, PASSAGE.indexOf(".") + 1));
  expect(missing).toEqual(["f", "ʒ", "ɛ", "ʊ"]);
});

test("it takes about 25 s at 160 words a minute", () => {
  expect((PASSAGE.split(" ").length / 160) * 60).toBeCloseTo(25, 0);
});
