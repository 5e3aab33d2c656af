import { rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import type { Page } from "@playwright/test";

import { writeWav } from "../../metering/signals";
import type { App } from "./app";
import { expect, test as base } from "./fixtures";

/** Chromium plays this file as its microphone, in a loop, and reads it anew at each opening. */
const SOUND_FILE = join(tmpdir(), `hushwren-microphone-${process.pid}.wav`);

const MICROPHONE_FLAGS = [
  "--use-fake-device-for-media-stream",
  `--use-file-for-fake-audio-capture=${SOUND_FILE}`,
];

/** Chromium's own microphone and permission, with a file for sound. */
class FileMicrophone {
  private constructor(readonly page: Page) {}

  /** Call it before the page loads. The permission starts as granted. */
  static async attach(page: Page) {
    await page.addInitScript(() => {
      const tracks: MediaStreamTrack[] = ((window as any).tracks = []);
      const { getUserMedia } = MediaDevices.prototype;
      MediaDevices.prototype.getUserMedia = async function (constraints) {
        const stream = await getUserMedia.call(this, constraints);
        tracks.push(...stream.getTracks());
        return stream;
      };
    });
    const microphone = new FileMicrophone(page);
    await microphone.allow(true);
    return microphone;
  }

  /** What it hears from its next opening. */
  hear(samples: Float32Array) {
    writeWav(SOUND_FILE, samples);
  }

  async allow(allowed: boolean) {
    await this.page.context().clearPermissions();
    await this.page.context().grantPermissions(allowed ? ["microphone"] : []);
  }

  /** How often it has been opened, and how many of those are open still. */
  uses() {
    return this.page.evaluate(() => {
      const tracks: MediaStreamTrack[] = (window as any).tracks;
      return { opened: tracks.length, open: tracks.filter((t) => t.readyState === "live").length };
    });
  }

  async expectOpen(open: boolean) {
    await expect.poll(async () => (await this.uses()).open).toBe(open ? 1 : 0);
  }

  /** Tells the page what pulling out a microphone would. */
  async unplug() {
    await this.page.evaluate(() => (window as any).tracks.at(-1).dispatchEvent(new Event("ended")));
  }

  removeSound() {
    rmSync(SOUND_FILE, { force: true });
  }
}

export const test = base.extend<{ microphone: FileMicrophone }>({
  launchOptions: [
    ({ launchOptions }, provide) => provide({ ...launchOptions, args: MICROPHONE_FLAGS }),
    { scope: "worker" },
  ],
  microphone: [
    async ({ page }, provide) => {
      const microphone = await FileMicrophone.attach(page);
      await provide(microphone);
      microphone.removeSound();
    },
    { auto: true },
  ],
});

/** From any tab. */
export async function openEnrollment(app: App) {
  await app.page.getByTestId("tab-voices").click();
  await app.button("Add voice").click();
}

export async function consent(app: App) {
  await app.page.getByTestId("consent").click();
  await app.button("Continue").click();
  await app.outlastDoubleTap();
}

/** From any tab, as far as the live meter. */
export async function openLevelCheck(app: App) {
  await openEnrollment(app);
  await consent(app);
  await expect(app.button("Record")).toBeEnabled();
}

export async function waitForTimer({ page }: App, seconds: number) {
  const shown = async () => Number((await page.getByTestId("timer").innerText()).slice(2));
  await expect.poll(shown, { intervals: [100], timeout: 60_000 }).toBeGreaterThanOrEqual(seconds);
}

export async function record(app: App, seconds: number) {
  await app.button("Record").click();
  await waitForTimer(app, seconds);
  await app.button("Stop").click();
}

export { expect };
