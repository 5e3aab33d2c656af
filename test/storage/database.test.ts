import fs from "node:fs";
import { expect, test } from "vitest";

import { prepareDatabase } from "@shared/storage/schema";
import { openStudio } from "@shared/studio";

import { openNodeDatabase } from "../../dev/node/database";
import { fingerprintOf, newVoice, ownedFiles, readyStudio, speak } from "../support/studio";

/** Whether any 16 aligned bytes of the secret are in the file. A row may be split over pages. */
function holdsPartOf(file: Buffer, secret: Uint8Array) {
  for (let start = 0; start < secret.length; start += 16) {
    if (file.includes(Buffer.from(secret.subarray(start, start + 16)))) return true;
  }
  return false;
}

test("a deleted or replaced fingerprint is gone from the database file", async () => {
  const { device, studio } = await readyStudio();
  const voices = [];
  for (let index = 0; index < 30; index++) {
    voices.push(await studio.voices.add(newVoice(`Voice ${index}`)));
  }
  for (const [index, { id, name }] of voices.entries()) {
    await studio.voices.rename(id, `A longer name for ${name}`);
    expect(holdsPartOf(device.databaseBytes(), fingerprintOf(name))).toBe(true);
    if (index % 3) await studio.voices.remove(id);
    else await studio.voices.replaceFingerprint(id, fingerprintOf(id), "2027-02-02");
    expect(holdsPartOf(device.databaseBytes(), fingerprintOf(name))).toBe(false);
  }
  expect(device.files()).toEqual(await ownedFiles(studio));
});

test("deleted and cleared text is gone from the database file", async () => {
  const { device, studio } = await readyStudio();
  const entries = [];
  for (let index = 10; index < 40; index++) {
    entries.push(await speak(studio, { text: `Secret ${index} is out. `.repeat(1 + (index % 7)) }));
  }
  for (const { id, text } of entries.filter((_, index) => index % 2)) {
    expect(device.databaseBytes().includes(text.slice(0, 9))).toBe(true);
    await studio.history.remove(id);
    expect(device.databaseBytes().includes(text.slice(0, 9))).toBe(false);
  }
  await studio.history.clear();
  expect(device.databaseBytes().includes("Secret")).toBe(false);
  expect(device.files()).toEqual(await ownedFiles(studio));
});

test("no stored path names the document directory", async () => {
  const { device, studio } = await readyStudio();
  await studio.voices.add(newVoice("Mine", { picture: new Uint8Array(4) }));
  await speak(studio);
  expect(device.databaseBytes().includes(device.locate(""))).toBe(false);
});

test("Storage used adds up to what is on disk", async () => {
  const { device, studio } = await readyStudio();
  await studio.voices.add(newVoice("Mine", { picture: new Uint8Array(123) }));
  const { audioBytes } = await speak(studio);
  const sizes = device.files().map((file) => fs.statSync(device.locate(file)).size);
  expect(await studio.storageUsed()).toMatchObject({
    model: device.server.manifest.totalBytes,
    history: audioBytes,
    total: sizes.reduce((sum, size) => sum + size, device.databaseBytes().length),
  });
});

test("a database from a newer release is refused, not changed", async () => {
  const database = openNodeDatabase(":memory:");
  await database.execAsync("PRAGMA user_version = 999");
  await expect(prepareDatabase(database)).rejects.toThrow("Update the app");
  expect(await database.getAllAsync("SELECT name FROM sqlite_schema", [])).toEqual([]);
  await database.closeAsync();
});

test("SQLite's own error for a full disk is told in the user's words", async () => {
  const { device } = await readyStudio();
  const studio = await device.boot((platform) => {
    async function open(name: string) {
      const connection = await platform.databases.open(name);
      await connection.execAsync("PRAGMA max_page_count = 1");
      return connection;
    }
    return openStudio({ ...platform, databases: { ...platform.databases, open } });
  });
  const voice = newVoice("Mine", { picture: new Uint8Array(4) });
  await expect(studio.voices.add(voice)).rejects.toThrow("Not enough storage");
  expect(device.files()).toEqual(await ownedFiles(studio));
});
