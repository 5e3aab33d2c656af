import { readFileSync } from "node:fs";

import { expect, type Page } from "@playwright/test";

import type { App } from "./app";

/** The sine Synth takes 60 ms a character, so these 200 last 12 s. */
export const TWELVE_SECONDS = `${"The wren sings on. ".repeat(10)}Then dusk.`;

/** From Compose: generates, and stays on Result. */
export async function openResult(app: App, text: string, seed = "42") {
  await app.page.getByTestId("text").fill(text);
  await app.page.getByTestId("seed").fill(seed);
  await app.button("Generate").click();
  await expect(app.page.getByTestId("result-screen").getByTestId("result-text")).toHaveText(text);
}

/** From Compose: adds an entry to History for each text, and comes back. */
export async function addEntries(app: App, ...texts: string[]) {
  for (const text of texts) {
    await openResult(app, text);
    await app.button("Back").click();
  }
}

export const savedAudio = async (app: App) =>
  Object.keys(await app.files()).filter((path) => path.endsWith(".m4a"));

export const expectSavedAudio = (app: App, count: number) =>
  expect.poll(() => savedAudio(app)).toHaveLength(count);

/** On Result. */
export async function shareAudio(app: App) {
  const download = app.page.waitForEvent("download");
  await app.button("Share M4A").click();
  const file = await download;
  return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
}

/** The player's audio elements are not in the document, so they are noted as they start. */
export async function noteSounds({ page }: { page: Page }) {
  await page.addInitScript(() => {
    const sounds: HTMLMediaElement[] = ((window as any).sounds = []);
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      sounds.push(this);
      return play.call(this);
    };
  });
}

/** Where in its file each sound is that the browser is playing now, in seconds. */
export const sounding = (page: Page) =>
  page.evaluate(() =>
    ((window as any).sounds as HTMLAudioElement[])
      .filter((sound) => !sound.paused)
      .map((sound) => sound.currentTime),
  );

export const expectSoundPast = (page: Page, seconds: number) =>
  expect.poll(async () => (await sounding(page))[0] ?? 0).toBeGreaterThan(seconds);

export const expectSilence = (page: Page) =>
  expect.poll(() => sounding(page), { timeout: 2000 }).toEqual([]);
