import { spell } from "../letters";
import { capitalised } from "../lexicon";
import { anyCase, anyOf, type Context, pattern, type Rule, table } from "./rule";

/** Before a name, with or without a dot. */
const TITLES = table(`Mr: Mister; Mrs: Missus; Ms: Miz; Mx: Mix; Dr: Doctor; Prof: Professor;
  St: Saint; Mt: Mount; Ft: Fort; Sgt: Sergeant; Capt: Captain; Lt: Lieutenant; Cpl: Corporal;
  Pvt: Private; Cmdr: Commander; Insp: Inspector; Supt: Superintendent; Gov: Governor; Fr: Father;
  Rev: Reverend`);
/** Before a name, and only with a dot: "Gen Z", "Sales Rep Ann". */
const DOTTED_TITLES = table(`Gen: General; Col: Colonel; Maj: Major; Sen: Senator; Adm: Admiral;
  Rep: Representative; Pres: President; Hon: Honorable; Det: Detective`);
/** Before a number, with a dot. */
const LABELS = table(`no: number; nos: numbers; p pg: page; pp: pages; fig: figure; figs: figures;
  vol: volume; ch chap: chapter; sec: section; art: article; para: paragraph; eq: equation;
  ext: extension; tel: telephone; ref: reference; apt: apartment; ste: suite; rm: room; ver: version;
  est: established; c ca: circa; inv: invoice; max: maximum; min: minimum`);
/** Anywhere, in any case, with or without a dot. */
const SHORTENINGS = table(`etc: et cetera; e.g: for example; i.e: that is; vs: versus; cf: compare;
  approx: approximately; dept: department; govt: government; misc: miscellaneous; jr: Junior;
  sr: Senior; inc: Incorporated; ltd: Limited; corp: Corporation; bros: Brothers; esq: Esquire;
  univ: University; assn: Association; attn: attention; acct: account; appt: appointment;
  asst: assistant; mgr: manager; qty: quantity; amt: amount; avg: average; incl: including;
  excl: excluding; bldg: building; hwy: highway; tsp: teaspoon; tbsp: tablespoon; lbs: pounds;
  hrs: hours; mins: minutes; yrs: years; pls plz: please; thx: thanks; tmrw: tomorrow; msg: message;
  ppl: people; w/o: without; b/c: because; c/o: care of; and/or: and or; n/a: not applicable;
  a/c: ${spell("AC")}; 24/7: twenty-four seven; 9/11: nine eleven;
  401k 401(k): four oh one ${spell("K")}; ph.d phd: ${spell("PhD")}`);

/** After a count, in lower case. */
const SIZES = table("lg: large; med: medium; sm: small");

/** Keeps a capital, which later rules read as the start of a sentence. */
function expand(words: Map<string, string>, written: string): string {
  const said = words.get(written.toLowerCase()) ?? written;
  return /^[A-Z]/.test(written) ? said[0].toUpperCase() + said.slice(1) : said;
}

function isTitle(title: string, hasDot: boolean, { before, after }: Context): boolean {
  // "Mr and Mrs" and "the Dr. will call" need no name.
  if (/^mrs?$/i.test(title) || (hasDot && /^dr$/i.test(title))) return true;
  // "20 ms. Then" is a measure, and "MS Word" has no dot.
  if (/^(?:ms|ft)$/i.test(title) && /\d ?$/.test(before)) return false;
  return /^[A-Z]/.test(after) && (hasDot ? title !== "ft" : /^[A-Z][a-z]/.test(title));
}

/** "I said no. 5 came" and "I like art. 2 of us paint" end a sentence with a plain word. */
const isPlainWord = (label: string, before: string): boolean =>
  label === "art" || (label === "no" && /\b(?:said|says?|is|was|or) $/.test(before));

function sayShortening([, short, dot]: string[], { after }: Context): string | undefined {
  // In capitals, these are more often acronyms of their own.
  if (/^(?:MSG|CF|AMT|TSP|PPL|SR|VS Code)\b/.test(short + dot + after) && short + dot !== "SR.")
    return undefined;
  // These lead into what follows, so the closing space keeps their dot from ending the sentence.
  const leads = dot && /^(?:vs|e\.g|i\.e|cf)$/i.test(short);
  return expand(SHORTENINGS, short) + (leads ? " " : "");
}

export const TITLE_RULES: Rule[] = [
  [
    anyCase`\b(${anyOf(TITLES.keys())})(?:(\.) ?| )(?=[A-Z&])`,
    ([, title, dot], context) =>
      isTitle(title, dot !== "", context) ? `${TITLES.get(capitalised(title))} ` : undefined,
  ],
  [
    pattern`\b(${anyOf(DOTTED_TITLES.keys())})\. (?=[A-Z])`,
    ([, title]) => `${DOTTED_TITLES.get(title)} `,
  ],
];

export const LABEL_RULES: Rule[] = [
  [
    anyCase`(?<![\w.'])(?!(?<=\d )(?:[pc]|min|sec)\.)(${anyOf(LABELS.keys())})\. ?(?=#?\d)`,
    ([, label], { before }) =>
      isPlainWord(label, before) ? undefined : `${expand(LABELS, label)} `,
  ],
  [/\b(?:Apt|Ste|Rm|Vol|Ext)(?= #?\d)/g, ([label]) => expand(LABELS, label)],
];

export const SHORTENING_RULES: Rule[] = [
  [anyCase`(?<![\w./$£€])(${anyOf(SHORTENINGS.keys())})(?![\w/])(\.?)`, sayShortening],
  [/(?<=& |and )[Cc]o\b\.?(?!-)|(?<=[a-z] )Co\./g, () => "Company"],
  [/(?<=[a-z] )v\.? (?=[A-Z])/g, () => "versus "],
  [/(?<=(?:st|nd|rd|th) )fl\b\.?/gi, () => "floor"],
  [/(?<=(?:dollars?|cents?|pounds?|pence|euros?)[ /])ea\b\.?/g, () => "each"],
  [/(?<=\d )(?:lg|med|sm)\b\.?/g, ([size]) => SIZES.get(size.replace(".", ""))],
  [/\bet al\./g, () => "et al"],
  [/\bw\/(?= ?\w)/g, () => "with"],
];

export const INITIALS_RULES: Rule[] = [
  [/(?<![\w.])(?:[A-Za-z]\.){1,7}[A-Za-z]\b\.?/g, ([letters]) => spell(letters)],
  // The initial of a name, whose dot is no full stop.
  [/(?<![\w'-])([A-Z])\.(?= [A-Z])/g, ([, letter]) => spell(letter)],
  [/\b([A-Z]{1,2})&([A-Z]{1,2})\b/g, ([, a, b]) => `${spell(a)} and ${spell(b)}`],
];
