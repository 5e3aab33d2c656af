import type { Caption } from "../history/generation";

/** The words that are on screen together. Each page lasts until the next one starts. */
interface CaptionPage {
  lines: string[];
  startMs: number;
}

interface CaptionBox {
  width: number;
  maxLines: number;
  /** In the unit of `width`. */
  measure(text: string): number;
}

interface Word {
  text: string;
  /** With a space after it. */
  width: number;
}

const SENTENCE_END = /[.!?…]["'”’)\]]*$/;
const CLAUSE_END = /[,;:—–]["'”’)\]]*$/;

/** Splits each chunk into pages that fit the box, and shares the chunk's time among them. */
export function paginate(captions: Caption[], box: CaptionBox): CaptionPage[] {
  const space = box.measure(" ");
  const lineWidth = box.width + space;
  return captions.flatMap(({ text, startMs, endMs }) => {
    const words = (text.match(/\S+/g) ?? [])
      .flatMap((word) => splitToFit(word, box))
      .map((word) => ({ text: word, width: box.measure(word) + space }));
    const msPerLetter = (endMs - startMs) / spokenLetters(words);
    let spoken = 0;
    return breakPages(words, lineWidth, box.maxLines).map((page) => {
      const pageStartMs = startMs + spoken * msPerLetter;
      spoken += spokenLetters(page);
      return { lines: balanceLines(page, lineWidth), startMs: pageStartMs };
    });
  });
}

/** The first page also covers the silence before it. Undefined where there are no pages. */
export function pageAt<Page extends CaptionPage>(pages: Page[], timeMs: number): Page | undefined {
  return pages.findLast(({ startMs }) => startMs <= timeMs) ?? pages[0];
}

function splitToFit(word: string, box: CaptionBox): string[] {
  if (box.measure(word) <= box.width) return [word];
  const pieces = [""];
  for (const character of word) {
    if (box.measure(pieces[pieces.length - 1] + character) > box.width) pieces.push(character);
    else pieces[pieces.length - 1] += character;
  }
  return pieces;
}

/** How long words take to say, in letters: a digit is read as a word, and a stop is a pause. */
function spokenLetters(words: Word[]): number {
  return words.reduce((sum, { text }) => {
    const digits = text.match(/\d/g)?.length ?? 0;
    const pause = SENTENCE_END.test(text) ? 5 : CLAUSE_END.test(text) ? 2 : 0;
    return sum + text.length + 1 + 4 * digits + pause;
  }, 0);
}

function wrap(words: Word[], lineWidth: number): Word[][] {
  const lines: Word[][] = [];
  let room = -1;
  for (const word of words) {
    if (word.width > room) {
      lines.push([]);
      room = lineWidth;
    }
    lines[lines.length - 1].push(word);
    room -= word.width;
  }
  return lines;
}

/** As few lines as fit, made as even as they can be, so that no word is left alone on the last. */
function balanceLines(words: Word[], lineWidth: number): string[] {
  const count = wrap(words, lineWidth).length;
  let [tooNarrow, enough] = [0, lineWidth];
  for (let step = 0; step < 8; step++) {
    const middle = (tooNarrow + enough) / 2;
    if (wrap(words, middle).length > count) tooNarrow = middle;
    else enough = middle;
  }
  return wrap(words, enough).map((line) => line.map(({ text }) => text).join(" "));
}

/** The cheapest split, where an empty page costs 1, and so does a break in the middle of a clause. */
function breakPages(words: Word[], lineWidth: number, maxLines: number): Word[][] {
  const breakCosts = words.map(({ text }) =>
    SENTENCE_END.test(text) ? 0 : CLAUSE_END.test(text) ? 0.3 : 1,
  );
  // For the words from each index on: their least cost, and where their first page then ends.
  const costs = [...words.map(() => Infinity), 0];
  const ends = words.map(() => 0);
  for (let start = words.length - 1; start >= 0; start--) {
    let [lines, room, ink] = [1, lineWidth, 0];
    for (let last = start; last < words.length; last++) {
      const { width } = words[last];
      if (width > room && last > start) [lines, room] = [lines + 1, lineWidth];
      if (lines > maxLines) break;
      room -= width;
      ink += width;
      const cost = (1 - ink / (lineWidth * maxLines)) ** 2 + breakCosts[last] + costs[last + 1];
      if (cost < costs[start]) [costs[start], ends[start]] = [cost, last + 1];
    }
  }
  const pages: Word[][] = [];
  for (let at = 0; at < words.length; at = ends[at]) pages.push(words.slice(at, ends[at]));
  return pages;
}
