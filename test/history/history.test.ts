import * as fc from "fast-check";
import fs from "node:fs";
import { fileURLToPath } from "node:url";
import { expect, test } from "vitest";

import { safeFileName } from "@shared/media/file-name";

import type { Device } from "../support/device";
import { generate, newVoice, ownedFiles, readyStudio, speak } from "../support/studio";

function addVideo(device: Device, id: string) {
  fs.mkdirSync(device.locate("video"), { recursive: true });
  fs.writeFileSync(device.locate(`video/${id}.mp4`), "video");
}

test("the list is newest first, and holds no peaks and only the start of the text", async () => {
  const { studio, restart } = await readyStudio();
  const first = await speak(studio);
  const second = await speak(studio, { text: "🎉 Go on. ".repeat(50) });
  const { entries } = studio.history.store.getState();

  expect(entries.map(({ id }) => id)).toEqual([second.id, first.id]);
  expect([...entries[0].snippet]).toHaveLength(160);
  expect(entries[0]).not.toHaveProperty("peaks");
  expect((await restart()).history.store.getState().entries).toEqual(entries);
});

test("an entry takes its audio and video with it, and a second delete does nothing", async () => {
  const { device, studio, restart } = await readyStudio();
  const [gone, kept] = [await speak(studio), await speak(studio)];
  for (const { id } of [gone, kept]) addVideo(device, id);

  await Promise.all([studio.history.remove(gone.id), studio.history.remove(gone.id)]);
  expect(await studio.history.get(gone.id)).toBe(null);
  const expected = [...(await ownedFiles(studio)), `video/${kept.id}.mp4`];
  expect(device.files()).toEqual(expected);
  await restart();
  expect(device.files()).toEqual(expected);
});

test("the 501st entry prunes the oldest, and Clear all takes the rest", async () => {
  const audioEncoder = { encodeM4a: async () => new Uint8Array(8) };
  const { device, studio, restart } = await readyStudio({ audioEncoder });
  const oldest = await speak(studio, { text: "Go." });
  addVideo(device, oldest.id);
  const jobs = Array.from({ length: 500 }, (_, seed) => generate(studio, { text: "Go.", seed }));
  await jobs.at(-1)?.finished;

  const ids = jobs.map(({ id }) => id).reverse();
  expect(studio.history.store.getState().entries.map(({ id }) => id)).toEqual(ids);
  expect(await studio.history.get(oldest.id)).toBe(null);
  expect(device.files()).toEqual(await ownedFiles(studio));

  await studio.history.clear();
  expect(device.files()).toHaveLength(1);
  expect((await restart()).history.store.getState().entries).toEqual([]);
});

test("an entry still plays after its voice is deleted", async () => {
  const { studio } = await readyStudio();
  const voice = await studio.voices.add(newVoice("Mine"));
  const { id } = await speak(studio, { voiceId: voice.id });
  await studio.voices.remove(voice.id);
  expect(await studio.history.get(id)).toMatchObject({ voiceNameSnapshot: "Mine" });
  expect(fs.existsSync(fileURLToPath(await studio.history.audioUri(id)))).toBe(true);
});

test.each([
  ["gone missing", (file: string) => fs.rmSync(file)],
  ["been cut short", (file: string) => fs.truncateSync(file, 100)],
])("audio that has %s is neither played nor shared, but its text stays", async (_, damage) => {
  const { device, studio, restart } = await readyStudio();
  const { id, audioPath } = await speak(studio);
  damage(device.locate(audioPath));

  const { history } = await restart();
  await expect(history.audioUri(id)).rejects.toThrow("missing or damaged");
  await expect(history.shareAudio(id)).rejects.toThrow("missing or damaged");
  expect(device.shared).toEqual([]);
  expect(await history.get(id)).toMatchObject({ text: "Hello world" });
});

test("Share M4A names the file after the voice and the text", async () => {
  const { device, studio } = await readyStudio();
  const { id, audioPath } = await speak(studio, { text: "Yes/no?\nMaybe." });
  await studio.history.shareAudio(id);
  expect(device.shared).toEqual([
    { path: audioPath, fileName: "Linnet - Yes no Maybe.m4a", mimeType: "audio/mp4" },
  ]);
});

test("any title gives a safe file name", () => {
  expect(safeFileName("Голос 1/2", "voicecard")).toBe("Голос 1 2.voicecard");
  expect(safeFileName("../..", "m4a")).toBe("Hushwren.m4a");
  expect(safeFileName("con", "m4a")).toBe("Hushwren con.m4a");
  fc.assert(
    fc.property(fc.string({ unit: "binary", maxLength: 200, size: "max" }), (title) => {
      const name = safeFileName(title, "voicecard");
      expect(name).toMatch(/^[^. ][^/\\:*?"<>|\p{Cc}]*\.voicecard$/u);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    }),
    { seed: 1 },
  );
});
