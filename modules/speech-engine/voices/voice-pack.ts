import { floatsOf } from "../vectors";
import { STYLE_SIZE, type Style } from "./voice";

/** The model's voices, in the order of the packed asset. Those of a and b speak English. */
export const PACKED_VOICES = [
  ..."af_alloy af_aoede af_bella af_heart af_jessica af_kore af_nicole af_nova af_river".split(" "),
  ..."af_sarah af_sky am_adam am_echo am_eric am_fenrir am_liam am_michael am_onyx".split(" "),
  ..."am_puck am_santa bf_alice bf_emma bf_isabella bf_lily bm_daniel bm_fable".split(" "),
  ..."bm_george bm_lewis ef_dora em_alex em_santa ff_siwis hf_alpha hf_beta hm_omega".split(" "),
  ..."hm_psi if_sara im_nicola jf_alpha jf_gongitsune jf_nezumi jf_tebukuro jm_kumo".split(" "),
  ..."pf_dora pm_alex pm_santa zf_xiaobei zf_xiaoni zf_xiaoxiao zf_xiaoyi zm_yunjian".split(" "),
  ..."zm_yunxi zm_yunxia zm_yunyang".split(" "),
];

export const ENGLISH_VOICES = PACKED_VOICES.filter((key) => /^[ab]/.test(key));

/**
 * The makers give each voice a style for every token count up to 510. Those at these counts,
 * interpolated, come within about 1% of the spread between voices.
 */
export const PACKED_COUNTS = [1, 2, 3, 5, 8, 12, 18, 27, 40, 60, 88, 128, 184, 260, 365, 510];

/** A voice's record, in float32: its median pitch, then timbre and prosody at each packed count. */
const RECORD_SIZE = 1 + PACKED_COUNTS.length * 2 * STYLE_SIZE;

export interface VoicePack {
  medianPitch(key: string): number;
  style(key: string, tokenCount: number): Style;
}

export function readVoicePack(bytes: Uint8Array): VoicePack {
  const floats = floatsOf(bytes);
  const recordAt = (key: string): number => PACKED_VOICES.indexOf(key) * RECORD_SIZE;
  return {
    medianPitch: (key) => floats[recordAt(key)],
    style(key, tokenCount) {
      const upper = PACKED_COUNTS.findIndex((count, i) => i > 0 && count >= tokenCount);
      const [low, high] = [PACKED_COUNTS[upper - 1], PACKED_COUNTS[upper]];
      const share = Math.log(tokenCount / low) / Math.log(high / low);
      const start = recordAt(key) + 1 + (upper - 1) * 2 * STYLE_SIZE;
      const both = floats
        .subarray(start, start + 2 * STYLE_SIZE)
        .map((value, i) => value + share * (floats[start + 2 * STYLE_SIZE + i] - value));
      return { timbre: both.slice(0, STYLE_SIZE), prosody: both.slice(STYLE_SIZE) };
    },
  };
}
