import { toBritish } from "@modules/speech-engine/reading/british";
import type { Sense, SenseTable } from "@modules/speech-engine/reading/heteronyms";
import { readTable } from "./files";
import { type GoldEntry, readGold } from "./sources";

export interface LabelledSense extends Sense {
  /** As the training sentences name it. */
  id: string;
}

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
    const others = [...rows].filter(([other, [spelling]]) => spelling === word && other !== id);
    // A sense with no part of speech in its name is the verb if the other is the plain noun.
    const isVerb =
      /_vrb$|_present$/.test(id) ||
      (/^[a-z]+(?:_nou-vrb)?$/.test(id) && VERBS.test(word) && others.length > 0);
    const sense = { id, isVerb, us: american, gb: given ?? british(word, american) };
    senses.set(word, [...(senses.get(word) ?? []), sense]);
  }
  return senses;
}

const VERBS = /^(?:affect|compress|correlate|intrigue|isolate|lead|sow|transform)$/;

/** Gold's other pairs of noun and verb. They have no sentences, so grammar alone decides. */
export function readGoldSenses(folder: string): SenseTable {
  const gb = readGold(folder, "gb");
  const table: SenseTable = {};
  for (const [word, entry] of readGold(folder, "us")) {
    if (typeof entry !== "object" || entry === null || !/^[a-z]+$/.test(word)) continue;
    const other = entry.VERB ? "VERB" : "NOUN";
    if (!entry.DEFAULT || !entry[other]) continue;
    table[word] = ["DEFAULT", other].map((tag) => {
      const us = entry[tag] as string;
      return {
        isVerb: (tag === "DEFAULT") === (other === "NOUN"),
        us,
        gb: forms(gb.get(word)).find(([name]) => name === tag)?.[1] ?? toBritish(us, word),
      };
    });
  }
  return table;
}
