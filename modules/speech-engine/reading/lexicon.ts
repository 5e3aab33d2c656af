import { fromTokens } from "./notation";

/**
 * Gives the entry for exactly this spelling: its phonemes, then "," and its form before a pause
 * if it has one. An empty entry means that the word is spelled out.
 */
export type Lexicon = (word: string) => string | undefined;

export const KEY_END = 9;
export const ENTRY_END = 10;

/**
 * Searches the packed lexicon where it lies, so opening costs nothing. It is sorted lines of an
 * ASCII word, a tab, and the entry as model tokens.
 */
export function openLexicon(bytes: Uint8Array): Lexicon {
  return (word) => {
    let low = 0;
    let high = bytes.length;
    while (low < high) {
      const start = bytes.lastIndexOf(ENTRY_END, ((low + high) >>> 1) - 1) + 1;
      let at = 0;
      while (at < word.length && bytes[start + at] === word.charCodeAt(at)) at++;
      const order = (at < word.length ? word.charCodeAt(at) : KEY_END) - bytes[start + at];
      if (order < 0) {
        high = start;
        continue;
      }
      const end = bytes.indexOf(ENTRY_END, start);
      if (order === 0) return fromTokens(bytes.subarray(start + at + 1, end));
      low = end + 1;
    }
    return undefined;
  };
}

export const capitalised = (word: string): string =>
  word.charAt(0).toUpperCase() + word.slice(1).toLowerCase();
