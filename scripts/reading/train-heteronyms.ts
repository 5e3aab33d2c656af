// Usage: npx tsx scripts/reading/train-heteronyms.ts <data folder>
import { weightKeys } from "@modules/speech-engine/reading/heteronyms";
import { featuresAt } from "@modules/speech-engine/reading/heteronyms/features";
import { dataFolder, packSections, writeAsset } from "./files";
import { locate, readBracketedSentences, readWikipediaSentences } from "./labelled-sentences";
import { type Example, fitWeights } from "./regression";
import { readGoldSenses, readLabelledSenses } from "./senses";

/** Wikipedia has few orders, questions or first persons, so each of our sentences counts for more. */
const EVERYDAY_WEIGHT = 3;
/** Weights are stored as bytes, in these steps. Those of one step or none are dropped. */
const STEPS_PER_UNIT = 24;

/** A word with no sentences keeps its usual sense unless the grammar outweighs this. */
const UNLABELLED_HANDICAP = 1.5;

const folder = dataFolder();
const senses = readLabelledSenses(folder);
const wikipedia = readWikipediaSentences(folder, "train");
const everyday = readBracketedSentences(__dirname, "everyday-sentences.tsv");

const uses = new Map<string, number>();
for (const { sense } of [...wikipedia, ...everyday]) uses.set(sense, (uses.get(sense) ?? 0) + 1);
for (const list of senses.values())
  list.sort((a, b) => (uses.get(b.id) ?? 0) - (uses.get(a.id) ?? 0));
const words = new Map([...senses].flatMap(([word, list]) => list.map(({ id }) => [id, word])));

const examples = [wikipedia, everyday].flatMap((sentences) =>
  sentences.flatMap((sentence): Example[] => {
    const word = words.get(sentence.sense);
    const choices = word && senses.get(word);
    if (!choices) throw new Error(`There is no sense ${sentence.sense}.`);
    const { items, index } = locate(sentence);
    if (index < 0) return [];
    return [
      {
        keys: weightKeys(word, choices, featuresAt(items, index)),
        answer: choices.findIndex(({ id }) => id === sentence.sense),
        weight: sentences === everyday ? EVERYDAY_WEIGHT : 1,
      },
    ];
  }),
);

const fitted = fitWeights(examples);
const table = readGoldSenses(folder);
for (const [word, list] of Object.entries(table)) {
  const [, [bias]] = weightKeys(word, list, { grammar: ["bias"], topic: [] });
  fitted.set(bias, -UNLABELLED_HANDICAP);
}
const weights = [...fitted]
  .map(([key, weight]) => [key, Math.max(-127, Math.min(127, Math.round(weight * STEPS_PER_UNIT)))])
  .filter(([, steps]) => Math.abs(steps) > 1)
  .sort(([a], [b]) => a - b);
for (const [word, list] of senses)
  table[word] = list.map(({ isVerb, us, gb }) => ({ isVerb, us, gb }));

console.log(
  `${examples.length} sentences, ${Object.keys(table).length} words, ${weights.length} weights`,
);
writeAsset(
  "heteronyms",
  packSections(
    table,
    Uint32Array.from(weights, ([key]) => key),
    Int8Array.from(weights, ([, steps]) => steps),
  ),
);
