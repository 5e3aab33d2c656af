import { spell } from "../letters";
import { digits, START } from "./number-words";
import { anyCase, pattern, phrase, type Rule } from "./rule";

/** Digit by digit, with a pause between the groups. */
function sayGroups(number: string): string {
  const groups = (number.match(/\d+|[A-Z]+/g) ?? []).map((group, index) => {
    if (/^[A-Z]/.test(group)) return group.length === 1 ? spell(group) : group;
    return index < 2 && /^[89]00$/.test(group) ? `${digits(group[0])} hundred` : digits(group);
  });
  return phrase(number.startsWith("+") && "plus", groups.join(", "));
}

/** Words after which a number names something and counts nothing. */
const LABEL = String.raw`(?:ending(?: in| with)?|pin|code|zip|passcode|otp|extension|account|acct\.?|routing|tracking|reference|invoice|order|ticket|serial|policy|confirmation|id|isbn|box|(?:tele)?phone|fax)`;
const CALL = "(?:call|dial|text|ring)";

export const TELEPHONE_RULES: Rule[] = [
  [pattern`${START}1-8\d\d(?:-[A-Z\d]+)+\b`, ([number]) => sayGroups(number)],
  [
    pattern`${START}(?:\+\d{1,3}[ .-]?|1[.-])?(?:\(\d{3}\)[ -]?|\d{3}[ .-])\d{3}[ .-]\d{4}(?:-\d{1,4})?\b`,
    ([number]) => sayGroups(number),
  ],
  // International numbers, and national ones that start with a zero.
  [
    pattern`${START}(?:\+\d{1,3}(?: ?\(\d{1,4}\))?|\(0\d{2,4}\)|0\d{2,4})(?:[ -]?\d{1,8}){1,5}\b`,
    ([number]) => (number.replace(/\D/g, "").length >= 9 ? sayGroups(number) : undefined),
  ],
  // Card numbers, and three or more groups that are not a date.
  [
    pattern`${START}(?:\d{4}(?: \d{4}){3}|(?<!\d-)\d{3}-\d{1,4}(?:-\d{1,7}){1,4})\b`,
    ([number]) => sayGroups(number),
  ],
  // "555-0123" is a phone number, and "500-1000" is a range.
  [pattern`${START}(?<![$£€])(?!\d\d0-[1-9]\d\d0)\d{3}-\d{4}\b`, ([number]) => sayGroups(number)],
  [
    anyCase`\b(${LABEL}(?: number)?(?: is|:)? )(#?)(\d{3,}(?:-\d+)*)\b(?![,.]\d|%)`,
    ([, label, hash, number], { before, after }) => {
      const isCount =
        !hash && /^ (?!is|was|has)[a-z]+s\b/.test(after) && /^(?:order|box) $/i.test(label);
      const isYear =
        /^(?:19|20)\d\d$/.test(number) &&
        /^(?:ending|policy)/i.test(label) &&
        /year|term|period/i.test(before);
      return isCount || isYear ? undefined : phrase(label + (hash && "number"), sayGroups(number));
    },
  ],
  [
    anyCase`\b(${CALL} )(911|999|112|111|311|411|988|\d{5,})\b`,
    ([, verb, number]) => verb + digits(number),
  ],
];
