import fs from "node:fs";
import { expect, test } from "vitest";

import type { SharedFile } from "@shared/media/share-sheet";
import { readCard } from "@shared/voices/voice-card";

import { newVoice, ownedFiles, readyStudio } from "../support/studio";
import { photo } from "./photos";
import { sampleCard } from "./sample-card";

const card = sampleCard("Голос 1/2", { picture: photo(64, 64) });

async function studioWithVoice(afterSharing = async () => {}) {
  const received: (SharedFile & { bytes: Uint8Array })[] = [];
  const share = async (file: SharedFile) => {
    received.push({ ...file, bytes: fs.readFileSync(app.device.locate(file.path)) });
    await afterSharing();
  };
  const app = await readyStudio({ shareSheet: { share } });
  const voice = await app.studio.voices.add(newVoice(card.name, card));
  return { ...app, voice, received };
}

test("the share sheet gets the whole card under a safe name, and no copy stays", async () => {
  const { device, studio, voice, received } = await studioWithVoice();
  await studio.voices.shareCard(voice.id);
  expect(received.map(({ fileName }) => fileName)).toEqual(["Голос 1 2.voicecard"]);
  expect(readCard(received[0].bytes)).toEqual({ ...card, createdAt: voice.createdAt });
  expect(device.files()).toEqual(await ownedFiles(studio));
});

test("a share sheet that fails leaves no copy", async () => {
  const { device, studio, voice } = await studioWithVoice(() => Promise.reject(new Error("Busy")));
  await expect(studio.voices.shareCard(voice.id)).rejects.toThrow("Busy");
  expect(device.files()).toEqual(await ownedFiles(studio));
});

test("the copy that a kill leaves under an open share sheet goes at the next start", async () => {
  const { device, studio, restart, voice, received } = await studioWithVoice(
    () => new Promise(() => {}),
  );
  void studio.voices.shareCard(voice.id);
  await expect.poll(() => received).toHaveLength(1);
  expect(device.files()).toContain(received[0].path);
  const restarted = await restart();
  expect(device.files()).toEqual(await ownedFiles(restarted));
});

test("a voice whose picture has gone missing is shared without it", async () => {
  const { device, studio, voice, received } = await studioWithVoice();
  fs.rmSync(device.locate(voice.picturePath!));
  await studio.voices.shareCard(voice.id);
  expect(readCard(received[0].bytes).picture).toBeUndefined();
});

test("a built-in voice has no card", async () => {
  const { studio } = await studioWithVoice();
  const { id } = studio.voices.store.getState().chosen;
  await expect(studio.voices.shareCard(id)).rejects.toThrow("Built-in voices");
});
