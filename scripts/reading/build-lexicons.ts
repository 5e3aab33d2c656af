// Usage: npx tsx scripts/reading/build-lexicons.ts <data folder>

import { capitalised, ENTRY_END, KEY_END } from "@modules/speech-engine/reading/lexicon";
import { toTokens } from "@modules/speech-engine/reading/notation";
import { inflect } from "@modules/speech-engine/reading/suffixes";
import type { Accent } from "@shared/voices/builtin-voices";
import { dataFolder, readTable, writeAsset } from "./files";
import { type GoldEntry, readCmudict, readGold, usualForm } from "./sources";

type Entries = Map<string, string>;

/** Without the details on which the two sources differ. */
const sounds = (phonemes = ""): string =>
  phonemes.replace(/[ᵻɪ]/g, "ə").replace(/ɾ/g, "t").replace(/ˌ/g, "");

function toEntry(gold: GoldEntry): string {
  if (gold === null || typeof gold === "string") return gold ?? "";
  // "US" and "IT" are spelled as nouns, and the pronouncer knows when they are only shouted.
  if (gold.NOUN === null) return "";
  return [gold.DEFAULT, gold.None].filter(Boolean).join(",");
}

function goldEntries(accent: Accent): Entries {
  const plain = [...readGold(dataFolder(), accent)].filter(([word]) =>
    /^[A-Za-z][A-Za-z']*$/.test(word),
  );
  return new Map(plain.map(([word, gold]) => [word, toEntry(gold)]));
}

/**
 * Adds the words that gold lacks, with a capital: most are names, and a word in capitals is taken
 * for an ordinary word only if the lexicon has it in lower case.
 */
function addCmudict(entries: Entries): void {
  const cmudict = readCmudict();
  const gold = new Map(
    [...entries].filter(([, entry]) => entry).map(([word, entry]) => [word.toLowerCase(), entry]),
  );
  for (const [word, phonemes] of cmudict) {
    if ([word, capitalised(word)].some((spelling) => entries.has(spelling))) continue;
    // With no vowel it is an abbreviation, which CMUdict expands by guesswork.
    if (!/[aeiouy]/.test(word)) continue;
    // "Taping" is left to the suffix rules and gold's stem. "Torres" is not the plural of "torr".
    const regular = inflect(word, "us", (stem) =>
      gold.has(stem) ? (cmudict.get(stem) ?? usualForm(gold.get(stem))) : undefined,
    );
    if (sounds(regular) !== sounds(phonemes)) entries.set(capitalised(word), phonemes);
  }
}

function addCorrections(entries: Entries, accent: Accent): void {
  for (const [word, us, gb] of readTable(__dirname, "corrections.tsv")) {
    const phonemes = accent === "us" ? us : gb;
    if (us === "-") entries.set(word, "");
    else if (phonemes !== undefined) entries.set(word, phonemes);
  }
}

function pack(entries: Entries): Uint8Array {
  return Buffer.concat(
    [...entries]
      .sort(([a], [b]) => (a < b ? -1 : 1))
      .map(([word, entry]) =>
        Uint8Array.of(...Buffer.from(word), KEY_END, ...toTokens(entry), ENTRY_END),
      ),
  );
}

/** Else "tomatoes", which only the American lexicon lists, would be borrowed with its vowel. */
function addBritishInflections(british: Entries, american: Entries): void {
  const stems = new Map(british);
  const inflected = (word: string, entries: Entries, accent: Accent): string | undefined =>
    inflect(word.toLowerCase(), accent, (stem) => entries.get(stem)?.split(",")[0]);
  for (const [word, phonemes] of american) {
    if (stems.has(word) || stems.has(word.toLowerCase())) continue;
    const own =
      sounds(inflected(word, american, "us")) === sounds(phonemes) && inflected(word, stems, "gb");
    if (own) british.set(word, own);
  }
}

const [american, british] = [goldEntries("us"), goldEntries("gb")];
addCmudict(american);
addBritishInflections(british, american);
addCorrections(american, "us");
addCorrections(british, "gb");
writeAsset("lexicon-us", pack(american));
writeAsset("lexicon-gb", pack(british));
