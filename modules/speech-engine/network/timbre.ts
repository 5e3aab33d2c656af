import type { Value } from "../graph/value";
import { STYLE_SIZE } from "../voices/voice";
import { styleAffine, type Styling } from "./adain";

/** Fitting this part brings a clone no closer, so it has no gradient, which saves a seventh. */
const SOURCE_PART = /\.noise_res\./;

/**
 * The reference styles the whole decoder by one vector. Ours gives each part a vector of its own,
 * and one layer free offsets besides, which lets a clone come closer to its speaker. The order is
 * stored in fingerprints.
 */
const PARTS = [
  /\.(encode|decode\.0)\./,
  /\.decode\.[12]\./,
  /\.decode\.3\./,
  SOURCE_PART,
  /\.resblocks\.[012]\./,
  /\.resblocks\.[345]\./,
];
const OFFSET_LAYER = "decoder.decode.3.norm2";
const OFFSETS = 1024;

/** A timbre is the parts' vectors, and from this index on the offsets. */
export const OFFSETS_START = PARTS.length * STYLE_SIZE;
export const TIMBRE_SIZE = OFFSETS_START + OFFSETS;

/** The timbre that styles the decoder as the reference does with `vector`. */
export function uniformTimbre(vector: Float32Array): Float32Array {
  const timbre = new Float32Array(TIMBRE_SIZE);
  for (const part of PARTS.keys()) timbre.set(vector, part * STYLE_SIZE);
  return timbre;
}

export function timbreStyling(timbre: Value): Styling {
  const row = timbre.reshape([1, -1]);
  return (norm) => {
    const start = PARTS.findIndex((part) => part.test(norm.path)) * STYLE_SIZE;
    const offsets =
      norm.path === OFFSET_LAYER ? row.slice(1, OFFSETS_START, TIMBRE_SIZE) : undefined;
    const style = row.slice(1, start, start + STYLE_SIZE);
    if (SOURCE_PART.test(norm.path)) style.derivedBy(() => []);
    return styleAffine(norm, style, offsets);
  };
}
