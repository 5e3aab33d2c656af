/** The model's vocabulary: a symbol's token is its index. "_" marks the ids that we never send. */
const VOCABULARY =
  "_;:,.!?__—…_()“” _______AI_____O_Q__T__W_Yᵊab_d_f_hijklmn_p__stuvw__zɑɐɒæ___ɔ____ðʤə__ɛɜ_" +
  "___ɡ_________ɪ_________ŋ______θ___ɹ_ɾ_____ʃ_ʧ_ʊ__ʌ________ʒʔ_______ˈˌː__________________ᵻ";

const TOKENS = new Map(Array.from(VOCABULARY, (symbol, token) => [symbol, token]));
TOKENS.delete("_");

export function toTokens(phonemes: string): number[] {
  return Array.from(phonemes, (symbol) => {
    const token = TOKENS.get(symbol);
    if (token === undefined) throw new Error(`The model has no token for "${symbol}".`);
    return token;
  });
}

export function fromTokens(tokens: ArrayLike<number>): string {
  let phonemes = "";
  for (let i = 0; i < tokens.length; i++) phonemes += VOCABULARY[tokens[i]];
  return phonemes;
}

/** The capitals are diphthongs: A eɪ, I aɪ, W aʊ, Y ɔɪ, O oʊ and the British Q əʊ. */
export const VOWELS = "AIOQWYaiuæɑɐɒɔəɛɜɪʊʌᵊᵻ";

const FLAPPED_T = new RegExp(`(?<=[${VOWELS}]ɹ?)t(?=[əᵊᵻɪi](?!n$)|O$)`, "g");

/** Americans flap a t between vowels, unless the second is stressed. */
export function withFlaps(phonemes: string): string {
  return phonemes.replace(FLAPPED_T, "ɾ");
}

/** The lexicons write the flap and the glottal stop. The model was trained on T and t for them. */
export function toModelNotation(phonemes: string): string {
  return phonemes.replace(/ɾ/g, "T").replace(/ʔ/g, "t");
}
