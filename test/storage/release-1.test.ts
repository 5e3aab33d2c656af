import fs from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { expect, test } from "vitest";

import { openStudio } from "@shared/studio";
import { readCard } from "@shared/voices/voice-card";

import { createDevice } from "../support/device";
import { speak } from "../support/studio";

/** What release 1 stored. It never changes: every later release has to open it whole. */
const RELEASE = path.join(__dirname, "../fixtures/release-1");
const card = readCard(new Uint8Array(fs.readFileSync(path.join(RELEASE, "clone.voicecard"))));

/** In another folder than the one it was written in, as after an update on iOS. */
async function openRelease() {
  const device = await createDevice({ totalBytes: 10_000 });
  fs.cpSync(path.join(RELEASE, "documents"), device.locate(""), { recursive: true });
  const keyValues = JSON.parse(fs.readFileSync(path.join(RELEASE, "key-values.json"), "utf8"));
  for (const key in keyValues) device.keyValues.set(key, keyValues[key]);
  const files = device.files();
  return { device, files, studio: await device.boot(openStudio) };
}

test("the model and the settings of release 1 are kept, and no file is swept", async () => {
  const { device, files, studio } = await openRelease();
  expect(studio.model.store.getState().state).toBe("ready");
  expect(studio.settings.store.getState()).toMatchObject({
    textZoom: 1.25,
    appearance: "dark",
    lastSeed: 4294967295,
  });
  expect(files).toHaveLength(6);
  expect(device.files()).toEqual(files);
});

test("its voices keep their stars, pictures and the fingerprint of its card", async () => {
  const { device, studio } = await openRelease();
  const { voices, chosen } = studio.voices.store.getState();
  const own = voices.filter(({ kind }) => kind !== "builtin");
  expect(own).toMatchObject([
    { name: "Imported", kind: "imported", picturePath: null },
    { name: "Café 🐦", kind: "custom", consentAt: "2027-01-10T12:00:00.000Z", id: chosen.id },
  ]);
  expect(voices.filter(({ favorite }) => favorite)).toMatchObject([
    { name: "Café 🐦" },
    { name: "Rook" },
  ]);
  expect(device.files()).toContain(chosen.picturePath);
  for (const { id } of own) {
    expect(await studio.voices.source(id)).toMatchObject({ fingerprint: card.fingerprint });
  }
});

test("its history plays from the new folder, and takes new entries", async () => {
  const { device, studio } = await openRelease();
  const { history } = studio;
  const ids = history.store.getState().entries.map(({ id }) => id);
  const entries = await Promise.all(ids.map((id) => history.get(id)));
  expect(entries).toMatchObject([
    { text: "Farewell.", voiceNameSnapshot: "Gone", seed: 42 },
    { text: "It’s “naïve”.\n\nGo on.", seed: 4294967295, source: "lab", captions: { length: 2 } },
    { text: "Hello world", voiceNameSnapshot: "Linnet", seed: 0, peaks: { length: 400 } },
  ]);
  const uriOf = (file: string) => pathToFileURL(device.locate(file)).href;
  for (const id of ids) expect(await history.audioUri(id)).toBe(uriOf(`audio/${id}.m4a`));
  expect(await history.videoUri(ids[2])).toBe(uriOf(`video/${ids[2]}.mp4`));

  const { id } = await speak(studio);
  expect(history.store.getState().entries.map((entry) => entry.id)).toEqual([id, ...ids]);
});
