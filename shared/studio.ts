import type { History } from "./history/history";
import type { Model } from "./model/model";
import type { Platform } from "./platform";
import type { SettingsService } from "./settings/settings";
import type { JobQueue } from "./speech/job";
import type { SpeechService } from "./speech/speech";
import type { Voices } from "./voices/voices";

/** In bytes. */
export interface StorageUsed {
  model: number;
  /** Audio and videos. */
  history: number;
  /** The database and voices' pictures. */
  library: number;
  total: number;
}

/** The app without its screens. Every store is filled by the time that `openStudio` returns. */
export interface Studio {
  model: Model;
  speech: SpeechService;
  /** For engine work other than `speech.generate`, such as cloning. */
  queue: JobQueue;
  history: History;
  voices: Voices;
  settings: SettingsService;
  /** For the dice. */
  randomSeed(): number;
  storageUsed(): Promise<StorageUsed>;
  /** Stops all work and listening. A download in progress goes on at the next start. */
  close(): Promise<void>;
}

export declare function openStudio(platform: Platform): Promise<Studio>;
