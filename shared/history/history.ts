import type { ReadonlyStore } from "../store";
import type { Generation, GenerationSummary } from "./generation";

export interface History {
  /** Newest first. */
  store: ReadonlyStore<{ entries: GenerationSummary[] }>;
  /** Null once the entry has been deleted. */
  get(id: string): Promise<Generation | null>;
  /** For a player. Throws `UserError` if the audio is missing or cut short. */
  audioUri(id: string): Promise<string>;
  /** Share M4A. Throws as `audioUri` does. */
  shareAudio(id: string): Promise<void>;
  /** For a player. Null if the entry has no video. */
  videoUri(id: string): Promise<string | null>;
  shareVideo(id: string): Promise<void>;
  remove(id: string): Promise<void>;
  clear(): Promise<void>;
}
