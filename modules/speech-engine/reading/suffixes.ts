import type { Accent } from "@shared/voices/builtin-voices";
import { VOWELS } from "./notation";

type AddSuffix = (stem: string, accent: Accent) => string;

const FLAPPABLE_END = new RegExp(`(?<=[${VOWELS}]ɹ?)t$`);
const weakVowel = (accent: Accent): string => (accent === "gb" ? "ɪ" : "ᵻ");

/** Before a vowel, Americans flap a final t, and the British sound a final r again. */
function beforeVowel(stem: string, accent: Accent): string {
  return accent === "us" ? stem.replace(FLAPPABLE_END, "ɾ") : stem.replace(/(ə|[ɑɔɛɜ]ː)$/, "$1ɹ");
}

export const addS: AddSuffix = (stem, accent) => {
  if (/[ptkfθ]$/.test(stem)) return `${stem}s`;
  return /[szʃʒʧʤ]$/.test(stem) ? `${stem}${weakVowel(accent)}z` : `${stem}z`;
};

const addEd: AddSuffix = (stem, accent) => {
  if (/[pkfθʃsʧ]$/.test(stem)) return `${stem}t`;
  return /[td]$/.test(stem) ? `${beforeVowel(stem, accent)}${weakVowel(accent)}d` : `${stem}d`;
};

const addIng: AddSuffix = (stem, accent) => `${beforeVowel(stem, accent)}ɪŋ`;

/** How a word may end, how its stem then ends, and the sound to add. The first known stem wins. */
const SUFFIXES: [RegExp, string, AddSuffix][] = [
  [/'s$/, "", addS],
  [/(?<=..[^s'])s$/, "", addS],
  [/(?<=.(?:[sxzo]|[cs]h))es$/, "", addS],
  [/(?<=..)ies$/, "y", addS],
  [/(?<=..)ied$/, "y", addEd],
  [/(?<=..)ed$/, "e", addEd],
  [/(?<=..[^e])ed$/, "", addEd],
  [/(?<=.)([b-df-hj-np-tvz])\1ed$/, "$1", addEd],
  // After one vowel and one consonant the stem had an e: "taping" is from tape, not tap.
  [/(?<=(?:^|[^aeiou])[aeiouy][^aeiouwxy])ing$/, "e", addIng],
  [/(?<=...)ing$/, "", addIng],
  [/(?<=..)ing$/, "e", addIng],
  [/(?<=.)([b-df-hj-np-tvz])\1ing$/, "$1", addIng],
  [/(?<=..)in'$/, "ing", (stem) => stem.replace(/ŋ$/, "n")],
  [/'d$/, "", (stem) => stem + (/[td]$/.test(stem) ? "əd" : "d")],
  [/'ll$/, "", (stem) => `${stem}əl`],
  [/'ve$/, "", (stem) => `${stem}əv`],
  [/'re$/, "", (stem, accent) => stem + (accent === "gb" ? "ə" : "əɹ")],
];

/** Pronounces an inflected word from its stem, if `find` knows one. */
export function inflect(
  word: string,
  accent: Accent,
  find: (stem: string) => string | undefined,
): string | undefined {
  for (const [ending, stemEnding, add] of SUFFIXES) {
    const stem = ending.test(word) && find(word.replace(ending, stemEnding));
    if (stem) return add(stem, accent);
  }
  return undefined;
}
