import { createHash } from "node:crypto";
import fs from "node:fs";

import { MODEL_PATH } from "@shared/model/manifest";
import type { Platform } from "@shared/platform";
import type { SpeechRequest } from "@shared/speech/speech";
import { openStudio, type Studio } from "@shared/studio";
import { FINGERPRINT_BYTES, type NewVoice } from "@shared/voices/voice";

import { createDevice, type Device } from "./device";
import { until } from "./until";

/** Four chunks. */
export const LONG_TEXT = "The wren sang from the hedge all morning.\n\n".repeat(4);

/** A studio whose small model is downloaded and ready. */
export async function readyStudio({
  chunkDelayMs = 0,
  ...overrides
}: Partial<Platform> & { chunkDelayMs?: number } = {}) {
  const device = await createDevice({ totalBytes: 10_000, chunkDelayMs });
  const restart = () => device.boot(openStudio, overrides);
  const studio = await restart();
  await studio.model.download();
  await until(studio.model.store, ({ state }) => state === "ready");
  return { device, studio, restart };
}

export function generate(studio: Studio, request: Partial<SpeechRequest> = {}) {
  const voiceId = studio.voices.store.getState().chosen.id;
  return studio.speech.generate({
    text: "Hello world",
    voiceId,
    seed: 42,
    source: "compose",
    ...request,
  });
}

export async function speak(studio: Studio, request: Partial<SpeechRequest> = {}) {
  const outcome = await generate(studio, request).finished;
  if (outcome.state !== "done") throw new Error(`The job ended as ${JSON.stringify(outcome)}`);
  return outcome.result;
}

export function fingerprintOf(label: string) {
  return new Uint8Array(
    createHash("shake256", { outputLength: FINGERPRINT_BYTES }).update(label).digest(),
  );
}

export function newVoice(name: string, fields: Partial<NewVoice> = {}): NewVoice {
  const consentAt = "2027-01-01T00:00:00.000Z";
  return { kind: "custom", name, fingerprint: fingerprintOf(name), consentAt, ...fields };
}

export function digestOf(device: Device, file: string) {
  return createHash("sha256")
    .update(fs.readFileSync(device.locate(file)))
    .digest("hex");
}

/** The files that the studio's records own. Any other file on the device is an orphan. */
export async function ownedFiles({ model, history, voices }: Studio) {
  const entries = await Promise.all(
    history.store.getState().entries.map(({ id }) => history.get(id)),
  );
  return [
    model.store.getState().state === "ready" ? MODEL_PATH : null,
    ...entries.map((entry) => entry?.audioPath),
    ...voices.store.getState().voices.map(({ picturePath }) => picturePath),
  ]
    .filter(Boolean)
    .sort();
}
