import { readTable } from "./files";

export function readHeldOutWords(
  folder: string,
): { set: string; word: string; phonemes: string }[] {
  return readTable(folder, "pronunciation/held-out-words.tsv").map(([set, word, phonemes]) => ({
    set,
    word,
    phonemes,
  }));
}

/** The word, and each word that it may be an inflection of. */
function stems(word: string): string[] {
  const lower = word.toLowerCase().replace(/'s?$/, "");
  const bare = [/s$/, /es$/, /ed$/, /ing$/]
    .filter((ending) => ending.test(lower))
    .map((ending) => lower.replace(ending, ""));
  return [
    lower,
    ...bare.flatMap((stem) => [
      stem,
      `${stem}e`,
      stem.replace(/i$/, "y"),
      stem.replace(/(.)\1$/, "$1"),
    ]),
  ];
}

/** Tells whether a word is one of those kept for measuring, or shares a stem with one. */
export function heldOutTest(folder: string): (word: string) => boolean {
  const heldOut = new Set(readHeldOutWords(folder).flatMap(({ word }) => stems(word)));
  return (word) => stems(word).some((stem) => heldOut.has(stem));
}
