import { wordSet } from "@shared/text/word-lists";
import type { Accent } from "@shared/voices/builtin-voices";
import { toBritish } from "./british";
import { unmark } from "./letters";
import { capitalised, type Lexicon } from "./lexicon";
import { VOWELS } from "./notation";
import type { SpellingModel } from "./spelling-model";
import { addS, inflect } from "./suffixes";

export interface Said {
  /** The word as it is said: "U S B" for one that is spelled. */
  text: string;
  phonemes: string;
}

interface Setting {
  /** Among other words in capitals, where capitals do not mark an acronym. */
  isShouted: boolean;
  isBeforePause: boolean;
}

/** Among lower-case words, these in capitals are emphasis. Any other pair of capitals is spelled. */
const SHORT_WORDS = wordSet(
  "an as at be by do go he hi if in is me my no of oh ok on or so to up we",
);
/** Acronyms that are spelled although they look like words. */
const SPELLED =
  wordSet(`ADA AKA API ATM CEO CIA DIY DOJ EPA ETA EULA FAQ FDA IMO IOU IPA IPO IRA LED
  NYC OTP PTO RIP ROI SAT SUV UAE UFO USA WHO ACLU NCAA UCLA USDA IEEE`);
/** Letters. No word is longer, and the search for a pronunciation should stay short. */
const LONGEST_GUESS = 24;
const LONGEST_ACRONYM = 6;
const DRAWN_OUT = /([a-z])\1{2,}/i;
/** The joins in "iPhone", "PowerPoint" and "XMLParser", but not in "McKay" or "CDs". */
const CAMEL_JOIN = /(?<=[a-z])(?<!^Ma?c)(?=[A-Z])|(?<=[A-Z])(?=[A-Z][a-z]{2})/;
const HAS_VOWEL = new RegExp(`[${VOWELS}]`);
/** Syllables that an English speaker could attempt, which tells UNESCO from HSBC. */
const PRONOUNCEABLE =
  /^(?:[^aeiou]|[bcfgps]l|[bcdfgpt]r|[cstw]h|s[ckmnptw]|str)?(?:[aeiouy]{1,2}[^aeiouy]{1,3})*?[aeiouy]{1,2}(?:[^aeiouy]|[lnrs][cdkpt]|[^aeiouy]s|[cst]h|ng)?$/;

/** Pronounces one word at a time, whether or not anyone has seen it before. */
export class Pronouncer {
  constructor(
    private readonly accent: Accent,
    private readonly lexicon: Lexicon,
    private readonly spellingModel: SpellingModel,
  ) {}

