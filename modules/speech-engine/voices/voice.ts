import type { Accent } from "@shared/voices/builtin-voices";

/** The length of each half of a Kokoro style. */
export const STYLE_SIZE = 128;

export interface Style {
  /** For the decoder: what the voice sounds like. */
  timbre: Float32Array;
  /** For the prosody predictor: its rhythm and melody. */
  prosody: Float32Array;
}

export interface Voice {
  accent: Accent;
  /** In hertz, over voiced speech. */
  medianPitch: number;
  /** Kokoro's voices differ with the length of what is said. */
  styleFor(tokenCount: number): Style;
}
