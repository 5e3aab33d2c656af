import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";

import type { App } from "./support/app";
import { expect, test } from "./support/fixtures";

/** A paragraph is a chunk of its own, so a job on these can be caught midway. */
const PARAGRAPHS = "The wren sings.\n\nThe rook waits.\n\nThe lark climbs.\n\nThe dove sleeps.";

async function startJob(app: App, text: string, seed: number) {
  await app.page.getByTestId("text").fill(text);
  await app.page.getByTestId("seed").fill(String(seed));
  await app.button("Generate").click();
}

const expectResult = (app: App) =>
  expect(app.page.getByTestId("result-rtf")).toHaveText(/^RTF \d+\.\d\d×$/, { timeout: 90_000 });

const expectMidway = (app: App) =>
  expect(app.page.getByTestId("job-state")).toHaveText(/^Generating (25|50)%$/, {
    timeout: 90_000,
  });

/** Waits for Result, and gives the path of the M4A as it leaves the app. */
async function shareResult(app: App) {
  await expectResult(app);
  const download = app.page.waitForEvent("download");
  await app.button("Share M4A").click();
  return (await download).path();
}

const sharedBytes = async (app: App) => readFileSync(await shareResult(app));

const savedAudio = async (app: App) =>
  Object.keys(await app.files()).filter((path) => path.endsWith(".m4a"));

async function restart(app: App) {
  await app.page.reload();
  await app.expectCompose();
}

test.describe("on the real model", () => {
  test.slow();

  test("acceptance 3: offline synthesis", async ({ realApp, page }) => {
    const requests: string[] = [];
    page.context().on("request", (request) => requests.push(request.url()));
    await realApp.setAirplaneMode(true);
    await startJob(realApp, "Hello world", 1);

    await expectResult(realApp);
    await expect(page.getByRole("img", { name: "Waveform" })).toBeVisible();
    // The position moves only on the player's own reports.
    await expect(page.getByTestId("scrub-bar")).not.toHaveAttribute("aria-valuenow", "0");
    await expect(page.getByTestId("playback-error")).toHaveCount(0);

    const decode = ["-v", "error", "-i", await shareResult(realApp), "-f", "f32le", "-"];
    const samples = new Float32Array(new Uint8Array(execFileSync("ffmpeg", decode)).buffer);
    const loudSeconds = samples.filter((sample) => Math.abs(sample) > 0.02).length / 24_000;
    expect(loudSeconds).toBeGreaterThan(0.2);
    expect(requests.filter((url) => url.startsWith("http"))).toEqual([]);
  });

  test("acceptance 4: deterministic seed", async ({ realApp }) => {
    await startJob(realApp, "Hello world", 42);
    const first = await sharedBytes(realApp);

    await restart(realApp);
    await startJob(realApp, "Hello world", 43);
    expect((await sharedBytes(realApp)).equals(first)).toBe(false);

    await realApp.button("Back").click();
    await startJob(realApp, "Hello world", 42);
    expect((await sharedBytes(realApp)).equals(first)).toBe(true);
    expect(await savedAudio(realApp)).toHaveLength(3);
  });

  test("a job outlasts the background, and the engine a memory warning", async ({
    realApp,
    page,
  }) => {
    await startJob(realApp, PARAGRAPHS, 7);
    await expectMidway(realApp);
    await realApp.warnOfLowMemory();
    await expect(page.getByTestId("job-error")).toContainText(
      "Not enough memory — close other apps or shorten text",
    );
    await expect(page.getByTestId("text")).toHaveValue(PARAGRAPHS);

    await realApp.button("Generate").click();
    const unbroken = await sharedBytes(realApp);
    expect(await savedAudio(realApp)).toHaveLength(1);

    await realApp.button("Back").click();
    await realApp.button("Generate").click();
    await expectMidway(realApp);
    await realApp.setForeground(false);
    await page.waitForTimeout(5000);
    await expect(page.getByTestId("job-state")).toHaveText(/^Generating (25|50|75)%$/);
    await realApp.setForeground(true);
    expect((await sharedBytes(realApp)).equals(unbroken)).toBe(true);
  });
});

test.describe("on the sine Synth", () => {
  const CHUNK_MS = 600;
  test.use({ chunkDelayMs: CHUNK_MS });

  test("a job waits in the background for as long as the app is there", async ({
    readyApp,
    page,
  }) => {
    await startJob(readyApp, PARAGRAPHS, 7);
    await expectMidway(readyApp);
    await readyApp.setForeground(false);
    // Long enough for the whole job, had it gone on.
    await page.waitForTimeout(5 * CHUNK_MS);
    expect(await savedAudio(readyApp)).toEqual([]);

    await readyApp.setForeground(true);
    await expectResult(readyApp);
    expect(await savedAudio(readyApp)).toHaveLength(1);
  });
});
