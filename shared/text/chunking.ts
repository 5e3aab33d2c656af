import { UserError } from "../errors";
import type { ChunkBreak, TextChunk } from "../speech/synth";
import { assertEnglish } from "./alphabet";
import { countCharacters, MAX_TEXT_LENGTH } from "./limits";
import { splitSentences } from "./sentences";
import { hasSomethingToSay } from "./symbols";
import { LEADING_WORDS } from "./word-lists";

/** Characters. The model starts to rush beyond this, and its memory grows with the length. */
const MAX_CHUNK_LENGTH = 250;
/** Characters. A shorter scrap of a sentence sounds like a sentence of its own. */
const MIN_CUT_LENGTH = 40;

/** Places to cut a long sentence, best first. Each pattern ends where the next chunk starts. */
const CUTS: [RegExp, ChunkBreak][] = [
  [/[;:.!?]["')]? (?![\d.])(?<!\b[A-Z][a-z]{0,3}\. )|—|\) /g, "clause"],
  [/,["']? (?!\d{4}\b)/g, "clause"],
  [new RegExp(`[a-z]{4} (?=(?:${[...LEADING_WORDS].join("|")}) )`, "g"), "word"],
  // Not between a number and its unit, nor between a month and its day.
  [/[^\d.] (?!\d)/g, "word"],
  [/ /g, "word"],
  [/[/_,.-](?=[A-Za-z])/g, "word"],
];

/** The best kind of cut there is, at the place that leaves the chunks nearest to equal. */
function findCut(sentence: string): [end: number, kind: ChunkBreak] {
  const even = Math.ceil(sentence.length / Math.ceil(sentence.length / MAX_CHUNK_LENGTH));
  const last = Math.min(MAX_CHUNK_LENGTH, sentence.length - MIN_CUT_LENGTH);
  const head = sentence.slice(0, 2 * MAX_CHUNK_LENGTH);
  for (const [pattern, kind] of CUTS) {
    const [nearest] = Array.from(head.matchAll(pattern), (match) => match.index + match[0].length)
      .filter((end) => end >= MIN_CUT_LENGTH && end <= last)
      .sort((a, b) => Math.abs(a - even) - Math.abs(b - even));
    if (nearest !== undefined) return [nearest, kind];
  }
  const space = head.lastIndexOf(" ", MAX_CHUNK_LENGTH);
  return [space > 0 ? space : even, "word"];
}

function cutSentence(sentence: string): TextChunk[] {
  const parts: TextChunk[] = [];
  let rest = sentence;
  while (rest.length > MAX_CHUNK_LENGTH) {
    const [end, breakAfter] = findCut(rest);
    parts.push({ text: rest.slice(0, end).trim(), breakAfter });
    rest = rest.slice(end).trim();
  }
  parts.push({ text: rest, breakAfter: "sentence" });
  return parts.filter((part) => hasSomethingToSay(part.text));
}

/** A line that ends bare, such as a list item, needs a full stop to be heard apart from the next. */
function closed(sentence: string): string {
  return /[.,;:!?—]["')\]]*$/.test(sentence) ? sentence : `${sentence}.`;
}

function packParagraph(sentences: string[]): TextChunk[] {
  const chunks: TextChunk[] = [];
  for (const part of sentences.flatMap(cutSentence)) {
    const last = chunks.at(-1);
    const text = last?.breakAfter === "sentence" ? `${closed(last.text)} ${part.text}` : undefined;
    if (text === undefined || text.length > MAX_CHUNK_LENGTH) chunks.push(part);
    else chunks[chunks.length - 1] = { ...part, text };
  }
  chunks[chunks.length - 1].breakAfter = "paragraph";
  return chunks;
}

/** Cleans text as people paste it and cuts it into chunks, or says why it cannot be read. */
export function planChunks(text: string): TextChunk[] {
  const excess = countCharacters(text) - MAX_TEXT_LENGTH;
  if (excess > 0) {
    const [limit, over] = [MAX_TEXT_LENGTH, excess].map((count) => count.toLocaleString("en-US"));
    throw new UserError(`The text is too long. The limit is ${limit} characters: remove ${over}.`);
  }
  const paragraphs = splitSentences(text);
  if (paragraphs.length === 0) throw new UserError("There is nothing to say. Type some words.");
  assertEnglish(paragraphs.flat().join(" "));
  return paragraphs.flatMap(packParagraph);
}
