import { CLONE_ACCENT, type Fingerprint } from "@shared/voices/fingerprint";

import { weightedMean } from "../vectors";
import type { Voice } from "./voice";
import { PACKED_VOICES, type VoicePack } from "./voice-pack";

/** A clone before its tone table, which is measured on this voice's speech. */
export type Untoned = Omit<Fingerprint, "tone" | "norm">;

export function untonedVoice(pack: VoicePack, clone: Untoned): Voice {
  const keys = PACKED_VOICES.filter((_, i) => clone.prosody[i] > 0);
  const shares = clone.prosody.filter((share) => share > 0);
  return {
    accent: CLONE_ACCENT,
    medianPitch: clone.pitch[0],
    pitchRange: clone.pitchRange[0],
    speed: clone.speed[0],
    styleFor: (tokenCount) => ({
      timbre: clone.timbre,
      prosody: weightedMean(
        keys.map((key) => pack.style(key, tokenCount).prosody),
        shares,
      ),
    }),
  };
}

export function clonedVoice(pack: VoicePack, mixture: Float32Array, clone: Fingerprint): Voice {
  return { ...untonedVoice(pack, clone), tone: { table: clone.tone, norm: clone.norm, mixture } };
}
