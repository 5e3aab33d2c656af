import { UserError } from "@shared/errors";
import type { VoiceSource } from "@shared/speech/synth";
import { BUILTIN_VOICES, type Accent } from "@shared/voices/builtin-voices";

/** The voice that `--voice` names: a built-in one by name or key, or else the default. */
export async function findVoice(
  given: string = BUILTIN_VOICES[0].name,
): Promise<{ source: VoiceSource; accent: Accent }> {
  const wanted = given.trim().toLowerCase();
  const voice = BUILTIN_VOICES.find(({ key, name }) => [key, name.toLowerCase()].includes(wanted));
  if (voice) return { source: { kind: "builtin", key: voice.key }, accent: voice.accent };
  const names = BUILTIN_VOICES.map(({ name }) => name).join(", ");
  throw new UserError(`There is no voice "${given}". The built-in voices are ${names}.`);
}
