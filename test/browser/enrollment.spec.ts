import { readFileSync } from "node:fs";

import { readCard } from "../../shared/voices/voice-card";
import { speakPassage } from "../metering/engine-speech";
import { atLevel, babble, mix, noise, RATE } from "../metering/signals";
import type { App } from "./support/app";
import { chooseAction, importVoice } from "./support/cards";
import {
  consent,
  expect,
  openEnrollment,
  openLevelCheck,
  record,
  test,
  waitForTimer,
} from "./support/microphone";
import { expectSoundPast, noteSounds } from "./support/studio";

test.beforeEach(({ microphone }) => microphone.hear(babble(15, -22)));

async function saveAs(app: App, name: string) {
  await app.page.getByRole("textbox", { name: "Name" }).fill(name);
  await app.button("Save voice").click();
}

const rowOf = (app: App, name: string) =>
  app.page.getByTestId("voice-row").filter({ has: app.page.getByText(name, { exact: true }) });

async function fingerprintOf(app: App, name: string) {
  const download = app.page.waitForEvent("download");
  await chooseAction(app, name, "Share card");
  await app.page
    .getByRole("dialog")
    .getByRole("button", { name: /^Share/ })
    .click();
  return readCard(readFileSync(await (await download).path())).fingerprint;
}

test("acceptance 5: enrollment too short", async ({ readyApp, page, microphone }) => {
  await openEnrollment(readyApp);
  await expect(readyApp.button("Continue")).toBeDisabled();
  expect((await microphone.uses()).opened).toBe(0);
  await consent(readyApp);
  await record(readyApp, 3);
  await expect(readyApp.button("Save")).toBeDisabled();
  await expect(page.getByText("at least 5 s")).toBeVisible();
  await microphone.expectOpen(false);
});

test("acceptance 6: enrollment discards audio", async ({ readyApp, page, microphone }) => {
  const files = await readyApp.files();
  await openLevelCheck(readyApp);
  await record(readyApp, 10);
  await readyApp.button("Save").click();
  await readyApp.button("Save voice").click();
  await expect(page.getByText("Give the voice a name.")).toBeVisible();
  await saveAs(readyApp, "Test");
  await expect(rowOf(readyApp, "Test")).toBeVisible();
  await microphone.expectOpen(false);

  await page.reload();
  await page.getByTestId("tab-voices").click();
  expect(await fingerprintOf(readyApp, "Test")).toHaveLength(4096);
  expect(await readyApp.files()).toEqual(files);
});

test("acceptance 7: microphone denied", async ({ readyApp, page, microphone }) => {
  await microphone.allow(false);
  await openEnrollment(readyApp);
  await expect(page.getByText("Hushwren needs the microphone")).toBeVisible();
  await expect(readyApp.button("Open Settings")).toBeVisible();
  expect((await microphone.uses()).opened).toBe(0);

  await readyApp.setForeground(false);
  await microphone.allow(true);
  await readyApp.setForeground(true);
  await consent(readyApp);
  await expect(page.getByTestId("coaching")).toHaveText("Good level");
});

test("the background, a lost microphone and leaving each close it", async ({
  readyApp,
  page,
  microphone,
}) => {
  await openLevelCheck(readyApp);
  await readyApp.button("Record").click();
  await readyApp.setForeground(false);
  await microphone.expectOpen(false);
  await readyApp.setForeground(true);
  await expect(page.getByTestId("take-message")).toContainText("when you left");

  await readyApp.button("Try again").click();
  await readyApp.button("Record").click();
  await microphone.unplug();
  await expect(page.getByTestId("take-message")).toContainText("No sound from the microphone");
  await microphone.expectOpen(false);

  await readyApp.button("Try again").click();
  await microphone.expectOpen(true);
  await readyApp.button("Back").click();
  await expect(page.getByTestId("enrollment")).toHaveCount(0);
  await microphone.expectOpen(false);
});

