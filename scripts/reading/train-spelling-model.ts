// Usage: npx tsx scripts/reading/train-spelling-model.ts <data folder>
import type { Graphone } from "@modules/speech-engine/reading/spelling-model";
import { align } from "./alignment";
import { dataFolder, packSections, writeAsset } from "./files";
import { heldOutTest } from "./held-out";
import { trainNGrams } from "./n-grams";
import { readCmudict, readGold, usualForm } from "./sources";

const ORDER = 7;
/** Nats. It sets the asset's size. */
const LEAST_GAIN = 2;
/** A rarer pairing of letter and sound is an abbreviation or a slip, and its words are left out. */
const LEAST_USES = 8;

function trainingWords(folder: string): [string, string][] {
  const words = readCmudict();
  for (const [word, entry] of readGold(folder, "us")) {
    const phonemes = usualForm(entry);
    if (phonemes && /^[A-Z]?[a-z]+$/.test(word)) words.set(word.toLowerCase(), phonemes);
  }
  const isHeldOut = heldOutTest(folder);
  // The two sources mark flaps and weak vowels differently, so the model learns neither.
  const plain = (phonemes: string): string =>
    phonemes.replace(/[ɾʔ]/g, "t").replace(/ᵊ/g, "ə").replace(/ᵻ/g, "ɪ");
  return [...words]
    .filter(
      ([word, phonemes]) =>
        /^[a-z]{3,}$/.test(word) && phonemes.split("ˈ").length === 2 && !isHeldOut(word),
    )
    .map(([word, phonemes]) => [word, plain(phonemes)]);
}

const aligned = align(trainingWords(dataFolder()));
const uses = new Map<Graphone, number>();
for (const graphone of aligned.flat()) uses.set(graphone, (uses.get(graphone) ?? 0) + 1);
const words = aligned.filter((word) =>
  word.every((graphone) => (uses.get(graphone) ?? 0) >= LEAST_USES),
);
const graphones: Graphone[] = [["", ""], ...[...new Set(words.flat())].sort()];
const ids = new Map(graphones.map((graphone, id) => [graphone, id]));
const sequences = words.map((word) =>
  word.map((graphone) => ids.get(graphone) as number).reverse(),
);

console.log(`${words.length} words, ${graphones.length} graphones`);
writeAsset("spelling-model", packSections(graphones, ...trainNGrams(sequences, ORDER, LEAST_GAIN)));
