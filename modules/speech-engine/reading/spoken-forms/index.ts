import { startsSentence } from "@shared/text/sentences";
import type { Accent } from "@shared/voices/builtin-voices";
import { INITIALS_RULES, LABEL_RULES, SHORTENING_RULES, TITLE_RULES } from "./abbreviations";
import { DATE_RULES, MONTH_RULES, WEEKDAY_RULES } from "./dates";
import { INTERNET_RULES } from "./internet";
import { MEASURE_RULES, UNIT_RULES } from "./measures";
import { MONEY_RULES } from "./money";
import { FRACTION_RULES, NUMBER_RULES, SIGN_RULES, VERSION_RULES } from "./numbers";
import { HOUSE_NUMBER_RULES, PLACE_RULES } from "./places";
import { ROMAN_NUMERAL_RULES } from "./roman-numerals";
import type { Rule } from "./rule";
import { COMPARISON_RULES, SYMBOL_RULES } from "./symbols";
import { TELEPHONE_RULES } from "./telephone";
import { TIME_RULES } from "./times";
import { PERIOD_RULES, YEAR_RULES } from "./years";

const DIGIT = /\d/;
const ANYTHING = /./;

/**
 * Each rule rewrites the whole text in turn, so the most particular kinds come first. A kind is
 * skipped when the text lacks what it needs, which spares prose the compiling of most patterns.
 */
const KINDS: [needs: RegExp, rules: Rule[]][] = [
  [/[.@#:]\S/, INTERNET_RULES],
  [ANYTHING, SIGN_RULES],
  [DIGIT, COMPARISON_RULES],
  [DIGIT, LABEL_RULES],
  [DIGIT, TELEPHONE_RULES],
  [ANYTHING, WEEKDAY_RULES],
  [DIGIT, DATE_RULES],
  [ANYTHING, MONTH_RULES],
  [DIGIT, PERIOD_RULES],
  [DIGIT, TIME_RULES],
  [DIGIT, MONEY_RULES],
  [/ [IVXL]/, ROMAN_NUMERAL_RULES],
  [DIGIT, HOUSE_NUMBER_RULES],
  [ANYTHING, PLACE_RULES],
  [ANYTHING, TITLE_RULES],
  [DIGIT, VERSION_RULES],
  [DIGIT, MEASURE_RULES],
  [ANYTHING, UNIT_RULES],
  [ANYTHING, SHORTENING_RULES],
  [ANYTHING, INITIALS_RULES],
  [DIGIT, FRACTION_RULES],
  [DIGIT, YEAR_RULES],
  [DIGIT, NUMBER_RULES],
  [ANYTHING, SYMBOL_RULES],
];

/** Characters on each side that a rule may look at. */
const CONTEXT_LENGTH = 60;
const WORD_CHARACTER = /[A-Za-z\dⒶ-Ⓩ]/;

const touch = (left: string, right: string): boolean =>
  WORD_CHARACTER.test(left.slice(-1)) && WORD_CHARACTER.test(right.slice(0, 1));

/** Whether the dot that a rule took with an abbreviation was also the sentence's full stop. */
function tookFullStop(written: string, said: string, after: string): boolean {
  if (!written.endsWith(".") || /[ .]$/.test(said)) return false;
  return /^["')]*$/.test(after) || startsSentence(/^["')]* (\S+)/.exec(after)?.[1] ?? "");
}

function applyRule(text: string, [pattern, say]: Rule, accent: Accent): string {
  let result = "";
  let done = 0;
  for (const match of text.matchAll(pattern)) {
    const end = match.index + match[0].length;
    const before = text.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index);
    const after = text.slice(end, end + CONTEXT_LENGTH);
    const said = say(
      Array.from(match, (group) => group ?? ""),
      { accent, before, after },
    );
    if (said === undefined) continue;
    result += text.slice(done, match.index) + (touch(before, said) ? " " : "") + said;
    result += tookFullStop(match[0], said, after) ? "." : touch(said, after) ? " " : "";
    done = end;
  }
  return result + text.slice(done);
}

/** Rewrites plain-lettered text so that only words and punctuation are left to say. */
export function toSpokenForm(text: string, accent: Accent): string {
  let spoken = text;
  for (const [needs, rules] of KINDS) {
    if (needs.test(spoken)) for (const rule of rules) spoken = applyRule(spoken, rule, accent);
  }
  return spoken;
}
