import { readFileSync } from "node:fs";

import type { Page } from "@playwright/test";

import { DOCUMENTS } from "../../dev/browser/opfs";
import type { App } from "./support/app";
import { expect, test } from "./support/fixtures";

/** The sine Synth takes 60 ms a character, so these 200 last 12 s. */
const TWELVE_SECONDS = `${"The wren sings on. ".repeat(10)}Then dusk.`;

async function openResult(app: App, text: string) {
  await app.page.getByTestId("text").fill(text);
  await app.page.getByTestId("seed").fill("42");
  await app.button("Generate").click();
  await expect(app.page.getByTestId("result-text")).toHaveText(text);
}

const savedAudio = async (app: App) =>
  Object.keys(await app.files()).filter((path) => path.endsWith(".m4a"));

async function share(app: App) {
  const download = app.page.waitForEvent("download");
  await app.button("Share M4A").click();
  const file = await download;
  return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
}

/** Where in its file each sound is that the browser is playing now, in seconds. */
const sounding = (page: Page) =>
  page.evaluate(() =>
    ((window as any).sounds as HTMLAudioElement[])
      .filter((sound) => !sound.paused)
      .map((sound) => sound.currentTime),
  );

const expectSoundPast = (page: Page, seconds: number) =>
  expect.poll(async () => (await sounding(page))[0] ?? 0).toBeGreaterThan(seconds);

/** The slider's ends lie half a thumb inside its box. */
async function scrubTo(page: Page, share: number) {
  const slider = page.getByRole("slider", { name: "Position" });
  const { width, height } = (await slider.boundingBox())!;
  await slider.click({ position: { x: 10 + (width - 20) * share, y: height / 2 } });
}

test.beforeEach(async ({ page }) => {
  // The player's audio elements are not in the document, so they are noted as they start.
  await page.addInitScript(() => {
    const sounds: HTMLMediaElement[] = ((window as any).sounds = []);
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      sounds.push(this);
      return play.call(this);
    };
  });
});

test("a result shows its facts, plays, pauses, and stops when it is left", async ({
  readyApp,
  page,
}) => {
  await openResult(readyApp, TWELVE_SECONDS);
  await expect(page.getByTestId("result-duration")).toHaveText("12.0 s");
  await expect(page.getByTestId("result-rtf")).toHaveText(/^RTF \d\.\d\d×$/);
  await expect(page.getByTestId("result-voice")).toHaveText("Linnet");
  await expect(page.getByTestId("result-seed")).toHaveText("42");
  await expect(page.getByRole("img", { name: "Waveform" })).toBeVisible();

  await expectSoundPast(page, 1.2);
  await readyApp.button("Pause").click();
  expect(await sounding(page)).toEqual([]);
  await expect(page.getByTestId("position")).not.toHaveText("0:00");

  await readyApp.button("Play").click();
  await expect.poll(() => sounding(page), { intervals: [20] }).toHaveLength(1);
  expect((await sounding(page))[0]).toBeGreaterThan(1);

  await readyApp.button("Back").click();
  await expect.poll(() => sounding(page), { timeout: 2000 }).toEqual([]);
});

test("scrubbing moves the sound, paused or playing, and the end rewinds it", async ({
  readyApp,
  page,
}) => {
  await openResult(readyApp, TWELVE_SECONDS);
  await expectSoundPast(page, 0);
  await readyApp.button("Pause").click();
  await scrubTo(page, 6.5 / 12);
  await expect(page.getByTestId("position")).toHaveText("0:06");
  expect(await sounding(page)).toEqual([]);

  await readyApp.button("Play").click();
  await expect.poll(() => sounding(page), { intervals: [20] }).toHaveLength(1);
  expect((await sounding(page))[0]).toBeGreaterThan(6);

  await scrubTo(page, 0.1);
  await expect.poll(() => sounding(page), { intervals: [20] }).toHaveLength(1);
  expect((await sounding(page))[0]).toBeLessThan(6);

  await scrubTo(page, 0.95);
  await expect(readyApp.button("Play")).toBeVisible();
  await expect(page.getByTestId("position")).toHaveText("0:00");
});

test("Share M4A gives the saved file under a safe name", async ({ readyApp }) => {
  await openResult(readyApp, 'Notes: a/b "test"?');
  const { name, bytes } = await share(readyApp);
  expect(name).toMatch(/^Linnet - Notes[^/:"?]*test[^/:"?]*\.m4a$/);
  const [path] = await savedAudio(readyApp);
  expect(bytes.equals(await readyApp.readFile(path))).toBe(true);
});

test("a missing audio file is explained, and Regenerate makes it again", async ({
  readyApp,
  page,
}) => {
  await openResult(readyApp, "Hello world");
  const { bytes } = await share(readyApp);
  await expect(readyApp.button("Play")).toBeVisible();
  await page.evaluate(async (documents) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(documents);
    await folder.removeEntry("audio", { recursive: true });
  }, DOCUMENTS);

  await readyApp.button("Play").click();
  await expect(page.getByTestId("playback-error")).toContainText("audio is missing");
  await readyApp.button("Share M4A").click();
  await expect(page.getByTestId("result-error")).toContainText("audio is missing");

  await readyApp.button("Regenerate with the same seed").click();
  await expect(page.getByTestId("playback-error")).toBeHidden();
  expect((await share(readyApp)).bytes.equals(bytes)).toBe(true);
});

test("New seed makes another result, and Compose goes on with its seed", async ({
  readyApp,
  page,
}) => {
  await openResult(readyApp, "Hello world");
  const first = await share(readyApp);
  await readyApp.button("New seed").click();
  await expect(page.getByTestId("result-seed")).not.toHaveText("42");
  expect((await share(readyApp)).bytes.equals(first.bytes)).toBe(false);
  expect(await savedAudio(readyApp)).toHaveLength(2);

  const newSeed = await page.getByTestId("result-seed").innerText();
  await readyApp.button("Back").click();
  await expect(page.getByTestId("seed")).toHaveValue(newSeed);
  await expect(page.getByTestId("waiting-result")).toHaveCount(0);
});

test.describe("with a slow engine", () => {
  test.use({ chunkDelayMs: 3000 });

  test("a job that outlives its Result is shown on Compose, failure and all", async ({
    readyApp,
    page,
  }) => {
    await openResult(readyApp, "Hello world");
    await readyApp.button("New seed").click();
    await readyApp.button("Back").click();
    await expect(page.getByTestId("compose-screen").getByRole("progressbar")).toBeVisible();
    await readyApp.warnOfLowMemory();
    await expect(page.getByTestId("job-error")).toContainText("Not enough memory");
  });
});
