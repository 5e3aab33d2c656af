import { uniformTimbre } from "../network/timbre";
import { pause } from "../pause";
import { evenMean, sum } from "../vectors";
import type { Untoned } from "../voices/cloned-voice";
import type { SoundAtlas } from "../voices/sound-atlas";
import { PACKED_VOICES, type VoicePack } from "../voices/voice-pack";
import { compare } from "./compare";
import type { Speaker } from "./speaker";

const TIMBRES = 5;
const PROSODIES = 3;

/** The length of text whose timbre a clone starts from: a long sentence. */
export const START_TOKENS = 128;

/** In decibels of distance: an octave of pitch, and each decibel of overall colour. */
const OCTAVE_COST = 2;
const COLOUR_COST = 0.1;

/** Clones speak with American phonemes. Two of those voices have a manner all their own. */
const hasPlainProsody = (key: string): boolean => key.startsWith("a") && !/nicole|santa/.test(key);

/** A blend of the model's voices that are nearest to the speaker, at the speaker's pitch. */
export async function startingVoice(
  pack: VoicePack,
  atlas: SoundAtlas,
  speaker: Speaker,
): Promise<Untoned> {
  const pitch = speaker.melody.median;
  const { low, high } = speaker.bands;
  const costs = [];
  for (const [i, key] of PACKED_VOICES.entries()) {
    await pause();
    const { overall, distance } = compare(speaker, atlas.spectra[i]);
    const colour = sum(overall.subarray(low, high).map(Math.abs)) / (high - low);
    const octaves = Math.abs(Math.log2(pack.medianPitch(key) / pitch));
    costs.push({ key, cost: distance + COLOUR_COST * colour + OCTAVE_COST * octaves });
  }
  const ranked = costs.sort((a, b) => a.cost - b.cost).map(({ key }) => key);

  const timbres = ranked.slice(0, TIMBRES).map((key) => pack.style(key, START_TOKENS).timbre);
  const prosodies = ranked.filter(hasPlainProsody).slice(0, PROSODIES);
  return {
    pitch: Float32Array.of(pitch),
    pitchRange: Float32Array.of(1),
    speed: Float32Array.of(1),
    prosody: Float32Array.from(PACKED_VOICES, (key) => Number(prosodies.includes(key)) / PROSODIES),
    timbre: uniformTimbre(evenMean(timbres)),
  };
}
