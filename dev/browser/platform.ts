import { createCommonAdapters } from "@/lib/adapters/common";
import { onForegroundChange } from "@/lib/adapters/lifecycle";
import { createM4aEncoder } from "@shared/media/m4a";
import { MODEL_MANIFEST } from "@shared/model/pinned-model";
import type { Platform } from "@shared/platform";

import { createSineSynth } from "../../test/stand-ins/sine-synth";
import { wasmAacEncoder } from "../aac-encoder";
import { ROUTES } from "../routes";
import type { StandInRequest } from "../stand-in-request";
import { openBrowserFiles } from "./file-store";
import { onMemoryWarning } from "./memory-warning";
import { browserMicrophone } from "./microphone";
import { browserPickers } from "./pickers";
import { downloadShareSheet } from "./share-sheet";
import { browserVideoTools } from "./video-tools";
import { startWorkerSynth } from "./worker-synth";

export async function loadBrowserPlatform({ sine, model }: StandInRequest): Promise<Platform> {
  const [files, synth] = await Promise.all([
    openBrowserFiles(),
    sine ? createSineSynth(sine) : startWorkerSynth(),
  ]);
  return {
    ...createCommonAdapters(),
    files,
    synth,
    audioEncoder: createM4aEncoder(wasmAacEncoder),
    videoTools: browserVideoTools,
    shareSheet: downloadShareSheet,
    pickers: browserPickers,
    microphone: browserMicrophone,
    lifecycle: { onForegroundChange, onMemoryWarning },
    modelUrl: model?.url ?? ROUTES.model,
    modelManifest: model?.manifest ?? MODEL_MANIFEST,
  };
}
