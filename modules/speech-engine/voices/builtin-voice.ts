import { BUILTIN_VOICES, type Accent, type BuiltinKey } from "@shared/voices/builtin-voices";

import { uniformTimbre } from "../network/timbre";
import type { Voice } from "./voice";
import type { VoicePack } from "./voice-pack";

export function builtinVoice(pack: VoicePack, key: BuiltinKey): Voice {
  const listed = BUILTIN_VOICES.find((voice) => voice.key === key);
  if (!listed) throw new Error(`There is no built-in voice ${key}`);
  return packedVoice(pack, key, listed.accent);
}

/** Any of the model's voices, also those that the app does not offer. */
export function packedVoice(pack: VoicePack, key: string, accent: Accent): Voice {
  return {
    accent,
    medianPitch: pack.medianPitch(key),
    pitchRange: 1,
    speed: 1,
    styleFor(tokenCount) {
      const { timbre, prosody } = pack.style(key, tokenCount);
      return { timbre: uniformTimbre(timbre), prosody };
    },
  };
}
