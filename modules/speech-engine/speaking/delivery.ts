import type { Random } from "../random";
import { sum } from "../vectors";
import { STYLE_SIZE } from "../voices/voice";
import { ENGLISH_VOICES, type VoicePack } from "../voices/voice-pack";

/** How far a take strays from its voice, as a share of the spread between voices. */
const STRAY = 0.6;

/** The length at which the voices are compared: a typical sentence. */
const TOKEN_COUNT = 88;

/**
 * A take's way of saying things, to add to a voice's prosody: a random mix of the ways in which the
 * English voices differ from their mean. It moves lengths and melody, and leaves the timbre alone.
 */
export function drawDelivery(pack: VoicePack, random: Random): Float32Array {
  const draws = random.gaussians(ENGLISH_VOICES.length);
  // With weights that sum to zero, a mix of the voices is a mix of their deviations. With a fixed
  // length, no seed strays further than another.
  const mean = sum(draws) / draws.length;
  const weights = draws.map((draw) => draw - mean);
  const scale = STRAY / Math.hypot(...weights);

  const delivery = new Float32Array(STYLE_SIZE);
  ENGLISH_VOICES.forEach((key, v) => {
    pack.style(key, TOKEN_COUNT).prosody.forEach((x, i) => (delivery[i] += x * weights[v] * scale));
  });
  return delivery;
}
