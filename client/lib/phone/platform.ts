import { excludeDocumentsFromBackup, nativeAacEncoder } from "@modules/native-media";
import { createEngine } from "@modules/speech-engine";
import { createM4aEncoder } from "@shared/media/m4a";
import { MODEL_MANIFEST, MODEL_URL } from "@shared/model/pinned-model";
import type { Platform } from "@shared/platform";

import { createCommonAdapters } from "../adapters/common";
import { onForegroundChange } from "../adapters/lifecycle";
import { readEngineAsset } from "./engine-assets";
import { loadRuntime } from "./engine-runtime";
import { phoneFiles } from "./file-store";
import { checkMemory, onMemoryWarning } from "./memory-warning";
import { phoneMicrophone } from "./microphone";
import { phonePickers } from "./pickers";
import { clearScratch } from "./scratch";
import { systemShareSheet } from "./share-sheet";
import { phoneVideoTools } from "./video-tools";

/** Every iPhone, and nearly every Android phone, has at least two fast cores. */
const ENGINE_THREADS = 2;

export async function loadPhonePlatform(): Promise<Platform> {
  // First of all, so that nothing is ever stored where a backup would take it.
  await excludeDocumentsFromBackup();
  clearScratch();
  return {
    ...createCommonAdapters(),
    files: phoneFiles,
    synth: createEngine({
      readAsset: readEngineAsset,
      loadRuntime: () => loadRuntime(phoneFiles),
      // The binding starts a thread for each load and each run.
      hasLanes: true,
      threads: ENGINE_THREADS,
    }),
    audioEncoder: createM4aEncoder(nativeAacEncoder),
    videoTools: phoneVideoTools,
    shareSheet: systemShareSheet,
    pickers: phonePickers,
    microphone: phoneMicrophone,
    lifecycle: { onForegroundChange, onMemoryWarning, checkMemory },
    modelUrl: MODEL_URL,
    modelManifest: MODEL_MANIFEST,
  };
}
