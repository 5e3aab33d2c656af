import { readFile, stat } from "node:fs/promises";

import { UserError } from "@shared/errors";
import type { VoiceSource } from "@shared/speech/synth";
import { BUILTIN_VOICES, type Accent } from "@shared/voices/builtin-voices";
import { CLONE_ACCENT } from "@shared/voices/fingerprint";
import { readCardFile } from "@shared/voices/voice-card";

import { userPath } from "./command";

/** The voice that `--voice` names: a built-in one by name or key, a card's file, or the default. */
export async function findVoice(
  given: string = BUILTIN_VOICES[0].name,
): Promise<{ source: VoiceSource; accent: Accent }> {
  const wanted = given.trim().toLowerCase();
  const voice = BUILTIN_VOICES.find(({ key, name }) => [key, name.toLowerCase()].includes(wanted));
  if (voice) return { source: { kind: "builtin", key: voice.key }, accent: voice.accent };

  const path = userPath(given);
  const file = await stat(path).catch(() => null);
  if (!file?.isFile()) {
    const names = BUILTIN_VOICES.map(({ name }) => name).join(", ");
    throw new UserError(
      `There is no voice "${given}". Give the path of a voice card, or one of ${names}.`,
    );
  }
  const { fingerprint } = await readCardFile({ size: file.size, read: () => readFile(path) });
  return { source: { kind: "fingerprint", fingerprint }, accent: CLONE_ACCENT };
}
