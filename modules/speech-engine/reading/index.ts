import { assertEnglish } from "@shared/text/alphabet";
import { cleanCharacters } from "@shared/text/characters";
import type { Accent } from "@shared/voices/builtin-voices";
import type { ReadingAssetName } from "./assets";
import { toBritish } from "./british";
import { openHeteronyms } from "./heteronyms";
import { type Lexicon, openLexicon } from "./lexicon";
import { toModelNotation } from "./notation";
import { sayItems } from "./phrasing";
import { toPieces } from "./pieces";
import { Pronouncer } from "./pronouncer";
import { openSpellingModel } from "./spelling-model";
import { toItems } from "./words";

export interface Reading {
  /** The text as it will be said. */
  words: string;
  phonemes: string;
  /** Token ids, without the 0 at each end: one run of the model for each piece. */
  pieces: number[][];
}

export interface Reader {
  /** Equal text and accent give an equal reading. Words in another script are a `UserError`. */
  read(text: string, accent: Accent): Promise<Reading>;
}

export function createReader(readAsset: (name: ReadingAssetName) => Promise<Uint8Array>): Reader {
  /** Opens an asset on first use. A failed read is tried again by the next reading. */
  function lazily<T>(name: ReadingAssetName, open: (bytes: Uint8Array) => T): () => Promise<T> {
    let opening: Promise<T> | undefined;
    return () =>
      (opening ??= readAsset(name)
        .then(open)
        .catch((error: unknown) => {
          opening = undefined;
          throw error;
        }));
  }

  const american = lazily("lexicon-us", openLexicon);
  const british = lazily("lexicon-gb", openLexicon);
  const spellingModel = lazily("spelling-model", openSpellingModel);
  const heteronyms = lazily("heteronyms", openHeteronyms);

  /** Most names are only in the American lexicon, so the British one falls back on it. */
  async function lexiconFor(accent: Accent): Promise<Lexicon> {
    if (accent === "us") return american();
    const [own, fallback] = await Promise.all([british(), american()]);
    return (word) => {
      const entry = own(word);
      const borrowed = entry === undefined ? fallback(word) : undefined;
      return entry ?? (borrowed && toBritish(borrowed, word));
    };
  }

  return {
    async read(text, accent) {
      assertEnglish(cleanCharacters(text));
      const [lexicon, guess, choose] = await Promise.all([
        lexiconFor(accent),
        spellingModel(),
        heteronyms(),
      ]);
      const items = toItems(text, accent);
      const said = sayItems(items, accent, new Pronouncer(accent, lexicon, guess), choose);
      const phonemes = toModelNotation(
        items.map(({ gap }, index) => (gap && " ") + said[index].phonemes).join(""),
      );
      return {
        words: items.map(({ gap }, index) => gap + said[index].text).join(""),
        phonemes,
        pieces: toPieces(phonemes),
      };
    },
  };
}
