import fs from "node:fs";
import { beforeEach, expect, test, vi } from "vitest";

import { repairLibrary, type Recovered } from "@shared/library/repair-library";
import { DamagedLibraryError } from "@shared/storage/damage";
import type { Studio } from "@shared/studio";

import type { Device } from "../support/device";
import { fingerprintOf, newVoice, ownedFiles, readyStudio, speak } from "../support/studio";
import { until } from "../support/until";

const PAGE = 4096;
const DATABASE = "hushwren.db";
const NAMES = ["Ada", "Ben", "Cy"];

async function furnished(entries = 12) {
  const { device, studio, restart } = await readyStudio();
  for (const name of NAMES) await studio.voices.add(newVoice(name, { picture: Uint8Array.of(1) }));
  for (let entry = 0; entry < entries; entry++) await speak(studio, { text: `Entry ${entry}.` });
  await device.stop();
  const sound = device.databaseBytes();
  const damage = (bytes: Uint8Array) => fs.writeFileSync(device.locate(DATABASE), bytes);
  return { device, restart, sound, damage, files: device.files() };
}

const withoutPage = (file: Buffer, page: number) =>
  Buffer.from(file).fill(0, page * PAGE, (page + 1) * PAGE);

const pageOf = (file: Buffer, text: string) => Math.floor(file.indexOf(text) / PAGE);

async function repair(device: Device) {
  let recovered!: Recovered;
  await device.boot(async (platform) => {
    recovered = await repairLibrary(platform);
    return { async close() {} };
  });
  return recovered;
}

const texts = ({ history }: Studio) => history.store.getState().entries.map((it) => it.snippet);
const ownVoices = ({ voices }: Studio) =>
  voices.store.getState().voices.filter(({ kind }) => kind !== "builtin");

beforeEach(() => void vi.spyOn(console, "warn").mockImplementation(() => {}));

test("a damaged page costs only its own rows, and nothing is deleted until the user asks", async () => {
  const { device, restart, sound, damage, files } = await furnished();
  const page = pageOf(sound, "Entry 5.");
  const damaged = withoutPage(sound, page);
  damage(damaged);
  await expect(restart()).rejects.toThrow(DamagedLibraryError);

  const readable = Array.from({ length: 12 }, (_, entry) => `Entry ${11 - entry}.`).filter(
    (text) => pageOf(sound, text) !== page,
  );
  expect(await repair(device)).toEqual({ voices: 3, entries: readable.length });
  let studio = await restart();
  expect(texts(studio)).toEqual(readable);
  for (const { id } of studio.history.store.getState().entries) await studio.history.audioUri(id);
  for (const { id, name } of ownVoices(studio)) {
    expect(await studio.voices.source(id)).toMatchObject({ fingerprint: fingerprintOf(name) });
  }
  await speak(studio, { text: "New." });

  studio = await restart();
  expect(device.files()).toEqual(expect.arrayContaining(files));
  expect(device.databaseBytes().equals(damaged)).toBe(true);
  expect(studio.damagedCopy.store.getState().kept).toBe(true);

  await studio.damagedCopy.remove();
  studio = await restart();
  expect(studio.damagedCopy.store.getState().kept).toBe(false);
  expect(texts(studio)).toEqual(["New.", ...readable]);
  expect(fs.existsSync(device.locate(DATABASE))).toBe(false);
  expect(device.files()).toEqual(
    [...(await ownedFiles(studio)), "hushwren-2.db", "set-aside/1"].sort(),
  );
});

test("whichever page is lost, the app opens again with every file kept", async () => {
  const { device, restart, sound, damage, files } = await furnished(4);
  const recovered: number[] = [];
  for (let page = 0; page < sound.length / PAGE; page++) {
    await device.stop();
    fs.rmSync(device.locate("hushwren-2.db"), { force: true });
    fs.rmSync(device.locate("set-aside"), { force: true, recursive: true });
    damage(withoutPage(sound, page));
    // A page that holds only the end of a long value has no structure for SQLite to check.
    const studio = await restart().catch(async (error: unknown) => {
      expect(error).toBeInstanceOf(DamagedLibraryError);
      await repair(device);
      return restart();
    });
    expect(device.files()).toEqual(expect.arrayContaining(files));
    recovered.push(ownVoices(studio).length + texts(studio).length);
  }
  // The first page holds the schema. Any other takes a table at worst.
  expect(Math.min(...recovered.slice(1))).toBeGreaterThanOrEqual(3);
});

test("a file that is cut short gives the rows before the cut", async () => {
  const { device, restart, sound, damage } = await furnished();
  damage(sound.subarray(0, (pageOf(sound, "Entry 8.") + 1) * PAGE));
  await expect(restart()).rejects.toThrow(DamagedLibraryError);
  expect((await repair(device)).voices).toBe(3);
  expect(texts(await restart())).toEqual(expect.arrayContaining(["Entry 0.", "Entry 8."]));
});

test.each([
  ["is no database", (file: string) => fs.writeFileSync(file, "Not a database. ".repeat(500))],
  ["is empty", (file: string) => fs.truncateSync(file)],
  ["is gone", (file: string) => fs.rmSync(file)],
])("a file that %s costs no audio, and the model needs no second download", async (_, spoil) => {
  const { device, restart, files } = await furnished(2);
  spoil(device.locate(DATABASE));
  await expect(restart()).rejects.toThrow(DamagedLibraryError);
  // The first try must not have made it look sound.
  await expect(restart()).rejects.toThrow(DamagedLibraryError);
  expect(await repair(device)).toEqual({ voices: 0, entries: 0 });

  const studio = await restart();
  const requests = device.server.requests.length;
  await studio.model.download();
  await until(studio.model.store, ({ state }) => state === "ready");
  await speak(studio);
  expect(device.server.requests).toHaveLength(requests);
  expect(device.files()).toEqual(expect.arrayContaining(files));
});

test.each(["kill", "full"] as const)(
  "a repair can be run again after the fault %j",
  async (fault) => {
    const { device, restart, sound, damage, files } = await furnished(4);
    damage(withoutPage(sound, pageOf(sound, "Entry 3.")));
    let recovered: Recovered | undefined;
    for (let write = 0; !recovered; write++) {
      await expect(restart()).rejects.toThrow(DamagedLibraryError);
      device.disk.failFrom(write, fault);
      recovered = await repair(device).catch((error: Error) => {
        expect(error.message).toMatch(fault === "full" ? "Not enough storage" : "Killed");
        return undefined;
      });
      device.disk.mend();
    }
    const studio = await restart();
    expect(ownVoices(studio).map(({ name }) => name)).toEqual([...NAMES].reverse());
    expect(texts(studio)).toContain("Entry 0.");
    expect(device.files()).toEqual(expect.arrayContaining(files));
  },
);

test("damage that comes while the app runs is named, with what to do", async () => {
  const { restart, damage } = await furnished(1);
  const studio = await restart();
  damage(Buffer.from("Not a database. ".repeat(500)));
  await expect(studio.voices.add(newVoice("New"))).rejects.toThrow("open it again to repair it");
});
