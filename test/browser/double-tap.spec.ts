import type { Locator } from "@playwright/test";

import { writeCard } from "../../shared/voices/voice-card";
import { babble } from "../metering/signals";
import { sampleCard } from "../voices/sample-card";
import type { App } from "./support/app";
import { chooseAction, pickCard } from "./support/cards";
import { expect, test, waitForTimer } from "./support/microphone";
import { expectSavedAudio, openResult } from "./support/studio";

/**
 * Two taps on one spot. The second meets whatever is there by then, or waits for `meets`. The page's
 * clock stands still between them, so that they are a double tap however busy the machine is.
 */
async function doubleTap(target: Locator, meets?: Locator) {
  const page = target.page();
  await target.click({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  const tap = () => page.mouse.click(x + width / 2, y + height / 2, { delay: 60 });
  await page.evaluate(() => {
    const stoppedAt = performance.now();
    performance.now = () => stoppedAt;
  });
  await tap();
  if (meets) await expect(meets).toBeEnabled();
  await tap();
  await page.evaluate(() => Reflect.deleteProperty(performance, "now"));
}

const tapTwice = (app: App, name: string | RegExp) => doubleTap(app.button(name));

function countExports({ page }: App) {
  const names: string[] = [];
  page.on("download", (file) => names.push(file.suggestedFilename().replace(/.*\./, "")));
  return names;
}

test("Download makes one download", async ({ newApp, modelServer }) => {
  await tapTwice(newApp, /^Download/);
  await expect(newApp.button("Generate")).toBeVisible();
  expect(modelServer.requests.filter(({ method }) => method === "GET")).toHaveLength(1);
});

test.describe("with jobs that outlast a double tap", () => {
  test.use({ chunkDelayMs: 400 });

  test("Generate, Regenerate, New seed and Run all each run once", async ({ readyApp, page }) => {
    await page.getByTestId("text").fill("Hello world");
    await tapTwice(readyApp, "Generate");
    await expect(page.getByTestId("result-screen")).toHaveCount(1);
    await tapTwice(readyApp, /^Regenerate/);
    await expectSavedAudio(readyApp, 2);
    await tapTwice(readyApp, "New seed");
    await expectSavedAudio(readyApp, 3);
    await readyApp.button("Back").click();

    await page.getByTestId("tab-lab").click();
    await page.getByTestId("lab-text").fill("Hello");
    await tapTwice(readyApp, "Run all");
    await expect(page.getByTestId("lab-row-status")).toHaveText(Array(8).fill(/^RTF/));
    await expectSavedAudio(readyApp, 11);
  });
});

// Share M4A is tapped twice in test/entry, whose share sheet stays open as a phone's does.
test("Make video opens one screen and makes one video", async ({ readyApp, page }) => {
  const exports = countExports(readyApp);
  await openResult(readyApp, "Hello");
  await tapTwice(readyApp, "Make video");
  await expect(page.getByTestId("make-video")).toHaveCount(1);
  await doubleTap(page.getByTestId("make-video"));
  await expect.poll(() => exports).toEqual(["mp4"]);
  await readyApp.button("Back").click();
  await expect(readyApp.button("Share M4A")).toBeVisible();
});

test("Add voice, Continue, Record, Save and Save voice make one take and one voice", async ({
  readyApp,
  page,
  microphone,
}) => {
  microphone.hear(babble(10, -22));
  await page.getByTestId("tab-voices").click();
  await tapTwice(readyApp, "Add voice");
  await page.getByTestId("consent").click();
  await doubleTap(readyApp.button("Continue"), readyApp.button("Record"));
  await readyApp.outlastDoubleTap();
  await expect(readyApp.button("Record")).toBeEnabled();
  await tapTwice(readyApp, "Record");
  await expect(readyApp.button("Stop")).toBeVisible();
  await waitForTimer(readyApp, 6);
  await readyApp.button("Stop").click();
  await tapTwice(readyApp, "Save");
  await page.getByRole("textbox", { name: "Name" }).fill("Ada");
  await tapTwice(readyApp, "Save voice");
  await expect(page.getByTestId("voice-name").filter({ hasText: "Ada" })).toHaveText(["Ada"]);
  expect(await microphone.uses()).toEqual({ opened: 1, open: 0 });
});

test("a card is added, shared and deleted once", async ({ readyApp, page }) => {
  const exports = countExports(readyApp);
  const ada = page.getByTestId("voice-name").filter({ hasText: "Ada" });
  await pickCard(readyApp, writeCard(sampleCard("Ada")));
  await tapTwice(readyApp, "Add to library");
  await expect(ada).toHaveText(["Ada"]);
  await chooseAction(readyApp, "Ada", "Share card");
  await tapTwice(readyApp, "Share");
  await chooseAction(readyApp, "Ada", "Delete");
  await doubleTap(page.getByTestId("delete-voice").getByRole("button", { name: "Delete" }));
  await expect(ada).toHaveCount(0);
  await expect(page.getByTestId("voices-error")).toHaveCount(0);
  expect(exports).toEqual(["voicecard"]);
});
