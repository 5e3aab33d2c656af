import { createHash, randomFillSync, randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";

import { toPath, toUri } from "./host";

export const ExpoCrypto = {
  randomUUID,
  getRandomValues: randomFillSync,
  digest: (algorithm: string, output: Uint8Array, bytes: Uint8Array) =>
    output.set(createHash(algorithm).update(bytes).digest()),
};

/** Each file as the app on the other side of the share sheet got it. */
export const shared: { name: string; bytes: Uint8Array }[] = [];

/** A test holds the sheet open by putting a promise here. */
export const sheet: { closed?: Promise<void> } = {};

export const ExpoSharing = {
  async shareAsync(uri: string) {
    const file = toPath(uri);
    shared.push({ name: path.basename(file), bytes: new Uint8Array(fs.readFileSync(file)) });
    await sheet.closed;
  },
};

/** The path of the file that the picker hands over next. */
export const picker = { file: "" };

export const ExpoDocumentPicker = {
  getDocumentAsync: async () => ({
    canceled: false,
    assets: [{ uri: toUri(picker.file), size: fs.statSync(picker.file).size }],
  }),
};
