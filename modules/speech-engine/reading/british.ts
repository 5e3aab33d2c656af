import { VOWELS } from "./notation";

const NO_VOWEL_NEXT = `(?![ˈˌ]?[${VOWELS}])`;
const beforeConsonant = (sounds: string): RegExp => new RegExp(sounds + NO_VOWEL_NEXT, "g");

const CHANGES: [RegExp, string][] = [
  [/[ɾʔ]/g, "t"],
  [/ᵻ/g, "ɪ"],
  [/æ/g, "a"],
  [/O/g, "Q"],
  [/([ɑɔɜu])/g, "$1ː"],
  [new RegExp(`(?<=[ˈˌ])i|i(?!z?$|[ˈˌ]?[${VOWELS}])`, "g"), "iː"],
  [beforeConsonant("ɛɹ"), "ɛː"],
  [beforeConsonant("(?:ɪ|iː)ɹ"), "ɪə"],
  [beforeConsonant("([ʊIW])ɹ"), "$1ə"],
  [beforeConsonant("ɹ"), ""],
];

/** An American pronunciation as a southern British speaker would say it, for words they lack. */
export function toBritish(phonemes: string, spelling: string): string {
  // Americans have one vowel for "father" and "bother", and only the spelling tells them apart.
  const lower = spelling.toLowerCase();
  let rounded = /o|wa|qua/.test(lower) ? phonemes.replace(/ɑ(?!ɹ)/g, "ɒ") : phonemes;
  if (!/a[uwl]|ough/.test(lower)) rounded = rounded.replace(/ɔ(?!ɹ)/g, "ɒ");
  return CHANGES.reduce((sounds, [from, to]) => sounds.replace(from, to), rounded);
}
