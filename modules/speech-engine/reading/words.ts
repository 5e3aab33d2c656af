import { toPlainLetters } from "@shared/text/alphabet";
import { cleanCharacters } from "@shared/text/characters";
import type { Accent } from "@shared/voices/builtin-voices";
import { toSpokenForm } from "./spoken-forms";
import { table } from "./spoken-forms/rule";

/** A word, or a punctuation mark that the model knows. */
export interface Item {
  text: string;
  isWord: boolean;
  /** What stands between this and the item before. */
  gap: "" | " " | "-";
}

/** Without their accents these would be other words. */
const RESPELLED = table(`résumé resumé: rezumay; résumés resumés: rezumays; exposé: expozay;
  rosé: rozay; pâté paté: pahtay; saké: sahkay; lamé: lahmay`);

const ITEM = /[Ⓐ-Ⓩ]+(?:'?s\b)?|[A-Za-z]+(?:'[A-Za-z]+)*(?:(?<=[a-z]{2}in)'(?!\w))?|[;:,.!?—…"()]/g;

function gapBetween(between: string, previous: Item | undefined, isWord: boolean): Item["gap"] {
  if (previous === undefined) return "";
  if (previous.isWord && isWord) return between === "-" ? "-" : " ";
  const needsSpace = isWord && /[;:,.!?…)]/.test(previous.text);
  return needsSpace || between.includes(" ") ? " " : "";
}

/** The text as the words and marks that will be said, in order. */
export function toItems(text: string, accent: Accent): Item[] {
  const respelled = cleanCharacters(text)
    .replace(/(?<=\d ?)[º˚]/g, "°")
    .replace(/[A-Za-zâé]+/g, (word) => RESPELLED.get(word.toLowerCase()) ?? word);
  const spoken = toSpokenForm(toPlainLetters(respelled).replace(/\s+/g, " "), accent);
  const items: Item[] = [];
  let end = 0;
  for (const match of spoken.matchAll(ITEM)) {
    const [written] = match;
    const previous = items.at(-1);
    const isWord = /^[A-Za-zⒶ-Ⓩ]/.test(written);
    const gap = gapBetween(spoken.slice(end, match.index), previous, isWord);
    end = match.index + written.length;
    // A row of marks says no more than three of them do.
    const isSurplus = !isWord && items.slice(-3).filter((item) => !item.isWord).length === 3;
    if (!isWord && (written === previous?.text || isSurplus)) continue;
    const opens = previous === undefined || gap === " " || /[(—]/.test(previous.text);
    items.push({
      text: written === '"' ? (opens && /\S/.test(spoken[end] ?? "") ? "“" : "”") : written,
      isWord,
      gap: /[;:,.!?)]/.test(written) ? "" : gap,
    });
  }
  return items;
}
