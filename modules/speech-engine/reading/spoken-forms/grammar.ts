import { LEADING_WORDS, wordSet } from "@shared/text/word-lists";
import type { Context } from "./rule";

const OPENS_NOUN_PHRASE = /\b(?:an?|the|each|one|two|three|four|times|\d|an? .{1,20} by) \(?$/i;
const NOT_NOUNS = wordSet("per off each i you he she we they it will would has have had left more");

/** Whether an amount describes the noun after it, and so is singular: "a 5 kg bag", "a $20 bill". */
export function isAdjective({ before, after }: Context): boolean {
  const next = /^\)? ([A-Za-z]+)/.exec(after)?.[1].toLowerCase();
  // Both halves of "an 8 inch by 8 inch tin", and the pieces of "into 2 cm cubes".
  if (next === "by") return /\ban? $/i.test(before);
  if (/\binto $/.test(before)) return next?.endsWith("s") ?? false;
  if (next === undefined || LEADING_WORDS.has(next) || NOT_NOUNS.has(next)) return false;
  // "The $500 raised" counts dollars.
  if (/[^e]ed$/.test(next) && /\bthe $/i.test(before)) return false;
  return OPENS_NOUN_PHRASE.test(before);
}
