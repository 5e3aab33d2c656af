import { BUILTIN_VOICES, type BuiltinKey } from "@shared/voices/builtin-voices";

import type { Voice } from "./voice";
import type { VoicePack } from "./voice-pack";

export function builtinVoice(pack: VoicePack, key: BuiltinKey): Voice {
  const listed = BUILTIN_VOICES.find((voice) => voice.key === key);
  if (!listed) throw new Error(`There is no built-in voice ${key}`);
  return {
    accent: listed.accent,
    medianPitch: pack.medianPitch(key),
    styleFor: (tokenCount) => pack.style(key, tokenCount),
  };
}
