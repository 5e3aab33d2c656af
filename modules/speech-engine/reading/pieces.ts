import { toTokens } from "./notation";

/** The model takes 510 tokens, and hurries well before that. */
const MAX_PIECE_LENGTH = 400;
/** Each pattern ends where the next piece starts. */
const CUTS = [/[.!?…][”)]? /g, /[;:,—][”)]? /g, / /g];

function findCut(phonemes: string): number {
  const even = Math.ceil(phonemes.length / Math.ceil(phonemes.length / MAX_PIECE_LENGTH));
  const head = phonemes.slice(0, MAX_PIECE_LENGTH);
  for (const pattern of CUTS) {
    const [nearest] = Array.from(head.matchAll(pattern), (match) => match.index + match[0].length)
      .filter((end) => Math.abs(end - even) < even / 2)
      .sort((a, b) => Math.abs(a - even) - Math.abs(b - even));
    if (nearest !== undefined) return nearest;
  }
  return even;
}

/** Tokens in runs that the model can take. Numbers can make a chunk many times its own length. */
export function toPieces(phonemes: string): number[][] {
  const pieces: string[] = [];
  let rest = phonemes;
  while (rest.length > MAX_PIECE_LENGTH) {
    const end = findCut(rest);
    pieces.push(rest.slice(0, end).trim());
    rest = rest.slice(end);
  }
  return [...pieces, rest].filter(Boolean).map(toTokens);
}