test.describe("with a slow engine", () => {
  test.use({ chunkDelayMs: 1500 });

  test("leaving asks first, and after a memory warning the draft re-records the voice", async ({
    readyApp,
    page,
  }) => {
    await importVoice(readyApp, "Mine");
    const old = await fingerprintOf(readyApp, "Mine");
    await chooseAction(readyApp, "Mine", "Re-record");
    await consent(readyApp);
    await record(readyApp, 5);
    await readyApp.button("Back").click();
    await readyApp.button("Stay").click();

    await readyApp.button("Save").click();
    await expect(page.getByTestId("clone-progress")).toHaveText(/^(40|60)%$/);
    await readyApp.warnOfLowMemory();
    await expect(page.getByTestId("clone-stopped")).toContainText("Not enough memory");
    await readyApp.button("Keep it as it is").click();
    await readyApp.button("Save voice").click();
    await expect(rowOf(readyApp, "Mine")).toHaveCount(1);
    expect(await fingerprintOf(readyApp, "Mine")).not.toEqual(old);
  });

  test("a kill while the fingerprint is made leaves no voice and no audio", async ({
    readyApp,
    page,
  }) => {
    const stored = await readyApp.storedBytes();
    await openLevelCheck(readyApp);
    await record(readyApp, 5);
    await readyApp.button("Save").click();
    await expect(page.getByTestId("clone-progress")).toHaveText(/^[2-6]0%$/);
    await page.reload();
    await page.getByTestId("tab-voices").click();
    await expect(page.getByTestId("no-custom-voices")).toBeVisible();
    expect((await readyApp.storedBytes()).equals(stored)).toBe(true);
  });

  test("cloning is queued behind speech, and cancelling or leaving saves nothing", async ({
    readyApp,
    page,
  }) => {
    await page.getByTestId("text").fill("The wren sings.\n\n".repeat(40));
    await readyApp.button("Generate").click();
    await openLevelCheck(readyApp);
    await record(readyApp, 5);
    await readyApp.button("Save").click();
    await expect(page.getByTestId("clone-state")).toHaveText("Queued");
    await readyApp.button("Cancel").click();
    await readyApp.button("Start over").click();
    await record(readyApp, 5);
    await readyApp.button("Back").click();
    await readyApp.button("Leave").click();
    await expect(page.getByTestId("no-custom-voices")).toBeVisible();
  });
});

test("on a tablet a take outlasts resizing, and another tab closes the microphone", async ({
  readyApp,
  page,
  microphone,
}) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openLevelCheck(readyApp);
  await page.getByTestId("tab-history").click();
  await microphone.expectOpen(false);
  await page.getByTestId("tab-voices").click();

  await readyApp.button("Record").click();
  await waitForTimer(readyApp, 2);
  await page.setViewportSize({ width: 600, height: 820 });
  await waitForTimer(readyApp, 5);
  await readyApp.button("Stop").click();
  await page.setViewportSize({ width: 820, height: 1180 });
  await readyApp.button("Save").click();
  await saveAs(readyApp, "Test");
  await expect(page.getByTestId("enrollment")).toHaveCount(0);
  await expect(rowOf(readyApp, "Test")).toBeVisible();
});

test.describe("on the real model", () => {
  test.describe.configure({ timeout: 1_200_000 });
  test.beforeEach(({ page }) => noteSounds({ page }));

  test("a voice is enrolled from a short take, and speaks in Compose", async ({
    realApp,
    page,
    microphone,
  }) => {
    const speech = atLevel(await speakPassage(2), -24);
    microphone.hear(mix(speech, noise(speech.length / RATE, -60)));
    await openLevelCheck(realApp);
    await record(realApp, 6);
    await realApp.button("Save").click();
    await expect(realApp.button("Save voice").or(page.getByTestId("clone-stopped"))).toBeVisible({
      timeout: 1_000_000,
    });
    await saveAs(realApp, "Test");
    await expect(rowOf(realApp, "Test")).toBeVisible();

    await page.getByTestId("tab-compose").click();
    await page.getByTestId("text").fill("Good evening.");
    await realApp.button("Generate").click();
    await expect(page.getByTestId("result-screen")).toContainText("Test", { timeout: 90_000 });
    await expectSoundPast(page, 0);
  });
});
