import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { JobGate } from "@shared/speech/job-gate";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test("steps that wait together all go on at a resume, and the wait counts once", async () => {
  const gate = new JobGate();
  const step = gate.begin();
  const work = vi.fn(async () => "done");
  gate.suspend();
  const steps = [step(work), step(work)];
  await vi.advanceTimersByTimeAsync(500);
  expect(work).not.toHaveBeenCalled();

  gate.resume();
  expect(await Promise.all(steps)).toEqual(["done", "done"]);
  expect(gate.heldMs).toBe(500);
});

test("a suspension that begins as another ends still holds the job", async () => {
  const gate = new JobGate();
  const work = vi.fn(async () => {});
  gate.suspend();
  const held = gate.begin()(work);
  gate.resume();
  gate.suspend();
  await vi.advanceTimersByTimeAsync(1);
  expect(work).not.toHaveBeenCalled();

  gate.resume();
  await held;
  expect(work).toHaveBeenCalledOnce();
});

test("a cancel ends every waiting step of its job, and none of the next", async () => {
  const gate = new JobGate();
  const step = gate.begin();
  const work = vi.fn(async () => "done");
  gate.suspend();
  const steps = Promise.allSettled([step(work), step(work)]);
  gate.cancel();
  const next = gate.begin()(work);

  expect((await steps).map(({ status }) => status)).toEqual(["rejected", "rejected"]);
  expect(work).not.toHaveBeenCalled();
  gate.resume();
  expect(await next).toBe("done");
});
