import type { Page } from "@playwright/test";

import { MODEL_PATH } from "@shared/model/manifest";

import type { ModelServer } from "../stand-ins/model-server";
import type { App } from "./support/app";
import { expect, test } from "./support/fixtures";

const state = (page: Page) => page.getByTestId("model-state");
const rangesAskedOf = ({ requests }: ModelServer) =>
  requests.filter(({ method }) => method === "GET").map(({ from }) => from);

/** Leaves the download open and silent at `percent`, and gives the bytes that it has by then. */
async function downloadUpTo(percent: number, app: App, server: ModelServer) {
  server.setFaults({ stallAt: [percent] });
  await app.startDownload();
  await expect(app.page.getByTestId("model-percent")).toHaveText(`${percent}%`);
  await expect(state(app.page)).toHaveText("Downloading");
  return (server.manifest.totalBytes * percent) / 100;
}

async function expectWholeModel(app: App, server: ModelServer) {
  await app.expectCompose();
  expect((await app.readFile(MODEL_PATH)).equals(server.bytes())).toBe(true);
}

test("acceptance 1: resume download", async ({ newApp, modelServer, page }) => {
  const doneBytes = await downloadUpTo(30, newApp, modelServer);

  await newApp.setAirplaneMode(true);
  await expect(state(page)).toHaveText("Paused");
  await expect(page.getByTestId("model-percent")).toHaveText("30%");
  await newApp.setAirplaneMode(false);

  await expectWholeModel(newApp, modelServer);
  expect(rangesAskedOf(modelServer)).toEqual([null, doneBytes]);
});

test("acceptance 2: corrupt model", async ({ newApp, modelServer, page }) => {
  modelServer.setFaults({ wrongBytes: true });
  await newApp.startDownload();

  await expect(state(page)).toHaveText("Download failed");
  await expect(page.getByTestId("model-error")).toContainText("SHA-256");
  await expect(newApp.button("Retry")).toBeVisible();
  await expect(newApp.button("Generate")).toHaveCount(0);
  expect(await newApp.files()).toEqual({});

  modelServer.setFaults({});
  await newApp.outlastDoubleTap();
  await newApp.button("Retry").click();
  await expectWholeModel(newApp, modelServer);
  expect(rangesAskedOf(modelServer)).toEqual([null, null]);
});

test("a restart midway goes on by itself, from the bytes on disk", async ({
  newApp,
  modelServer,
  page,
}) => {
  const doneBytes = await downloadUpTo(60, newApp, modelServer);
  await page.reload();

  await expectWholeModel(newApp, modelServer);
  expect(rangesAskedOf(modelServer)).toEqual([null, doneBytes]);
});

test("a pause outlasts the network's return and a restart", async ({
  newApp,
  modelServer,
  page,
}) => {
  const doneBytes = await downloadUpTo(40, newApp, modelServer);
  await newApp.button("Pause").click();
  await expect(state(page)).toHaveText("Paused");

  await newApp.setAirplaneMode(true);
  await newApp.setAirplaneMode(false);
  await page.reload();
  await expect(state(page)).toHaveText("Paused");
  await expect(page.getByTestId("model-percent")).toHaveText("40%");
  expect(rangesAskedOf(modelServer)).toEqual([null]);

  await newApp.button("Resume").click();
  await expectWholeModel(newApp, modelServer);
  expect(rangesAskedOf(modelServer)).toEqual([null, doneBytes]);
});
