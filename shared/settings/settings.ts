import { z } from "zod";
import { createStore } from "zustand/vanilla";

import { MAX_SEED } from "../speech/seed";
import type { KeyValueStore } from "../storage/key-value-store";
import { createMutex } from "../mutex";
import type { ReadonlyStore } from "../store";

export const MIN_TEXT_ZOOM = 0.85;
export const MAX_TEXT_ZOOM = 1.5;

const KEY = "settings";

const schema = z.object({
  /** A factor, on top of the system's text size. */
  textZoom: z.number().min(MIN_TEXT_ZOOM).max(MAX_TEXT_ZOOM),
  appearance: z.enum(["system", "light", "dark"]),
  /** Screens use `Voices.choose` and `VoicesState.chosen`, which always name a real voice. */
  lastVoiceId: z.string().nullable(),
  lastSeed: z.int().min(0).max(MAX_SEED),
});

export type Settings = z.infer<typeof schema>;
export type Appearance = Settings["appearance"];

export interface SettingsService {
  store: ReadonlyStore<Settings>;
  /** Shows at once. Rejects if it could not be saved; the next update then saves it too. */
  update(changes: Partial<Settings>): Promise<void>;
}

/** Each field that is missing or out of range falls back alone, so the others are kept. */
function withFallback(value: unknown, fallback: Settings): Settings {
  const { textZoom, appearance, lastVoiceId, lastSeed } = schema.shape;
  return z
    .object({
      textZoom: textZoom.catch(fallback.textZoom),
      appearance: appearance.catch(fallback.appearance),
      lastVoiceId: lastVoiceId.catch(fallback.lastVoiceId),
      lastSeed: lastSeed.catch(fallback.lastSeed),
    })
    .catch(fallback)
    .parse(value);
}

async function readStored(keyValues: KeyValueStore): Promise<unknown> {
  try {
    return JSON.parse((await keyValues.getItem(KEY)) ?? "null");
  } catch (error) {
    console.warn("The settings could not be read, so the defaults apply.", error);
    return null;
  }
}

export async function openSettings(
  keyValues: KeyValueStore,
  firstSeed: number,
): Promise<SettingsService> {
  const stored = await readStored(keyValues);
  const store = createStore<Settings>(() =>
    withFallback(stored, {
      textZoom: 1,
      appearance: "system",
      lastVoiceId: null,
      lastSeed: firstSeed,
    }),
  );
  const inTurn = createMutex();

  return {
    store,
    update(changes) {
      store.setState((current) => withFallback(changes, current));
      return inTurn(() => keyValues.setItem(KEY, JSON.stringify(store.getState())));
    },
  };
}
