import { expect, test } from "vitest";

import { wipeRecording } from "@shared/enrollment/take";
import { decodeFingerprint } from "@shared/voices/fingerprint";

import { generate, LONG_TEXT, newVoice } from "../support/studio";
import { until } from "../support/until";
import { setUp } from "./support";

const hasDraft = (step) => step.name === "clone" && step.draft !== null;

test("a voice is saved once, with its consent time, and is chosen for Compose", async () => {
  const { begin, studio, device, ownVoices } = await setUp();
  const files = device.files();
  const { enrollment, startCloning, step, allWiped } = begin();
  const before = new Date().toISOString();
  await startCloning();
  const afterConsent = new Date().toISOString();
  await step("save");
  expect(allWiped()).toBe(true);
  await Promise.all([enrollment.save("Test"), enrollment.save("Test")]);

  const [voice, ...others] = ownVoices();
  expect([voice.name, others]).toEqual(["Test", []]);
  expect(before <= voice.consentAt! && voice.consentAt! <= afterConsent).toBe(true);
  expect(studio.voices.store.getState().chosen).toBe(voice);
  expect(decodeFingerprint((await studio.voices.source(voice.id)).fingerprint)).not.toBeNull();
  expect(device.files()).toEqual(files);
});

test("a save that fails keeps the fingerprint for another try", async () => {
  const { begin, ownVoices } = await setUp();
  const { enrollment, startCloning, step } = begin();
  await startCloning();
  await step("save");
  await expect(enrollment.save(" ")).rejects.toThrow("Give the voice a name.");
  await enrollment.save("Test");
  expect(ownVoices()).toHaveLength(1);
});

test("re-recording keeps the id and the name, and the old fingerprint until it is saved", async () => {
  const { begin, studio, ownVoices } = await setUp();
  const { id } = await studio.voices.add(newVoice("Mine"));
  const old = await studio.voices.source(id);
  const { enrollment, startCloning, step } = begin(id);
  await startCloning();
  await step("save");
  expect(await studio.voices.source(id)).toEqual(old);
  await enrollment.save("");
  expect(ownVoices()).toMatchObject([{ id, name: "Mine" }]);
  expect(await studio.voices.source(id)).not.toEqual(old);
});

test("cloning waits its turn, and is wiped if it is cancelled there", async () => {
  const { begin, studio } = await setUp(300);
  generate(studio, { text: LONG_TEXT });
  const { enrollment, startCloning, allWiped, phase } = begin();
  await startCloning();
  expect(enrollment.store.getState().job.store.getState().state).toBe("queued");
  expect(allWiped()).toBe(false);
  enrollment.recordAgain();
  await phase("checking");
  await expect.poll(allWiped).toBe(true);
});

test("leaving cancels the cloning, and leaves no voice", async () => {
  const { begin, ownVoices } = await setUp(50);
  const { enrollment, startCloning, allWiped, end } = begin();
  await startCloning();
  const { job } = await until(enrollment.store, hasDraft);
  end();
  expect(await job.finished).toEqual({ state: "cancelled" });
  expect([allWiped(), ownVoices()]).toEqual([true, []]);
});

test("an engine that fails says why, and the recording is wiped", async () => {
  const { begin, device } = await setUp();
  device.synth.clone = () => Promise.reject(new Error("no graph"));
  const { startCloning, step, allWiped } = begin();
  await startCloning();
  const message = "The voice could not be made (no graph)";
  expect(await step("stopped")).toEqual({ name: "stopped", message, draft: null });
  expect(allWiped()).toBe(true);
});

test("after a memory warning the draft can be kept", async () => {
  const { begin, device, studio, ownVoices } = await setUp(50);
  const { enrollment, startCloning, step, allWiped } = begin();
  await startCloning();
  const { draft } = await until(enrollment.store, hasDraft);
  device.warnOfMemory();
  expect((await step("stopped")).message).toMatch(/^Not enough memory to finish the voice/);
  expect(allWiped()).toBe(true);
  enrollment.keepDraft();
  await enrollment.save("Draft");
  expect((await studio.voices.source(ownVoices()[0].id)).fingerprint).toEqual(draft);
});

test.each([false, true])(
  "after the background it goes on, or the draft is kept (%s)",
  async (keep) => {
    const { begin, device, mic } = await setUp(50);
    const { enrollment, startCloning, step } = begin();
    await startCloning();
    const { draft, job } = await until(enrollment.store, hasDraft);
    device.setForeground(false);
    device.setForeground(true);
    expect(enrollment.store.getState()).toMatchObject({ name: "clone", wasHeld: true });
    if (keep) enrollment.keepDraft();
    expect((await step("save")).fingerprint === draft).toBe(keep);
    expect((await job.finished).state).toBe(keep ? "cancelled" : "done");
    expect(mic.openCount()).toBe(0);
  },
);

test("wiping samples that went to a worker is no error", () => {
  const samples = new Float32Array(8);
  structuredClone(samples, { transfer: [samples.buffer] });
  expect(() => wipeRecording({ samples, sampleRate: 48_000 })).not.toThrow();
});
