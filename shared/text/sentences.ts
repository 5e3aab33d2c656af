import { cleanCharacters } from "./characters";
import { stripMarkdown } from "./markdown";
import { splitParagraphs } from "./paragraphs";
import { hasSomethingToSay } from "./symbols";
import { ABBREVIATIONS, NUMBER_LABELS, SENTENCE_STARTERS, TITLES } from "./word-lists";

const LIST_MARKER = /^(\d{1,2}|[a-z])(\.\)?|\))$/;
const DOTTED_LETTERS = /^(?:[a-z]\.)+[a-z]$|^\d[\d:]*[ap]\.m$/i;

const withoutOpeners = (word: string): string => word.replace(/^["'([]+/, "");

/** Whether this word, after an abbreviation, shows that its dot was also a full stop. */
export function startsSentence(word: string): boolean {
  const letters = /^[A-Z][A-Za-z']*(?!\.)/.exec(withoutOpeners(word))?.[0] ?? "";
  const lower = letters.toLowerCase();
  return SENTENCE_STARTERS.has(lower) || SENTENCE_STARTERS.has(lower.split("'")[0]);
}

/** Whether the full stop after `stem` ends a sentence. */
function isFullStop(previous: string, stem: string, next: string): boolean {
  const lower = stem.toLowerCase();
  if (NUMBER_LABELS.has(lower) && /^[\d#]/.test(next)) return false;
  // "Elm St." and "Oak Dr." are streets, which can end a sentence.
  const isStreet = /^(?:st|dr)$/.test(lower) && /^[A-Z\d]/.test(previous);
  if (TITLES.has(lower) && !isStreet) return false;
  const mayGoOn =
    isStreet || ABBREVIATIONS.has(lower) || DOTTED_LETTERS.test(stem) || /^[A-Z]$/.test(stem);
  return !mayGoOn || startsSentence(next);
}

function endsSentence(previous: string, word: string, next: string): boolean {
  const [, stem, mark] = /^(.*?)(?<![.!?])([.!?]+)["')\]]*$/.exec(withoutOpeners(word)) ?? [];
  if (mark === undefined) return false;
  if (!/^[A-Z\d$£€À-Þ]/.test(withoutOpeners(next))) {
    // People who type without capitals still end their sentences.
    const isPlainEnd = /^[a-z']{2,}[.?!]$/.test(word) && /^[a-z]/.test(next);
    return isPlainEnd && !NUMBER_LABELS.has(stem) && isFullStop(previous, stem, next);
  }
  if (mark === "...") return stem !== "" && !word.endsWith("]") && !/^I\b/.test(next);
  return mark !== "." || isFullStop(previous, stem, next);
}

/** "1." is followed by "2.", and "a)" by "b)". */
function markerAfter(word: string): string | undefined {
  const [, label, mark] = LIST_MARKER.exec(word) ?? [];
  if (label === undefined) return undefined;
  const isNumber = /\d/.test(label);
  return (isNumber ? Number(label) + 1 : String.fromCharCode(label.charCodeAt(0) + 1)) + mark;
}

/** Mends "today.Then", and leaves "Jane.Doe@example.com" and "React.Component()" alone. */
function addMissingSpaces(word: string): string {
  if (/[@/(_]|\.[a-z]{2}/.test(word)) return word;
  return word.replace(/(?<=[a-z]{2}|\d)([.!?])(?=[A-Z][a-z]|I$)/g, "$1 ");
}

function splitLine(line: string): string[] {
  const words = line
    .replace(/\.(?: \.){2,}/g, (dots) => dots.replace(/ /g, ""))
    .replace(/\S+/g, addMissingSpaces)
    .split(/ +/);
  const sentences: string[] = [];
  let start = 0;
  let nextMarker = markerAfter(words[0]);
  words.forEach((word, index) => {
    const next = words[index + 1];
    if (next !== undefined && index === start && LIST_MARKER.test(word)) return;
    const endsItem = next !== undefined && next === nextMarker && index + 2 < words.length;
    if (endsItem) nextMarker = markerAfter(next);
    const previous = index > start ? words[index - 1] : "";
    if (next === undefined || endsItem || endsSentence(previous, word, next)) {
      sentences.push(words.slice(start, index + 1).join(" "));
      start = index + 1;
    }
  });
  return sentences;
}

/** Pasted text as paragraphs of clean sentences, without those that hold nothing to say. */
export function splitSentences(text: string): string[][] {
  return splitParagraphs(stripMarkdown(cleanCharacters(text)))
    .map((lines) => lines.flatMap(splitLine).filter(hasSomethingToSay))
    .filter((sentences) => sentences.length > 0);
}
