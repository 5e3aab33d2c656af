import type { Accent } from "@shared/voices/builtin-voices";

/** The length of each half of a Kokoro style. */
export const STYLE_SIZE = 128;

export interface Style {
  /** For the decoder: what the voice sounds like. */
  timbre: Float32Array;
  /** For the prosody predictor: its rhythm and melody. */
  prosody: Float32Array;
}

/** As in a fingerprint. */
export interface Tone {
  table: Float32Array;
  norm: Float32Array;
  mixture: Float32Array;
}

export interface Voice {
  accent: Accent;
  /** In hertz, over voiced speech. */
  medianPitch: number;
  /** How much wider the melody, and how much faster the speech, than the model would have them. */
  pitchRange: number;
  speed: number;
  /** A clone's filter. */
  tone?: Tone;
  /** Kokoro's voices differ with the length of what is said. The timbre is a whole `TIMBRE_SIZE`. */
  styleFor(tokenCount: number): Style;
}
