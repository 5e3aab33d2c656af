import { SENTENCE_STARTERS } from "@shared/text/word-lists";
import { spell } from "../letters";
import { cardinal, digits } from "./number-words";
import { anyCase, pattern, phrase, type Rule, table } from "./rule";

const MARKS =
  table(`.: dot; /: slash; \\: backslash; -: dash; _: underscore; @: at; ?: question mark;
  =: equals; &: ampersand; #: hash; %: percent; +: plus; ~: tilde`).set(":", "colon");
/** Endings of domains and files that are said as words. Other short ones are spelled. */
const ENDINGS = table(`com: com; org: org; net: net; gov: gov; co: co; me: me; app: app; dev: dev;
  biz: biz; zip: zip; doc: doc; gif: gif; jpg: jpeg; log: log`);

const NAME = "[A-Za-z\\d][A-Za-z\\d-]{0,62}";
const ENDING =
  "[a-z][a-z\\d]{1,2}|COM|ORG|NET|info|tech|site|shop|blog|wiki|cloud|store|online|html|docx|xlsx|pptx|jpeg|json|yaml|webp|epub|flac";
const PATH = String.raw`(?:[^\s"<>()]*[^\s"<>().,;:!?'])`;

function sayPart(part: string, isEnding: boolean): string {
  // Names are rarely round numbers by chance: "rtx-6000", but "user123".
  if (/^\d/.test(part)) return /^[1-9]0{1,3}$/.test(part) ? cardinal(part, "us") : digits(part);
  if (!/^[a-z]/i.test(part)) return MARKS.get(part) ?? "";
  const lower = part.toLowerCase();
  if (isEnding && ENDINGS.has(lower)) return ENDINGS.get(lower) ?? part;
  const isSpelled = /^(?:https?|www|.)$/.test(lower) || (isEnding && part.length <= 3);
  return isSpelled ? spell(part) : part;
}

function sayAddress(address: string): string {
  const parts = address.match(/[A-Za-z]+|\d+|./g) ?? [];
  const isEnding = (index: number): boolean =>
    parts[index - 1] === "." && (parts[index + 1] ?? "/") === "/";
  return phrase(...parts.map((part, index) => sayPart(part, isEnding(index))));
}

export const INTERNET_RULES: Rule[] = [
  [anyCase`\b(?:(?:https?|ftp|file)://|www\.)${PATH}`, ([url]) => sayAddress(url)],
  [
    pattern`(?<![\w.+&-])[\w.+&-]{1,64}@${NAME}(?:\.${NAME})+(?:/${PATH}?)?`,
    ([mail]) => sayAddress(mail),
  ],
  // Domains and file names. "p.m.est", "5.5kg" and "done.see you" are neither.
  [
    pattern`(?<![\w.-])(?![\d.:]*[a-z]?\.[a-z]\b|[\d.]+[a-z]+\b(?!\.[a-z]))(?:\w[\w-]{0,62}\.){1,6}(${ENDING})\b(?:/${PATH}?)?`,
    ([name, ending]) =>
      /^(?:sq|cu|fl)\./.test(name) ||
      (SENTENCE_STARTERS.has(ending) && /^[a-z]+\.[a-z]+$/.test(name))
        ? undefined
        : sayAddress(name),
  ],
  [pattern`\b\d{1,3}(?:\.\d{1,3}){3}\b(?!\.\d)`, ([ip]) => ip.split(".").map(digits).join(" dot ")],
  [/(?<![\w#&])#(?=[A-Za-z]{2})/g, () => "hashtag"],
  [/(?<=^| )\.(?=(?:com|org|net|NET|pdf|zip)\b)/g, () => "dot"],
];
