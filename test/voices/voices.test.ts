import fs from "node:fs";
import { expect, test } from "vitest";
import { z } from "zod";

import type { Studio } from "@shared/studio";
import { BUILTIN_VOICES } from "@shared/voices/builtin-voices";

import { fingerprintOf, newVoice, ownedFiles, readyStudio } from "../support/studio";

const BUILTIN_NAMES = BUILTIN_VOICES.map(({ name }) => name);
const stateOf = (studio: Studio) => studio.voices.store.getState();
const names = (voices: { name: string }[]) => voices.map(({ name }) => name);

test("built-in voices have the same ids on every device", async () => {
  const { voices, chosen } = stateOf((await readyStudio()).studio);
  expect(chosen).toMatchObject({ id: "61665f68-6561-8000-8000-727400000000", name: "Linnet" });
  expect(new Set(voices.map(({ id }) => z.uuid().parse(id))).size).toBe(BUILTIN_VOICES.length);
});

test("built-in voices can be starred, but not changed or deleted", async () => {
  const { studio } = await readyStudio();
  const { voices } = studio;
  const { id } = stateOf(studio).chosen;
  for (const change of [
    () => voices.rename(id, "Other"),
    () => voices.remove(id),
    () => voices.setPicture(id, new Uint8Array(1)),
    () => voices.replaceFingerprint(id, fingerprintOf("x"), "2027-01-01T00:00:00.000Z"),
  ]) {
    await expect(change()).rejects.toThrow("Built-in voices cannot be changed.");
  }
  expect(await voices.setFavorite(id, true)).toMatchObject({ favorite: true });
  expect(await voices.source(id)).toEqual({ kind: "builtin", key: "af_heart" });
});

test("the library leads with the user's voices, and the picker with favorites", async () => {
  const { studio, restart } = await readyStudio();
  const older = await studio.voices.add(newVoice("Older"));
  await studio.voices.add(newVoice("Newer", { kind: "imported" }));
  expect(names(stateOf(studio).picker)).toEqual([...BUILTIN_NAMES, "Newer", "Older"]);

  await studio.voices.setFavorite(older.id, true);
  await studio.voices.setFavorite(stateOf(studio).voices.at(-1)!.id, true);
  await studio.voices.choose(older.id);
  const state = stateOf(studio);
  expect(names(state.voices)).toEqual(["Newer", "Older", ...BUILTIN_NAMES]);
  expect(names(state.picker).slice(0, 3)).toEqual([BUILTIN_NAMES.at(-1), "Older", "Linnet"]);
  expect(state.chosen.id).toBe(older.id);
  expect(stateOf(await restart())).toEqual(state);
});

test("names stay unique when voices are added at once, or renamed", async () => {
  const { studio } = await readyStudio();
  const added = await Promise.all(
    ["Sam", "sam", "Sam", "Linnet"].map((name) => studio.voices.add(newVoice(name))),
  );
  expect(names(added)).toEqual(["Sam", "sam (2)", "Sam (3)", "Linnet (2)"]);
  expect((await studio.voices.rename(added[0].id, "SAM")).name).toBe("SAM");
  expect((await studio.voices.rename(added[3].id, "Sam")).name).toBe("Sam (4)");
});

test("a bad name or fingerprint changes nothing", async () => {
  const { device, studio } = await readyStudio();
  const before = stateOf(studio);
  const picture = new Uint8Array(4);
  await expect(studio.voices.add(newVoice(" ", { picture }))).rejects.toThrow("a name");
  const fingerprint = new Uint8Array(4095);
  await expect(studio.voices.add(newVoice("A", { fingerprint, picture }))).rejects.toThrow("4,096");
  expect(stateOf(studio)).toBe(before);
  expect(device.files()).toEqual(await ownedFiles(studio));
});

test("re-recording keeps the id and name, and renaming keeps the fingerprint", async () => {
  const { studio, restart } = await readyStudio();
  const { id } = await studio.voices.add(newVoice("Mine"));
  const [fingerprint, consentAt] = [fingerprintOf("again"), "2027-02-02T00:00:00.000Z"];
  const voice = await studio.voices.replaceFingerprint(id, fingerprint, consentAt);
  expect(voice).toMatchObject({ id, name: "Mine", consentAt });
  await studio.voices.rename(id, "Still mine");
  expect(await (await restart()).voices.source(id)).toEqual({ kind: "fingerprint", fingerprint });
});

test("a picture's file goes when it is replaced or removed", async () => {
  const { device, studio } = await readyStudio();
  const { id } = await studio.voices.add(newVoice("Mine", { picture: new Uint8Array([1]) }));
  const { picturePath } = await studio.voices.setPicture(id, new Uint8Array([2]));
  expect([...fs.readFileSync(device.locate(picturePath!))]).toEqual([2]);
  expect(device.files()).toEqual(await ownedFiles(studio));
  await studio.voices.setPicture(id, null);
  expect(device.files()).toHaveLength(1);
});

test("deleting the chosen voice leaves nothing dangling, even on a double tap", async () => {
  const { device, studio } = await readyStudio();
  const { id } = await studio.voices.add(newVoice("Mine", { picture: new Uint8Array(4) }));
  await studio.voices.choose(id);
  await Promise.all([studio.voices.remove(id), studio.voices.remove(id)]);

  expect(stateOf(studio).chosen.name).toBe("Linnet");
  expect(studio.settings.store.getState().lastVoiceId).toBe(null);
  expect(device.files()).toHaveLength(1);
  await expect(studio.voices.choose(id)).rejects.toThrow("Voice deleted");
});
