import { test as base, expect } from "@playwright/test";

import { ensureModel } from "../../../dev/node/model-cache";
import { type ModelServer, startModelServer } from "../../stand-ins/model-server";
import { App } from "./app";

interface Fixtures {
  /** How long the sine Synth takes over each chunk. Set it with `test.use`. */
  chunkDelayMs: number;
  /** Serves a 2 MB model, with the faults that a test sets. */
  modelServer: ModelServer;
  /** Not opened yet. The test fails if the page throws. */
  app: App;
  /** A fresh install on Model setup, with the sine Synth and `modelServer`. */
  newApp: App;
  /** `newApp`, with its model downloaded, on Compose. */
  readyApp: App;
  /** The real engine, with the real model downloaded, on Compose. */
  realApp: App;
}

/* eslint-disable no-empty-pattern -- Playwright reads what a fixture needs from its pattern. */
export const test = base.extend<Fixtures, { cachedModel: string }>({
  chunkDelayMs: [0, { option: true }],

  // A first download may take longer than a test is allowed, so it has a limit of its own.
  cachedModel: [
    async ({}, provide) => provide(await ensureModel()),
    { scope: "worker", timeout: 900_000 },
  ],

  modelServer: async ({}, provide) => {
    const server = await startModelServer();
    await provide(server);
    await server.close();
  },

  app: async ({ page }, provide) => {
    // Metro's sockets lead nowhere, so that a file saved meanwhile does not reload the page.
    await page.routeWebSocket(/\/(hot|message)\b/, () => {});
    const uncaught: string[] = [];
    page.on("pageerror", (error) => uncaught.push(error.stack ?? error.message));
    await provide(new App(page));
    expect(uncaught).toEqual([]);
  },

  newApp: async ({ app, modelServer: { url, manifest }, chunkDelayMs }, provide) => {
    await app.open({ sine: { chunkDelayMs }, model: { url, manifest } });
    await provide(app);
  },

  readyApp: async ({ newApp }, provide) => {
    await newApp.startDownload();
    await newApp.expectCompose();
    await provide(newApp);
  },

  realApp: async ({ app, cachedModel: _cachedModel }, provide) => {
    await app.open();
    await app.startDownload();
    await app.expectCompose();
    await provide(app);
  },
});

export { expect };
