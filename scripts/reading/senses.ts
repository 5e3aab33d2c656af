import { toBritish } from "@modules/speech-engine/reading/british";
import type { Sense, SenseTable } from "@modules/speech-engine/reading/heteronyms";
import { wordSet } from "@shared/text/word-lists";
import { readTable } from "./files";
import { type GoldEntry, readGold } from "./sources";

interface LabelledSense extends Sense {
  /** As the training sentences name it. */
  id: string;
}

/** The verb senses whose names do not say so. */
const OTHER_VERBS = wordSet(`affect compress correlate_nou-vrb intrigue_nou-vrb isolate lead_nou-vrb
  read_present sow transform`);
/** Gold gives these a second sense that is too rare to risk, or that is no matter of noun and verb. */
const ONE_SENSE = wordSet(`absent allied certificate closer concert conjunct consist covert crooked
  dogged downhill essay jagged legitimate overhead overweight ragged undertaking upsetting uptown`);

const forms = (entry: GoldEntry | undefined): [string, string | null][] =>
  typeof entry === "string" ? [["DEFAULT", entry]] : Object.entries(entry ?? {});

/** The labelled heteronyms of the public data, with our corrections and additions. */
export function readLabelledSenses(folder: string): Map<string, LabelledSense[]> {
  const [us, gb] = [readGold(folder, "us"), readGold(folder, "gb")];
  const rows = new Map<string, string[]>();
  for (const [word, id, phonemes] of readTable(folder, "pronunciation/homographs/readings.tsv")) {
    rows.set(id, [word, phonemes.replace(/T/g, "ɾ")]);
  }
  for (const [word, id, ...phonemes] of readTable(__dirname, "senses.tsv"))
    rows.set(id, [word, ...phonemes]);

  /** British gold's form for the same part of speech, where it tells the senses apart too. */
  function british(word: string, american: string): string {
    const tag = forms(us.get(word)).find(
      ([, form]) => form?.replace(/ʔ/g, "t") === american || form === american,
    )?.[0];
    return forms(gb.get(word)).find(([other]) => other === tag)?.[1] ?? toBritish(american, word);
  }

  const senses = new Map<string, LabelledSense[]>();
  for (const [id, [word, american, given]] of rows) {
    const isVerb = id.endsWith("_vrb") || OTHER_VERBS.has(id);
    const sense = { id, isVerb, us: american, gb: given ?? british(word, american) };
    senses.set(word, [...(senses.get(word) ?? []), sense]);
  }
  return senses;
}

/** Gold's other pairs of noun and verb. They have no sentences, so grammar alone decides. */
export function readGoldSenses(folder: string): SenseTable {
  const [us, gb] = [readGold(folder, "us"), readGold(folder, "gb")];
  const labelled = readLabelledSenses(folder);
  const table: SenseTable = {};
  for (const [word, entry] of us) {
    if (typeof entry !== "object" || entry === null || !/^[a-z]+$/.test(word)) continue;
    const stem = word.replace(/s$/, "");
    if (labelled.has(word) || labelled.has(stem) || ONE_SENSE.has(word) || ONE_SENSE.has(stem))
      continue;
    const other = entry.VERB ? "VERB" : "NOUN";
    if (!entry.DEFAULT || !entry[other]) continue;
    table[word] = ["DEFAULT", other].map((tag) => {
      const american = entry[tag] as string;
      return {
        isVerb: (tag === "DEFAULT") === (other === "NOUN"),
        us: american,
        gb: forms(gb.get(word)).find(([name]) => name === tag)?.[1] ?? toBritish(american, word),
      };
    });
  }
  return table;
}
