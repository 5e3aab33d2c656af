import { table } from "../spoken-forms/rule";

/** The small words, by the part that they play. Most of what tells a verb from a noun is here. */
const CLOSED_CLASSES = table(
  `
  a an the another every each no any some: determiner; this that these those: pointer;
  my your our their its his whose: possessive; her: her; i we you they: subject; he she: singular;
  it: it; me us them him myself yourself himself herself itself themselves ourselves: object;
  will would can could shall should may might must cannot can't won't wouldn't couldn't shouldn't
  i'll we'll you'll he'll she'll they'll it'll let's please: modal;
  do does did don't doesn't didn't: do; to: to; not never: not;
  is are was were be been being am isn't aren't wasn't weren't it's that's i'm you're we're they're
  he's she's there's what's: be;
  have has had having haven't hasn't hadn't i've we've you've they've: have; of: of;
  in on at by for from with into onto over under about after before between through during without
  against among upon within across near per: preposition;
  up down out off away back together: particle; and or but nor: conjunction;
  who which: relative; how what when where why if because while although whether as than: opener;
  very so too quite more most less rather pretty: degree;
  also often always just still now then already sometimes ever even again soon: adverb;
  one two three four five six seven eight nine ten twenty thirty hundred thousand million first
  second third many several few both all: number;
  new old good bad big small great high low long short large little own other last next main best
  full whole same: adjective;
  someone everyone nobody anyone something everything nothing anything: indefinite;
  make makes made let lets help helps helped: causative`.replace(/\n\s*/g, " "),
);

const ENDINGS: [RegExp, string][] = [
  [/'s$/, "possessive"],
  [/..ly$/, "adverb"],
  [/..ing$/, "-ing"],
  [/..ed$/, "-ed"],
  [/..(?:al|ic|ous|ive|ful|less|able|ible|ary|est|ian)$/, "adjective"],
  [/..(?:ion|ment|ness|ity|ance|ence|ship|ism|ure)$/, "-tion"],
  [/.[^su]s$/, "-s"],
];

/** A rough part of speech, from the word alone. */
export function wordClass(word: string): string {
  if (!/^[A-Za-zⒶ-Ⓩ]/.test(word)) return word;
  const lower = word.toLowerCase();
  const closed = CLOSED_CLASSES.get(lower);
  if (closed !== undefined) return closed;
  if (/^[A-ZⒶ-Ⓩ]/.test(word) && !lower.endsWith("'s")) return "name";
  return ENDINGS.find(([ending]) => ending.test(lower))?.[1] ?? "word";
}
