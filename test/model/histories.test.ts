import * as fc from "fast-check";
import fs from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import { expect, test } from "vitest";

import { MODEL_PATH } from "@shared/model/manifest";

import { createDevice } from "../support/device";
import { bootModel, expectReadyWithRightBytes } from "../support/model";

const places = fc.array(fc.integer({ min: 0, max: 99 }), { maxLength: 2 });

const history = fc.record({
  faults: fc.record({
    dropAt: places,
    stallAt: places,
    range: fc.constantFrom(undefined, undefined, "200", "416", "early", "late"),
    redirect: fc.boolean(),
  }),
  steps: fc.array(
    fc.record({
      afterMs: fc.integer({ min: 0, max: 8 }),
      action: fc.constantFrom("pause", "resume", "offline", "online", "foreground", "restart"),
    }),
    { minLength: 1, maxLength: 8 },
  ),
});

async function runHistories(seed: number, numRuns: number) {
  const device = await createDevice({ totalBytes: 400_000, pieceBytes: 150_000 });
  const right = device.server.bytes();
  const boot = () => bootModel(device, { tickMs: 5, stallMs: 40, firstRetryMs: 1 });

  await fc.assert(
    fc.asyncProperty(history, async ({ faults, steps }) => {
      let model = await boot();
      await model.remove();
      device.server.setFaults(faults);
      await model.download();

      let pausedByUser = false;
      const commands: Promise<void>[] = [];
      for (const { afterMs, action } of steps) {
        await sleep(afterMs);
        // Taps do not wait for one another.
        if (action === "pause") commands.push(model.pause());
        if (action === "resume") commands.push(model.download());
        if (action === "pause" || action === "resume") pausedByUser = action === "pause";
        if (action === "offline" || action === "online") device.setConnected(action === "online");
        if (action === "foreground") device.setForeground(true);
        if (action === "restart") model = await boot();

        const file = device.locate(MODEL_PATH);
        const onDisk = fs.existsSync(file) ? fs.readFileSync(file) : Buffer.alloc(0);
        expect(onDisk.equals(right.subarray(0, onDisk.length))).toBe(true);
      }
      await Promise.all(commands);

      if (pausedByUser) await model.download();
      await expectReadyWithRightBytes(device, model);
    }),
    { seed, numRuns, endOnFailure: true },
  );
}

test("200 random download histories each end ready with the right bytes", async () => {
  // A history is mostly waiting, so five devices go at once.
  await Promise.all([1, 2, 3, 4, 5].map((seed) => runHistories(seed, 40)));
});
