import { SOUND_CLASSES, TONE_BANDS } from "@shared/voices/fingerprint";

import { MIXTURE_SIZE } from "../signal/sound-classes";
import { floatsOf, rowsOf } from "../vectors";

/** The asset "sound-classes", in float32. Fingerprints depend on the mixture, so it never changes. */
export interface SoundAtlas {
  mixture: Float32Array;
  /** For each packed voice, its mean spectrum in each sound class, as `measure` gives it. */
  spectra: Float32Array[];
}

export function readSoundAtlas(bytes: Uint8Array): SoundAtlas {
  const floats = floatsOf(bytes);
  return {
    mixture: floats.slice(0, MIXTURE_SIZE),
    spectra: rowsOf(floats.subarray(MIXTURE_SIZE), SOUND_CLASSES * TONE_BANDS),
  };
}
