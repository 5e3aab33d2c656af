import { DOWNLOAD_TIMING } from "@shared/model/download";
import type { ModelManifest } from "@shared/model/manifest";
import type { ModelStatus } from "@shared/model/model";
import { openModel } from "@shared/model/open-model";
import { prepareDatabase } from "@shared/storage/schema";

import { openNodeDatabase } from "./database";
import { createNodeModelPlatform } from "./model-platform";

/** The app waits for a network without end, but a command must not. */
const MAX_FRUITLESS_TRIES = 5;

/** A caching proxy may fetch the whole file before it sends the first byte. */
const TIMING = { ...DOWNLOAD_TIMING, stallMs: 60_000 };

/** Runs the app's download to its end, going on from whatever is at `MODEL_PATH` in `folder`. */
export async function downloadModelTo(
  folder: string,
  url: string,
  manifest: ModelManifest,
  onStatus: (status: ModelStatus) => void,
): Promise<void> {
  const connection = openNodeDatabase(":memory:");
  const database = await prepareDatabase(connection);
  const platform = { ...createNodeModelPlatform(folder, url, manifest), database };
  const model = await openModel(platform, async () => {}, TIMING);
  let tries = 0;

  try {
    await new Promise<void>((resolve, reject) => {
      model.store.subscribe((status, before) => {
        onStatus(status);
        if (status.doneBytes > before.doneBytes) tries = 0;
        if (status.state === "ready") resolve();
        else if (status.pausedBy === "network") {
          if (++tries >= MAX_FRUITLESS_TRIES) reject(new Error(`Could not reach ${url}`));
        } else if (status.lastError) reject(new Error(status.lastError));
      });
      model.download().catch(reject);
    });
  } finally {
    await model.close();
    await connection.closeAsync();
  }
}
