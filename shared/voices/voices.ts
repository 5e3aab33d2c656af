import type { VoiceSource } from "../speech/synth";
import type { ReadonlyStore } from "../store";
import type { NewVoice, Voice } from "./voice";

export interface VoicesState {
  /** The library's order: the user's voices, newest first, then the built-in ones. */
  voices: Voice[];
  /** The picker's order: favorites first, and built-in voices before the user's. */
  picker: Voice[];
  /** The voice that Compose speaks with: the one last chosen, or else the default. */
  chosen: Voice;
}

/** What cannot be done (a bad name, a change to a built-in voice) throws `UserError`. */
export interface Voices {
  store: ReadonlyStore<VoicesState>;
  /** Remembered across restarts. */
  choose(id: string): Promise<void>;
  /** A name that is taken gets " (2)", then " (3)". */
  add(voice: NewVoice): Promise<Voice>;
  rename(id: string, name: string): Promise<Voice>;
  /** Re-record: keeps the id and the name. */
  replaceFingerprint(id: string, fingerprint: Uint8Array, consentAt: string): Promise<Voice>;
  /** Takes a JPEG, or null to remove the picture. */
  setPicture(id: string, picture: Uint8Array | null): Promise<Voice>;
  setFavorite(id: string, favorite: boolean): Promise<Voice>;
  /** Stops the voice's jobs. Its History entries stay. */
  remove(id: string): Promise<void>;
  /** What the engine needs of the voice. */
  source(id: string): Promise<VoiceSource>;
  /** Opens the share sheet with the voice's card. */
  shareCard(id: string): Promise<void>;
}
