import type { Accent } from "@shared/voices/builtin-voices";
import { lowerBound, parseJsonSection, readSections } from "../sections";
import { addS } from "../suffixes";
import type { Item } from "../words";
import { type Features, featuresAt } from "./features";

/** One way to say a heteronym. A word's usual sense comes first. */
export interface Sense extends Record<Accent, string> {
  isVerb: boolean;
}

export type SenseTable = Record<string, Sense[]>;

/** Gives the phonemes of the item at `index`, or undefined if it is no heteronym. */
export type Heteronyms = (items: Item[], index: number, accent: Accent) => string | undefined;

/** FNV-1a. The asset keeps hashes in place of the features, so it holds no text of its sources. */
function hash(text: string, start = 0x811c9dc5): number {
  let state = start;
  for (let i = 0; i < text.length; i++) state = Math.imul(state ^ text.charCodeAt(i), 0x01000193);
  return state >>> 0;
}

/** For each sense, the keys of the weights whose sum is its score. */
export function weightKeys(
  word: string,
  senses: Sense[],
  { grammar, topic }: Features,
): number[][] {
  const verb = hash("verb:");
  const shared = [...grammar, `usually ${senses[0].isVerb}`].map((feature) => hash(feature, verb));
  return senses.map(({ isVerb }, index) => {
    // Only differences between senses count, so the first needs no weights of its own.
    const start = hash(`${word} ${index}:`);
    const own = index === 0 ? [] : [...grammar, ...topic].map((feature) => hash(feature, start));
    return isVerb ? [...own, ...shared] : own;
  });
}

/** The table's word for this spelling: itself, or its stem if it adds an s. */
function headword(table: SenseTable, written: string): string | undefined {
  const lower = written.toLowerCase();
  const spellings = [lower, lower.replace(/(?<=[^s])'?s$/, ""), lower.replace(/(?<=s[sh])es$/, "")];
  return spellings.find((spelling) => Object.prototype.hasOwnProperty.call(table, spelling));
}

/** Logistic regression on the neighbouring words. */
export function openHeteronyms(bytes: Uint8Array): Heteronyms {
  const sections = readSections(bytes);
  const table = parseJsonSection<SenseTable>(sections[0]);
  const keys = new Uint32Array(sections[1]);
  const weights = new Int8Array(sections[2]);

  function weight(key: number): number {
    const at = lowerBound(keys, key);
    return keys[at] === key ? weights[at] : 0;
  }

  return (items, index, accent) => {
    const { text } = items[index];
    const word = headword(table, text);
    if (word === undefined) return undefined;
    const hasS = word.length < text.length;
    const scores = weightKeys(word, table[word], featuresAt(items, index)).map((senseKeys) =>
      senseKeys.reduce((sum, key) => sum + weight(key), 0),
    );
    const phonemes = table[word][scores.indexOf(Math.max(...scores))][accent];
    return hasS ? addS(phonemes, accent) : phonemes;
  };
}
