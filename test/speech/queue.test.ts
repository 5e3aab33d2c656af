import { setTimeout as sleep } from "node:timers/promises";
import { expect, test, vi } from "vitest";

import { UserError } from "@shared/errors";
import type { SpeechJob } from "@shared/speech/speech";

import {
  digestOf,
  generate,
  LONG_TEXT,
  newVoice,
  ownedFiles,
  readyStudio,
  speak,
} from "../support/studio";
import { until } from "../support/until";

const stateOf = (job: SpeechJob) => job.store.getState().state;
const begun = (job: SpeechJob) => until(job.store, ({ progress }) => progress > 0);

/** One long job under way, and a short one behind it. */
async function busyStudio() {
  const ready = await readyStudio({ chunkDelayMs: 20 });
  const running = generate(ready.studio, { text: LONG_TEXT });
  const queued = generate(ready.studio);
  await begun(running);
  return { ...ready, running, queued };
}

test("jobs run one at a time, in order, with progress by chunks and the screen awake", async () => {
  const { device, studio, running, queued } = await busyStudio();
  const progress = [running.store.getState().progress];
  running.store.subscribe((status) => progress.push(status.progress));
  expect(studio.speech.store.getState().jobs.map(stateOf)).toEqual(["running", "queued"]);
  expect(device.awake.size).toBe(1);

  await queued.finished;
  expect(progress).toEqual([0.25, 0.5, 0.75, 1, 1]);
  const { entries } = studio.history.store.getState();
  expect(entries.map(({ id }) => id)).toEqual([queued.id, running.id]);
  expect(studio.speech.store.getState().jobs).toEqual([]);
  await vi.waitFor(() => expect(device.awake.size).toBe(0));
});

test("Cancel shows at once, ends the work, saves nothing, and lets the next job run", async () => {
  const { device, studio, running, queued } = await busyStudio();
  running.cancel();
  expect(stateOf(running)).toBe("cancelled");
  expect(studio.speech.store.getState().jobs).toEqual([queued]);

  expect((await queued.finished).state).toBe("done");
  expect(device.synth.chunksMade).toBe(2);
  expect(studio.history.store.getState().entries).toHaveLength(1);
  expect(device.files()).toEqual(await ownedFiles(studio));
});

test("cancelling a queued job leaves the running one alone", async () => {
  const { device, running, queued } = await busyStudio();
  queued.cancel();
  expect((await running.finished).state).toBe("done");
  expect(stateOf(queued)).toBe("cancelled");
  expect(device.synth.chunksMade).toBe(4);
});

test("a job cancelled while it is being encoded leaves nothing", async () => {
  const encodeM4a = vi.fn(async () => new Uint8Array(8));
  const { device, studio } = await readyStudio({ audioEncoder: { encodeM4a } });
  const job = generate(studio);
  encodeM4a.mockImplementationOnce(async () => (job.cancel(), new Uint8Array(8)));
  expect(await job.finished).toEqual({ state: "cancelled" });

  const next = await speak(studio);
  expect(studio.history.store.getState().entries).toMatchObject([{ id: next.id }]);
  expect(device.files()).toEqual(await ownedFiles(studio));
});

test("Cancel comes too late once a job has begun to store its result", async () => {
  const { studio } = await readyStudio();
  const job = studio.queue.add({
    failure: "No",
    async run({ commit }) {
      commit();
      await sleep(1);
      return "stored";
    },
  });
  job.cancel();
  expect(await job.finished).toEqual({ state: "done", result: "stored" });
});

test.each([
  [new UserError("The engine made no sound."), "The engine made no sound."],
  ["a string from native code", "The speech could not be made (a string from native code)"],
])("a failure says why, saves nothing and frees the queue (%#)", async (error, message) => {
  const { device, studio } = await readyStudio();
  vi.spyOn(device.synth, "synthesize").mockRejectedValueOnce(error);
  const [failing, next] = [1, 2].map((seed) => generate(studio, { seed }));
  expect(await failing.finished).toEqual({ state: "error", message });
  expect((await next.finished).state).toBe("done");
  expect(studio.history.store.getState().entries).toHaveLength(1);
});

test("the background frees the engine, and the job goes on to the same bytes", async () => {
  const { device, studio, running, queued } = await busyStudio();
  device.setForeground(false);
  await vi.waitFor(() => expect(device.synth.loaded).toBe(false));
  const made = device.synth.chunksMade;
  device.warnOfMemory();
  await sleep(100);
  expect(device.synth.chunksMade).toBe(made);

  device.setForeground(true);
  expect((await queued.finished).state).toBe("done");
  const unbroken = await speak(studio, { text: LONG_TEXT });
  expect(digestOf(device, `audio/${running.id}.m4a`)).toBe(digestOf(device, unbroken.audioPath));
});

test("no job starts in the background", async () => {
  const { device, running, queued } = await busyStudio();
  device.setForeground(false);
  running.cancel();
  await sleep(100);
  expect(stateOf(queued)).toBe("queued");
  device.setForeground(true);
  expect((await queued.finished).state).toBe("done");
});

test("a memory warning ends the running job and frees the engine before the next", async () => {
  const { device, running, queued } = await busyStudio();
  device.warnOfMemory();
  expect(running.store.getState()).toMatchObject({
    state: "error",
    message: "Not enough memory — close other apps or shorten text",
  });
  await until(queued.store, ({ state }) => state === "running");
  expect(device.synth.loaded).toBe(false);
  expect((await queued.finished).state).toBe("done");
});

test("a system that warns only when asked is asked as a job starts and after each chunk", async () => {
  const { device, studio, running, queued } = await busyStudio();
  device.memory.low = true;
  const stopped = { state: "error", message: expect.stringContaining("Not enough memory") };
  expect(await Promise.all([running.finished, queued.finished])).toEqual([stopped, stopped]);
  expect(device.synth.chunksMade).toBe(2);
  device.memory.low = false;
  await speak(studio);
});

test("a memory warning while idle frees the engine", async () => {
  const { device, studio } = await readyStudio();
  await speak(studio);
  device.warnOfMemory();
  await vi.waitFor(() => expect(device.synth.loaded).toBe(false));
});

test("deleting a voice ends its running and queued jobs, and no others", async () => {
  const { studio } = await readyStudio({ chunkDelayMs: 100 });
  const { id: voiceId } = await studio.voices.add(newVoice("Mine"));
  const running = generate(studio, { voiceId, text: LONG_TEXT });
  const other = generate(studio);
  const queued = generate(studio, { voiceId });
  await begun(running);

  await studio.voices.remove(voiceId);
  const deleted = { state: "error", message: "Voice deleted" };
  expect(await Promise.all([running.finished, queued.finished])).toEqual([deleted, deleted]);
  expect((await other.finished).state).toBe("done");
});
