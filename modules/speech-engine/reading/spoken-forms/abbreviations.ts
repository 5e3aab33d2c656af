import { spell } from "../letters";
import { anyOf, pattern, type Rule, table } from "./rule";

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
  a/c: ${spell("AC")}; 24/7: twenty-four seven; 50/50: fifty-fifty; 9/11: nine eleven;
  401k 401(k): four oh one ${spell("K")}; ph.d phd: ${spell("PhD")}`);

export const TITLE_RULES: Rule[] = [
  [
    pattern("i")`\b(${anyOf(TITLES.keys())})(?:\. ?| )(?=[A-Z&])`,
    ([written, title], { after }) => {
      // Without a dot, "MS Word" and "ft Lee" are no titles, and "Mr and Mrs" needs no name.
      const isTyped = /^[A-Z][a-z]/.test(title) || (written.includes(".") && title !== "ft");
      const isTitle =
        /^mrs?$/i.test(title) || (isTyped && (/^[A-Z]/.test(after) || /^dr/i.test(title)));
      return isTitle
        ? `${TITLES.get(title[0].toUpperCase() + title.slice(1).toLowerCase())} `
        : undefined;
    },
  ],
  [
    pattern()`\b(${anyOf(DOTTED_TITLES.keys())})\. (?=[A-Z])`,
    ([, title]) => `${DOTTED_TITLES.get(title)} `,
  ],
];

export const LABEL_RULES: Rule[] = [
  [
    pattern("i")`(?<![\w.']|\d )(${anyOf(LABELS.keys())})\. ?(?=#?\d)`,
    ([, label]) => `${LABELS.get(label.toLowerCase())} `,
  ],
  [/\b(?:Apt|Ste|Rm|Vol|Ext)(?= #?\d)/g, ([label]) => LABELS.get(label.toLowerCase())],
];

export const SHORTENING_RULES: Rule[] = [
  [
    pattern("i")`(?<![\w./$£€])(${anyOf(SHORTENINGS.keys())})(?![\w/])(\.?)`,
    ([, short, dot]) =>
      `${SHORTENINGS.get(short.toLowerCase())}${/^(?:vs|e\.g|i\.e|cf)$/i.test(short) && dot ? " " : ""}`,
  ],
  [/(?<=& |and )[Cc]o\b\.?(?!-)|(?<=[a-z] )Co\./g, () => "Company"],
  [/(?<=[a-z] )v\.? (?=[A-Z])/g, () => "versus "],
  [/\bet al\./g, () => "et al"],
  [/\bw\/(?= ?\w)/g, () => "with"],
];

export const INITIALS_RULES: Rule[] = [
  [/(?<![\w.])(?:[A-Za-z]\.){1,7}[A-Za-z]\b\.?/g, ([letters]) => spell(letters)],
  // The initial of a name, whose dot is no full stop.
  [/(?<![\w'-])([A-Z])\.(?= [A-Z])/g, ([, letter]) => spell(letter)],
  [/\b([A-Z]{1,2})&([A-Z]{1,2})\b/g, ([, a, b]) => `${spell(a)} and ${spell(b)}`],
];
