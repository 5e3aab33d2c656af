import type { Accent } from "@shared/voices/builtin-voices";
import type { Heteronyms } from "./heteronyms";
import { VOWELS } from "./notation";
import type { Pronouncer, Said } from "./pronouncer";
import { table } from "./spoken-forms/rule";
import type { Item } from "./words";

const STARTS_WITH_VOWEL = new RegExp(`^[ˈˌ]?[${VOWELS}]`);
const FIRST_VOWEL = new RegExp(`[${VOWELS}]`);
const PAUSE = /^[;:,.!?—…]/;
/** Before a hyphen these are prefixes, and not the note "re" or the "de" of a name. */
const PREFIXES = table("re: ɹˌi; pre: pɹˌi; de: dˌi; bi: bˌI; tri: tɹˌI");

const isCapitals = (item?: Item): boolean => /^[A-Z][A-Z']*$/.test(item?.text ?? "");

/** Whether the word stands in a run of capitals that has more in it than acronyms. */
function isShouted(items: Item[], index: number, pronouncer: Pronouncer): boolean {
  if (!isCapitals(items[index])) return false;
  return [-1, 1].some((step) => {
    const near = [1, 2, 3]
      .map((distance) => items[index + step * distance])
      .filter((item) => item?.isWord);
    const end = near.findIndex((item) => !isCapitals(item));
    return near.slice(0, end < 0 ? undefined : end).some(({ text }) => pronouncer.isOrdinary(text));
  });
}

/** "Plan A" and "a, b or c" hold the letter. "A dog" and "Once Upon A Time" hold the article. */
function isLetterA(items: Item[], index: number): boolean {
  const [previous, next] = [items[index - 1], items[index + 1]];
  if (next === undefined || /^[;:,.!?)”]/.test(next.text)) return true;
  if (items[index].text === "a") return false;
  return next.gap === "-" || (previous?.isWord === true && !/^[A-Z]/.test(next.text));
}

/** The words whose sound hangs on the next one. `next` is undefined before a pause. */
function weakForm(word: string, next: string | undefined, accent: Accent): string | undefined {
  const isBeforeVowel = next !== undefined && STARTS_WITH_VOWEL.test(next);
  switch (word) {
    case "a":
      return "ɐ";
    case "an":
      return "ɐn";
    case "i":
      return "ˌI";
    case "the":
      return isBeforeVowel ? "ði" : "ðə";
    case "to":
      if (next === undefined) return accent === "gb" ? "tuː" : "tu";
      return isBeforeVowel ? "tʊ" : "tə";
    case "in":
      return next === undefined ? "ˈɪn" : "ɪn";
    default:
      return undefined;
  }
}

/** The model learned that a capital gives a small word a light stress: "It is", "You may". */
function withCapitalStress({ text, phonemes }: Said): Said {
  const isLight = /^[A-Z]/.test(text) && !/[ˈˌ]/.test(phonemes);
  return { text, phonemes: isLight ? phonemes.replace(FIRST_VOWEL, "ˌ$&") : phonemes };
}

/** Says each item in its place in the sentence. It goes backwards, as words hang on the next. */
export function sayItems(
  items: Item[],
  accent: Accent,
  pronouncer: Pronouncer,
  heteronyms: Heteronyms,
): Said[] {
  function sayWord(index: number, next: string | undefined): Said {
    const { text } = items[index];
    const lower = text.toLowerCase();
    if (lower === "a" && isLetterA(items, index)) return pronouncer.spell(text);
    const prefix = items[index + 1]?.gap === "-" ? PREFIXES.get(lower) : undefined;
    const phonemes = prefix ?? weakForm(lower, next, accent) ?? heteronyms(items, index, accent);
    if (phonemes !== undefined) return { text, phonemes };
    const setting = {
      isShouted: isShouted(items, index, pronouncer),
      isBeforePause: next === undefined,
    };
    return withCapitalStress(pronouncer.say(text, setting));
  }

  const said = new Array<Said>(items.length);
  let next: string | undefined;
  for (let index = items.length - 1; index >= 0; index--) {
    const { text, isWord } = items[index];
    said[index] = isWord ? sayWord(index, next) : { text, phonemes: text };
    if (isWord) next = said[index].phonemes;
    else if (PAUSE.test(text)) next = undefined;
  }
  return said;
}
