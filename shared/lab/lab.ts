import type { JobState } from "../speech/job";
import type { ReadonlyStore } from "../store";
import type { Voice } from "../voices/voice";

export const MAX_LAB_TEXT_LENGTH = 500;
export const MIN_LAB_VOICES = 2;
export const MAX_LAB_VOICES = 8;
export const VOICE_COUNT_MESSAGE = `Choose ${MIN_LAB_VOICES} to ${MAX_LAB_VOICES} voices.`;

export interface LabRow {
  voiceId: string;
  /** For when the voice has been deleted. */
  voiceNameSnapshot: string;
  state: JobState;
  /** From 0 to 1. */
  progress: number;
  /** Set when `done`: the row's entry in History. */
  generationId?: string;
  /** Set on `error`, and written for the user. */
  message?: string;
}

export interface LabSession {
  text: string;
  seed: number;
  rows: LabRow[];
}

export interface LabState {
  /** Every voice: favorites, then the user's, then the built-in ones. */
  candidates: Voice[];
  /** The voices of the next run, in that order. The first eight, until the user chooses. */
  selected: Voice[];
  /** The last run. It is kept in memory only. */
  session: LabSession | null;
}

/** Speaks one text with one seed in several voices, through the same queue as Compose. */
export interface Lab {
  store: ReadonlyStore<LabState>;
  /** Throws `UserError` for more than eight. Fewer than two may be selected, but not run. */
  select(voiceIds: string[]): void;
  /**
   * Throws `UserError` at once where no run can be made, and the last run then stays. Does nothing
   * while a run is under way (a double tap).
   */
  runAll(text: string, seed: number): void;
  /** Keeps the rows that are done, and leaves other screens' jobs alone. */
  cancelAll(): void;
}
