import * as fc from "fast-check";
import { expect, onTestFinished, test, vi } from "vitest";

import { quiet, withQuiet } from "@/lib/quiet";
import { createTake } from "@shared/enrollment/take";

import { babble, RATE, tone } from "../metering/signals";
import { createStandInMicrophone } from "./stand-in-microphone";
import { setUp } from "./support";

const settle = () => new Promise((resolve) => setImmediate(resolve));

test("nothing is asked or opened before consent", async () => {
  const { begin, mic } = await setUp();
  const { enrollment, status } = begin();
  enrollment.retryPermission();
  enrollment.recordAgain();
  await settle();
  expect([status().phase, mic.asked, mic.openCount()]).toEqual(["idle", 0, 0]);
});

test("the level check is metered, but is no part of the take or of its clip lamp", async () => {
  const { begin, mic } = await setUp();
  const { enrollment, recorder, phase } = begin();
  enrollment.consent();
  await phase("checking");
  mic.play(tone(2, -3.1));
  expect(recorder.meter.readout.getState()).toEqual({
    levelDb: -3,
    advice: "clipping",
    clipped: true,
  });

  recorder.record();
  const spoken = babble(6.1, -22);
  mic.play(spoken);
  recorder.stop();
  expect(mic.openCount()).toBe(0);
  expect(recorder.meter.readout.getState().clipped).toBe(false);
  const { samples } = recorder.handOver()!;
  expect(Buffer.from(samples.buffer).equals(Buffer.from(spoken.slice(RATE / 10).buffer))).toBe(
    true,
  );
  expect(recorder.handOver()).toBeNull();
  samples.fill(0);
});

test("a take stops by itself at 30 s, with the screen awake until then", async () => {
  const { begin, mic, device } = await setUp();
  const { startTake, status } = begin();
  await startTake();
  await expect.poll(() => device.awake.has("recording")).toBe(true);
  mic.play(babble(31, -22));
  expect(status()).toMatchObject({ verdict: { refusal: null, durationMs: 30_000 } });
  expect(mic.openCount()).toBe(0);
  await expect.poll(() => device.awake.size).toBe(0);
});

test("a refused take keeps its strip and cannot be cloned", async () => {
  const { begin, mic } = await setUp();
  const { enrollment, recorder, startTake, status, phase } = begin();
  await startTake();
  mic.play(babble(3.1, -22));
  recorder.stop();
  enrollment.clone();
  expect(enrollment.store.getState().name).toBe("record");
  expect(status()).toMatchObject({ verdict: { refusal: "short" } });
  expect(recorder.store.getState().frames).toHaveLength(60);

  enrollment.recordAgain();
  await phase("checking");
  expect(recorder.store.getState().frames).toEqual([]);
});

test.each([
  ["the background", /you left/, ({ device }) => device.setForeground(false)],
  ["another tab", /you left/, ({ enrollment }) => enrollment.setFocused(false)],
  ["a lost microphone", /^No sound from the microphone/, ({ mic }) => mic.unplug()],
  ["another sample rate", /changed/, ({ mic }) => mic.play(babble(1, -22, 16_000), 16_000)],
  ["buffers that stop", /^No sound from the microphone/, () => vi.advanceTimersByTime(2000)],
])("%s ends the take and closes the microphone", async (_, message, happen) => {
  const { begin, mic, device } = await setUp();
  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
  const { enrollment, recorder, startTake, status } = begin();
  onTestFinished(() => void vi.useRealTimers());
  await startTake();
  mic.play(babble(6, -22));
  happen({ device, enrollment, mic });
  expect(status()).toEqual({ phase: "interrupted", message: expect.stringMatching(message) });
  expect(mic.openCount()).toBe(0);
  expect(recorder.handOver()).toBeNull();
});

test("a denial shows at once, and coming back with the permission works", async () => {
  const { begin, mic, device } = await setUp();
  mic.permission = "denied";
  const { enrollment, phase } = begin();
  await phase("denied");
  device.setForeground(false);
  mic.permission = "granted";
  device.setForeground(true);
  await phase("idle");
  enrollment.consent();
  await phase("checking");
  expect(mic.openCount()).toBe(1);
});

test.each([
  ["granted", "checking"],
  ["undecided", "denied"],
] as const)("Android's question leaves the foreground: %s ends in %s", async (answer, wanted) => {
  const { begin, mic, device } = await setUp();
  mic.answer = async () => {
    device.setForeground(false);
    setImmediate(() => device.setForeground(true));
    return answer;
  };
  const { enrollment, phase } = begin();
  await settle();
  enrollment.consent();
  await phase(wanted);
  await settle();
  expect(mic.asked).toBe(1);
});

test("a microphone that will not open says why, and can be tried again", async () => {
  const { begin, mic } = await setUp();
  mic.opening = () => Promise.reject(new Error("in use"));
  const { enrollment, phase, status } = begin();
  enrollment.consent();
  await phase("interrupted");
  expect(status()).toMatchObject({ message: "The microphone could not be opened (in use)" });
  mic.opening = async () => {};
  enrollment.recordAgain();
  await phase("checking");
});

test("in any order of events, one microphone is open while the meter is live, and none else", async () => {
  const { begin, mic, device } = await setUp();
  mic.opening = async () => void (await settle());
  const names = [
    "record",
    "stop",
    "again",
    "blur",
    "focus",
    "away",
    "back",
    "lose",
    "wait",
  ] as const;
  const property = fc.asyncProperty(
    fc.array(fc.constantFrom(...names), { maxLength: 14, size: "max" }),
    async (events) => {
      const { enrollment, recorder, status, end } = begin();
      const view = { focused: true, foreground: true };
      const actions = {
        record: recorder.record,
        stop: recorder.stop,
        again: enrollment.recordAgain,
        blur: () => enrollment.setFocused((view.focused = false)),
        focus: () => enrollment.setFocused((view.focused = true)),
        away: () => device.setForeground((view.foreground = false)),
        back: () => device.setForeground((view.foreground = true)),
        lose: mic.unplug,
        wait: settle,
      };
      enrollment.consent();
      for (const event of events) await actions[event]();
      for (let turn = 0; turn < 4; turn++) await settle();
      const live = ["checking", "recording"].includes(status().phase);
      expect(mic.openCount()).toBe(live ? 1 : 0);
      if (live) expect(view).toEqual({ focused: true, foreground: true });
      // In view, it never waits for an opening that will not come.
      if (view.focused && view.foreground)
        expect(["idle", "opening"]).not.toContain(status().phase);
      end();
      expect(mic.openCount()).toBe(0);
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 300 });
});

test("a take leaves no audio behind when it is handed over", () => {
  const take = createTake(RATE);
  take.add(tone(1, -20));
  expect(take.handOver().samples.some(Boolean)).toBe(true);
  expect(take.handOver().samples.some(Boolean)).toBe(false);
});

test("the app is quiet for just as long as the microphone is open", async () => {
  const { microphone, mic } = createStandInMicrophone();
  const listener = { onBuffer() {}, onLost() {} };
  const opened = await withQuiet(microphone).open(listener);
  expect(quiet.getState().holds).toBe(1);
  await opened.close();
  mic.opening = () => Promise.reject(new Error("in use"));
  await expect(withQuiet(microphone).open(listener)).rejects.toThrow("in use");
  expect(quiet.getState().holds).toBe(0);
});
