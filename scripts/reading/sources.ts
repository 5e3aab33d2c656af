import { readFileSync } from "node:fs";
import path from "node:path";
import { dictionary } from "cmu-pronouncing-dictionary";
import { withFlaps } from "@modules/speech-engine/reading/notation";
import type { Accent } from "@shared/voices/builtin-voices";

/** Phonemes, or phonemes for each part of speech. Null means that the word is spelled. */
export type GoldEntry = string | null | Record<string, string | null>;

export function readGold(folder: string, accent: Accent): Map<string, GoldEntry> {
  const file = path.join(folder, "pronunciation/misaki", `${accent}_gold.json`);
  return new Map(Object.entries(JSON.parse(readFileSync(file, "utf8"))));
}

export function usualForm(entry: GoldEntry | undefined): string | undefined {
  return (typeof entry === "object" ? entry?.DEFAULT : entry) ?? undefined;
}

const ARPABET: Record<string, string> = Object.fromEntries(
  `AA:ɑ AE:æ AH:ʌ AH0:ə AO:ɔ AW:W AY:I EH:ɛ ER:ɜɹ ER0:əɹ EY:A IH:ɪ IY:i OW:O OY:Y UH:ʊ UW:u
   CH:ʧ DH:ð G:ɡ HH:h JH:ʤ NG:ŋ R:ɹ SH:ʃ TH:θ Y:j ZH:ʒ`
    .split(/\s+/)
    .map((entry) => entry.split(":")),
);

function fromArpabet(phones: string): string {
  const sounds = phones
    .replace(/ #.*/, "")
    .split(" ")
    .map((phone) => {
      const name = phone.replace(/\d/, "");
      const stress = { 1: "ˈ", 2: "ˌ" }[phone.slice(-1)] ?? "";
      return stress + (ARPABET[phone] ?? ARPABET[name] ?? name.toLowerCase());
    });
  // CMUdict often puts a light stress on a final -y or -o, which the model's lexicon does not.
  return withFlaps(sounds.join("").replace(/(?<=ˈ.*)ˌi$/, "i"));
}

/** The first pronunciation of each plain word, in the model's notation. */
export function readCmudict(): Map<string, string> {
  return new Map(
    Object.entries(dictionary)
      .filter(([word]) => /^[a-z]+(?:'[a-z]+)*$/.test(word))
      .map(([word, phones]) => [word, fromArpabet(phones)]),
  );
}
