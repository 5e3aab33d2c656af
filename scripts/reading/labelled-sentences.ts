import { type Item, toItems } from "@modules/speech-engine/reading/words";
import { readTable } from "./files";

/** A sentence in three parts, and the sense of the heteronym in the middle. */
export interface LabelledSentence {
  sense: string;
  before: string;
  word: string;
  after: string;
}

export function readWikipediaSentences(folder: string, set: "train" | "eval"): LabelledSentence[] {
  return readTable(folder, "pronunciation/homographs", `${set}.tsv`).map(
    ([, sense, sentence, start, end]) => {
      const part = (from: number, to?: number): string =>
        Buffer.from(sentence).subarray(from, to).toString();
      return {
        sense,
        before: part(0, Number(start)),
        word: part(Number(start), Number(end)),
        after: part(Number(end)),
      };
    },
  );
}

/** Rows of a sense and a sentence with its heteronym in square brackets. */
export function readBracketedSentences(...file: string[]): LabelledSentence[] {
  return readTable(...file).map(([sense, sentence]) => {
    const [before, word, after] = sentence.split(/[[\]]/);
    return { sense, before, word, after };
  });
}

/** The sentence as the reader sees it, and the heteronym's place there (-1 if a rule took it). */
export function locate({ before, word, after }: LabelledSentence): {
  items: Item[];
  index: number;
} {
  const [bare] = toItems(word, "us");
  const isWord = ({ text }: Item): boolean =>
    text.toLowerCase().replace(/'s$/, "") === bare.text.toLowerCase();
  const earlier = toItems(before, "us").filter(isWord).length;
  const items = toItems(before + word + after, "us");
  return { items, index: items.indexOf(items.filter(isWord)[earlier]) };
}
