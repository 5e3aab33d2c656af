/** A set from words with spaces between them, which keeps long lists short on the page. */
export function wordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Words that lead into what follows, so a phrase may start with one and seldom ends with one. */
export const LEADING_WORDS = wordSet(`
  a an the and or but nor of to in into on at by for from with as than that which who whose when
  where while because although if unless until my your our their its is are was were`);

/** Abbreviations that stand before a name, and so never end a sentence. */
export const TITLES = wordSet(`
  mr mrs ms mx messrs dr prof rev fr hon pres gov sen rep gen col maj capt lt sgt cpl pvt adm cmdr
  det insp supt st mt vs v e.g i.e cf viz attn`);

/** Abbreviations only when a number follows: "No. 5", but "No. We left." */
export const NUMBER_LABELS = wordSet(`
  no nos n° p pp pg fig figs vol vols ch chap sec para eq ext tel ref apt ste rm est ca c ver
  jan feb mar apr jun jul aug sep sept oct nov dec mon tue tues wed thu thur thurs fri sat sun`);

/** Abbreviations that may or may not end a sentence. */
export const ABBREVIATIONS = wordSet(`
  co corp inc ltd bros jr sr esq etc al approx dept univ assn govt misc ave blvd rd ln ct hwy pkwy
  sq ft oz lb lbs tsp tbsp qt pt yd hr hrs min mins mo yr yrs ph.d jan feb apr aug sep sept oct nov
  dec mon tue tues thu thur thurs fri calif fla incl excl qty appt asst mgr`);

/** With a capital after an abbreviation, one of these starts a sentence where a name would not. */
export const SENTENCE_STARTERS = wordSet(`
  a an the i we you he she it they there here this that these those my our your his her their its
  how what when where which who why is are was were do does did can could would should have has and
  but or so yet if in on at for as after before then now next however please thanks thank let's
  don't no not yes some many most all each every one add mix stir bake see call come bring`);
