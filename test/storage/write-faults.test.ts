import { beforeEach, describe, expect, test, vi } from "vitest";

import type { Studio } from "@shared/studio";
import { openStudio } from "@shared/studio";

import { createDevice } from "../support/device";
import {
  fingerprintOf,
  generate,
  newVoice,
  ownedFiles,
  readyStudio,
  speak,
} from "../support/studio";

const picture = new Uint8Array(500);
const voiceOf = ({ voices }: Studio) => voices.store.getState().voices[0].id;

const ACTIONS: Record<string, (studio: Studio) => Promise<unknown>> = {
  async "a generation"(studio) {
    const outcome = await generate(studio).finished;
    if (outcome.state === "error") throw new Error(outcome.message);
  },
  "a new voice": (studio) => studio.voices.add(newVoice("New", { picture })),
  "an import": (studio) => studio.voices.add(newVoice("Mine", { kind: "imported", picture })),
  "deleting an entry": ({ history }) => history.remove(history.store.getState().entries[0].id),
  "a rename": (studio) => studio.voices.rename(voiceOf(studio), "Renamed"),
  "a new picture": (studio) => studio.voices.setPicture(voiceOf(studio), new Uint8Array(9)),
  "a re-recording": (studio) =>
    studio.voices.replaceFingerprint(voiceOf(studio), fingerprintOf("again"), "2027-02-02"),
  "deleting a voice": (studio) => studio.voices.remove(voiceOf(studio)),
  "clearing the history": (studio) => studio.history.clear(),
};

/** All that the user has, less the ids and times that differ from run to run. */
async function contents(studio: Studio) {
  const { history, voices } = studio;
  for (const { id } of history.store.getState().entries) await history.audioUri(id);
  const own = voices.store.getState().voices.filter(({ kind }) => kind !== "builtin");
  return {
    entries: history.store.getState().entries.map(({ snippet }) => snippet),
    voices: await Promise.all(own.map(async ({ id, name }) => [name, await voices.source(id)])),
    audioBytes: (await studio.storageUsed()).history,
  };
}

async function furnishedStudio() {
  const ready = await readyStudio();
  await ready.studio.voices.add(newVoice("Mine", { picture }));
  await speak(ready.studio, { text: "One." });
  await speak(ready.studio, { text: "Two." });
  return ready;
}

beforeEach(() => void vi.spyOn(console, "warn").mockImplementation(() => {}));

describe.each(["kill", "full"] as const)("the fault %j at every write", (fault) => {
  test.each(Object.keys(ACTIONS))("of %s leaves all or nothing, and no orphan", async (name) => {
    const act = ACTIONS[name];
    const sound = await furnishedStudio();
    const before = await contents(sound.studio);
    await act(sound.studio);
    const after = await contents(sound.studio);

    for (let write = 0; ; write++) {
      const { device, studio, restart } = await furnishedStudio();
      device.disk.failFrom(write, fault);
      const error = await act(studio).then(
        () => null,
        (reason: Error) => reason,
      );
      if (!device.disk.struck) return expect(write).toBeGreaterThan(0);
      if (fault === "full") {
        if (error) expect(error.message).toContain("Not enough storage");
        expect(await contents(studio)).toEqual(error ? before : after);
        expect(device.files()).toEqual(await ownedFiles(studio));
      }

      await device.stop();
      device.disk.mend();
      const restarted = await restart();
      expect(await contents(restarted)).toEqual(error ? before : after);
      expect(device.files()).toEqual(await ownedFiles(restarted));
      if (error) await act(restarted);
      expect(await contents(restarted)).toEqual(after);
    }
  });

  test("of the first start leaves the next start working", async () => {
    for (let write = 0; ; write++) {
      const device = await createDevice({ totalBytes: 1 });
      device.disk.failFrom(write, fault);
      const [first] = await Promise.allSettled([device.boot(openStudio)]);
      if (first.status === "fulfilled") return expect(write).toBeGreaterThan(1);
      device.disk.mend();
      const { voices } = await device.boot(openStudio);
      expect(voices.store.getState().chosen.name).toBe("Linnet");
    }
  });
});

test("the app opens on a full disk with everything in it", async () => {
  const { device, studio, restart } = await furnishedStudio();
  const before = await contents(studio);
  device.disk.failFrom(0, "full");
  expect(await contents(await restart())).toEqual(before);
});
