import { LEADING_WORDS } from "./word-lists";

/** Characters. Text that was wrapped to a page or a mail window has lines at least this long. */
const WRAPPED_WIDTH = 45;
const LIST_ITEM = /^(?:•|(?:\d{1,2}|[a-z])(?:\.\)?|\)) )/;
const LABELLED_LINE = /^[A-Z][\w ]{0,20}: /;

/** Whether the break between two lines fell in mid-sentence, and is not meant to be heard. */
function isWrap(line: string, next: string, isProse: boolean): boolean {
  if (LIST_ITEM.test(next) || LABELLED_LINE.test(next)) return false;
  // After punctuation the sentence splitter knows best, and "Dr." may end a line.
  if (/[.,;!?—]["')]*$/.test(line)) return true;
  if (LEADING_WORDS.has(line.slice(line.lastIndexOf(" ") + 1))) return true;
  if (/^[a-z]/.test(next) && isProse) return true;
  return line.length >= WRAPPED_WIDTH && (isProse || /^[a-z]/.test(next));
}

function unwrap(paragraph: string): string[] {
  const lines = paragraph.split("\n").map((line) => line.trim());
  const isProse = /[.!?]["')]*$/.test(paragraph);
  const joined = lines.map((line, index) => {
    const next = lines[index + 1];
    if (next === undefined) return line;
    if (/[a-z]-$/.test(line) && /^[a-z]/.test(next)) return line.slice(0, -1);
    return line + (isWrap(line, next, isProse) ? " " : "\n");
  });
  return joined.join("").replace(/^• ?/gm, "").split("\n");
}

/** Paragraphs, each as the lines that its writer meant: wraps are undone and bullets dropped. */
export function splitParagraphs(text: string): string[][] {
  return text.split(/\n\s*\n/).map((paragraph) => unwrap(paragraph.trim()));
}
