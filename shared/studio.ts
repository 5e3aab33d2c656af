import { bestEffort } from "./best-effort";
import type { History } from "./history/history";
import { openHistory } from "./history/open-history";
import { createLab } from "./lab/create-lab";
import type { Lab } from "./lab/lab";
import { openLibrary, type DamagedCopy, type Library } from "./library/open-library";
import { MODEL_FOLDER } from "./model/manifest";
import type { Model } from "./model/model";
import { openModel } from "./model/open-model";
import type { Platform } from "./platform";
import { openSettings, type SettingsService } from "./settings/settings";
import type { JobQueue } from "./speech/job";
import { createJobQueue } from "./speech/job-queue";
import type { SpeechService } from "./speech/speech";
import { createSpeechService } from "./speech/speech-service";
import { folderBytes } from "./storage/folders";
import { databaseBytes } from "./storage/schema";
import { createVideos } from "./video/create-videos";
import type { Videos } from "./video/video";
import { openVoices } from "./voices/open-voices";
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
  lab: Lab;
  history: History;
  videos: Videos;
  voices: Voices;
  settings: SettingsService;
  damagedCopy: DamagedCopy;
  /** For the dice. */
  randomSeed(): number;
  storageUsed(): Promise<StorageUsed>;
  /** Stops all work and listening. A download in progress goes on at the next start. */
  close(): Promise<void>;
}

/**
 * Migrates the database, sweeps the files that a kill left, and goes on with a download. Throws
 * `DamagedLibraryError` before it has changed anything.
 */
export async function openStudio(platform: Platform): Promise<Studio> {
  const library = await openLibrary(platform);
  try {
    return await openServices(platform, library);
  } catch (error) {
    await library.close();
    throw error;
  }
}

async function openServices(given: Platform, library: Library): Promise<Studio> {
  const platform = { ...given, database: library.database, files: library.files };
  const settings = await openSettings(platform.keyValues, platform.randomSeed());
  const history = await openHistory(platform);
  const queue = createJobQueue(
    platform,
    () => void bestEffort("check the model", model.checkFile()),
  );
  const voices = await openVoices(platform, settings, queue);
  const model = await openModel(platform, queue.stopAll);
  const speech = createSpeechService(platform, { queue, model, voices, history });

  return {
    model,
    speech,
    queue,
    lab: createLab(speech, voices),
    history,
    videos: createVideos(platform, history),
    voices,
    settings,
    damagedCopy: library.damagedCopy,
    randomSeed: () => platform.randomSeed(),

    async storageUsed() {
      const used = {
        model: await folderBytes(platform.files, MODEL_FOLDER),
        history: await history.fileBytes(),
        library: (await databaseBytes(platform.database)) + (await voices.fileBytes()),
      };
      return { ...used, total: used.model + used.history + used.library };
    },

    async close() {
      await queue.close();
      await model.close();
      await library.close();
    },
  };
}
