import { subtle } from "node:crypto";
import { totalmem } from "node:os";

import type { Unsubscribe } from "@shared/device/lifecycle";
import { createHttpModelSource } from "@shared/model/http-model-source";
import type { ModelManifest } from "@shared/model/manifest";
import type { ModelPlatform } from "@shared/model/open-model";

import { createNodeFileStore } from "./file-store";

const never = (): Unsubscribe => () => {};

/** What the download needs in Node, which has no screen, background or network events. */
export function createNodeModelPlatform(
  folder: string,
  modelUrl: string,
  modelManifest: ModelManifest,
): Omit<ModelPlatform, "database"> {
  return {
    files: createNodeFileStore(folder),
    modelUrl,
    modelManifest,
    modelSource: createHttpModelSource(fetch),
    sha256: (bytes) => subtle.digest("SHA-256", bytes),
    memoryBytes: totalmem(),
    network: { onChange: never },
    lifecycle: { onForegroundChange: never, onMemoryWarning: never },
    keepAwake: { activate: async () => {}, deactivate: async () => {} },
  };
}
