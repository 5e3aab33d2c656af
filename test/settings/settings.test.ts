import { expect, test, vi } from "vitest";

import { openSettings } from "@shared/settings/settings";

const DEFAULTS = { textZoom: 1, appearance: "system", lastVoiceId: null, lastSeed: 7 };

function storage(stored: string | null = null) {
  return {
    getItem: async () => stored,
    setItem: vi.fn(async (_key: string, value: string) => void (stored = value)),
  };
}

const read = async (keyValues: ReturnType<typeof storage>) =>
  (await openSettings(keyValues, 7)).store.getState();

test("changes show at once and survive a restart", async () => {
  const keyValues = storage();
  const settings = await openSettings(keyValues, 7);
  const saves = [settings.update({ textZoom: 1.5 }), settings.update({ lastSeed: 4294967295 })];
  const expected = { ...DEFAULTS, textZoom: 1.5, lastSeed: 4294967295 };
  expect(settings.store.getState()).toEqual(expected);
  await Promise.all(saves);
  expect(await read(keyValues)).toEqual(expected);
});

test.each([null, "", '{"textZoom":1.', "[]", "42"])("%j gives the defaults", async (stored) => {
  vi.spyOn(console, "warn").mockImplementation(() => {});
  expect(await read(storage(stored))).toEqual(DEFAULTS);
});

test.each([
  { textZoom: 9 },
  { textZoom: "big" },
  { appearance: "sepia" },
  { lastVoiceId: 3 },
  { lastSeed: 1.5 },
])("the damaged field %j costs no other", async (damage) => {
  const good = { textZoom: 0.85, appearance: "dark", lastVoiceId: "v", lastSeed: 0 };
  const [field] = Object.keys(damage) as (keyof typeof DEFAULTS)[];
  const stored = JSON.stringify({ ...good, ...damage, unknown: true });
  expect(await read(storage(stored))).toEqual({ ...good, [field]: DEFAULTS[field] });
});

test("a failed save is told, and made good by the next", async () => {
  const keyValues = storage();
  const settings = await openSettings(keyValues, 7);
  keyValues.setItem.mockRejectedValueOnce(new Error("Full"));
  await expect(settings.update({ appearance: "dark" })).rejects.toThrow("Full");
  await settings.update({ lastSeed: 1 });
  expect(await read(keyValues)).toMatchObject({ appearance: "dark", lastSeed: 1 });
});
