import { createHash } from "node:crypto";

import {
  encodeFingerprint,
  SOUND_CLASSES,
  SOUND_FEATURES,
  TONE_BANDS,
} from "../../shared/voices/fingerprint";
import type { VoiceCard } from "../../shared/voices/voice-card";

/** A valid card with a made-up fingerprint, which differs with the name. */
export function sampleCard(name: string, fields: Partial<VoiceCard> = {}): VoiceCard {
  const noise = createHash("shake256", { outputLength: 1792 }).update(name).digest();
  const fingerprint = encodeFingerprint({
    pitch: Float32Array.of(180),
    pitchRange: Float32Array.of(1),
    speed: Float32Array.of(1),
    prosody: new Float32Array(54).fill(1, 0, 1),
    timbre: Float32Array.from(noise, (byte) => (byte - 128) / 1024),
    norm: new Float32Array(2 * SOUND_FEATURES).fill(1, SOUND_FEATURES),
    tone: new Float32Array(SOUND_CLASSES * TONE_BANDS),
  });
  return { name, fingerprint, createdAt: "2027-01-01T12:00:00.000Z", ...fields };
}