  say(word: string, setting: Setting): Said {
    const acronym = /^([A-Z]{2,}|[Ⓐ-Ⓩ]+|[A-Za-z](?='s$))('?s)?$/.exec(word);
    if (acronym && this.isSpelled(acronym[1], setting.isShouted)) {
      const { text, phonemes } = this.spell(unmark(acronym[1]));
      const ending = acronym[2] ?? "";
      return { text: text + ending, phonemes: ending ? addS(phonemes, this.accent) : phonemes };
    }
    if (word.length === 1) return this.spell(word);
    const phonemes = this.known(word, setting.isBeforePause);
    if (phonemes === "") return this.spell(word);
    return phonemes === undefined ? this.unknown(word, setting) : { text: word, phonemes };
  }

  /** Letters by name, with the main stress on the last. */
  spell(word: string): Said {
    const letters = word.toUpperCase().match(/[A-Z]/g) ?? [];
    const names = letters.map((letter) => this.lexicon(letter)).join("");
    return { text: letters.join(" "), phonemes: names.replace(/ˈ(?=[^ˈ]*ˈ)/g, "ˌ") };
  }

  /** Whether this is an everyday word, and not a name or an acronym. */
  isOrdinary(word: string): boolean {
    const lower = word.toLowerCase();
    if (lower.length <= 2) return SHORT_WORDS.has(lower);
    const find = (spelling: string): string | undefined => this.lexicon(spelling);
    return !SPELLED.has(word) && Boolean(find(lower) ?? inflect(lower, this.accent, find));
  }

  /** From the lexicon, directly or by a suffix. "" means that the word is spelled. */
  private known(word: string, isBeforePause = false): string | undefined {
    const forms = this.entry(word)?.split(",");
    if (forms !== undefined) return isBeforePause ? forms[forms.length - 1] : forms[0];
    const lower = word.toLowerCase();
    const fromStem = (find: Lexicon): string | undefined =>
      inflect(lower, this.accent, (stem) => find(stem)?.split(",")[0]);
    const anyStem: Lexicon = (stem) => {
      const cased = /^[A-Z]/.test(word) ? capitalised(stem) : stem;
      return lower.includes("'") ? this.known(cased) : this.entry(cased);
    };
    // Ordinary stems come before names, or "tomatoes" would be from a Mr Tomatoe.
    return (lower.includes("'") ? undefined : fromStem(this.lexicon)) ?? fromStem(anyStem);
  }

  private entry(word: string): string | undefined {
    const lower = word.toLowerCase();
    for (const spelling of new Set([word, lower, capitalised(word), word.toUpperCase()])) {
      const entry = this.lexicon(spelling);
      // An acronym's "spell it" is not for the word that it looks like: "US" and "us", when shouted.
      if (entry || (entry === "" && !this.lexicon(lower))) return entry;
    }
    return undefined;
  }

  private isSpelled(letters: string, isShouted: boolean): boolean {
    if (!/^[A-Z]{2}/.test(letters)) return true;
    const lower = letters.toLowerCase();
    const isCommonWord =
      letters.length === 2 ? SHORT_WORDS.has(lower) : Boolean(this.lexicon(lower));
    if (isShouted && (isCommonWord || /^(?:IT|US|AM)$/.test(letters))) return false;
    if (SPELLED.has(letters)) return true;
    const entry = this.lexicon(letters);
    if (entry !== undefined) return entry === "";
    if (letters.length <= (isShouted ? 2 : 3)) return !isCommonWord;
    if (this.known(letters) || letters.length > LONGEST_ACRONYM) return false;
    return letters.length === 3 || !PRONOUNCEABLE.test(lower);
  }

  private unknown(word: string, setting: Setting): Said {
    const possessive = /^(.+)'s$/i.exec(word);
    if (possessive) {
      const { text, phonemes } = this.say(possessive[1], setting);
      return { text: `${text}'s`, phonemes: addS(phonemes, this.accent) };
    }
    const parts = word
      .split(CAMEL_JOIN)
      .flatMap((part) => part.match(new RegExp(`.{1,${LONGEST_GUESS}}`, "g")) ?? []);
    if (parts.length > 1) {
      const said = parts.filter((part) => /\w/.test(part)).map((part) => this.say(part, setting));
      return {
        text: said.map(({ text }) => text).join(" "),
        phonemes: said.map(({ phonemes }) => phonemes).join(" "),
      };
    }
    // "Sooo" and "yesss" are drawn-out words, and "zzz" is not.
    if (DRAWN_OUT.test(word) && new Set(word).size > 1) {
      const short = ["$1$1", "$1"]
        .map((kept) => word.replace(new RegExp(DRAWN_OUT, "gi"), kept))
        .find((spelling) => this.isOrdinary(spelling));
      const phonemes = short && this.known(short);
      if (phonemes) return { text: word, phonemes };
    }
    const letters = word.toLowerCase().replace(/'/g, "");
    const guess = /[aeiouy]/.test(letters) ? this.spellingModel(letters) : "";
    if (!HAS_VOWEL.test(guess)) return this.spell(word);
    return { text: word, phonemes: this.accent === "gb" ? toBritish(guess, letters) : guess };
  }
}
