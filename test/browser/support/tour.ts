import { expect } from "@playwright/test";

import { writeCard } from "../../../shared/voices/voice-card";
import { sampleCard } from "../../voices/sample-card";
import type { App } from "./app";
import { chooseAction, pickCard } from "./cards";
import { consent, openEnrollment, waitForTimer } from "./microphone";

/** As long as a name and a text may be. */
const NAME = "The narrator of the long winter evenings";
const TEXT = "The wren sings on, and the garden listens. ".repeat(47).slice(0, 1999) + ".";

/** Looks at what is on the screen, and leaves the window at a phone's width. */
type Visit = (stop: string) => Promise<void>;

async function tourVoices(app: App, visit: Visit) {
  const { page } = app;
  await page.getByTestId("tab-voices").click();
  await visit("voices-empty");
  await pickCard(app, writeCard(sampleCard(NAME)));
  await expect(page.getByTestId("import-card")).toBeVisible();
  await visit("import-card");
  await app.button("Add to library").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await visit("voices");
  for (const action of ["Rename", "Share card", "Delete"]) {
    await chooseAction(app, NAME, action);
    await visit(`voice-${action.toLowerCase().replace(" ", "-")}`);
    await app.button("Cancel").click();
  }
  await app.button(`Actions for ${NAME}`).click();
  await visit("voice-menu");
  await app.button("Use this voice").click();
}

async function tourCompose(app: App, visit: Visit) {
  const { page } = app;
  await page.getByTestId("voice-picker").click();
  await expect(page.getByRole("radio", { checked: true })).toBeInViewport();
  await visit("voice-picker");
  await app.button("Back").click();
  await page.getByTestId("text").fill(TEXT);
  await page.getByTestId("seed").fill("4294967295");
  await visit("compose");
  await page.getByTestId("text").fill(TEXT.slice(0, 128));
  await app.button("Generate").click();
  await expect(page.getByTestId("result-text")).toBeVisible();
  await visit("result");
  await page.getByTestId("open-video").click();
  await expect(page.getByTestId("video-poster")).toBeVisible();
  await visit("video");
  await page.getByTestId("video-screen").getByTestId("back").click();
  await app.button("Back").click();
}

async function tourLab(app: App, visit: Visit) {
  const { page } = app;
  await page.getByTestId("tab-lab").click();
  await page.getByTestId("lab-voices").click();
  await visit("lab-voices");
  await app.button("Done").click();
  await page.getByTestId("lab-text").fill("The wren sings on.");
  await visit("lab");
  await app.button("Run all").click();
  await expect(page.getByTestId("lab-row-status").last()).toHaveText(/^RTF/);
  await visit("lab-results");
  await page.getByTestId("tab-history").click();
  await visit("history");
}

async function tourEnrollment(app: App, visit: Visit) {
  await openEnrollment(app);
  await visit("consent");
  await consent(app);
  await expect(app.button("Record")).toBeEnabled();
  await visit("level-check");
  await app.button("Record").click();
  await waitForTimer(app, 5);
  await app.button("Stop").click();
  await visit("take");
  await app.button("Save").click();
  await expect(app.button("Save voice")).toBeVisible();
  await visit("name-voice");
  await app.button("Back").click();
  await app.button("Leave").click();
}

async function tourSettings(app: App, visit: Visit) {
  await app.button("Settings").click();
  await visit("settings");
  await app.button("Licences").click();
  await app.button(/^Nunito/).click();
  await visit("licences");
  await app.page.getByTestId("licences-screen").getByTestId("back").click();
  await app.button(/^Delete model/).click();
  await app.button("Delete").click();
  await expect(app.page.getByTestId("model-setup-screen")).toBeVisible();
  await visit("model-setup");
}

/** From Compose in a new app, with speech in the microphone: stops at every screen. */
export async function tour(app: App, visit: Visit) {
  await app.page.getByTestId("tab-history").click();
  await visit("history-empty");
  for (const leg of [tourVoices, tourCompose, tourLab, tourEnrollment, tourSettings]) {
    await leg(app, visit);
  }
}

/** From any tab, and back to it. */
export async function zoomToLargest(app: App) {
  await app.button("Settings").click();
  for (let percent = 100; percent < 150; percent += 5) await app.button("Larger text").click();
  await expect(app.page.getByTestId("zoom-value")).toHaveText("150%");
  await app.button("Back").click();
}

/** Waits for what is loading or fading, and for layouts that measure themselves. */
export const settle = ({ page }: App) =>
  page.evaluate(async () => {
    const frame = () => new Promise(requestAnimationFrame);
    for (let frames = 0; frames < 2; frames++) await frame();
    while (document.querySelector("[aria-label=Loading]")) await frame();
    const fades = document
      .getAnimations()
      .filter((fade) => fade.effect?.getTiming().iterations === 1);
    await Promise.allSettled(fades.map((fade) => fade.finished));
    for (let frames = 0; frames < 2; frames++) await frame();
  });
