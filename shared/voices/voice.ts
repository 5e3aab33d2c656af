import type { BuiltinKey } from "./builtin-voices";

export { FINGERPRINT_BYTES } from "./fingerprint";

export const PICTURE_FOLDER = "pictures";

export type VoiceKind = "builtin" | "custom" | "imported";

/** The fingerprint stays in the database until `Voices.source` asks for it. */
export interface Voice {
  id: string;
  kind: VoiceKind;
  name: string;
  /** Null unless built in. */
  builtinKey: BuiltinKey | null;
  /** Null unless built in: "American woman, warm and clear". */
  description: string | null;
  /** A JPEG in the `FileStore`. A new picture has a new path, so no cache shows the old one. */
  picturePath: string | null;
  favorite: boolean;
  consentAt: string | null;
  createdAt: string;
  updatedAt: string;
}

export interface NewVoice {
  kind: Exclude<VoiceKind, "builtin">;
  name: string;
  fingerprint: Uint8Array;
  /** When the user agreed to the consent notice. */
  consentAt: string;
  /** A JPEG. */
  picture?: Uint8Array;
}

/** Each of the two groups keeps its order. */
export function favoritesFirst(voices: Voice[]): Voice[] {
  return [...voices.filter((v) => v.favorite), ...voices.filter((v) => !v.favorite)];
}
