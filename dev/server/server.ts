import { once } from "node:events";
import type { Server } from "node:http";
import { dirname } from "node:path";

import express, { type RequestHandler } from "express";

import { ensureModel } from "../node/model-cache";
import { ROUTES } from "../routes";
import { bundleWorker, WORKER_NAMES } from "./workers";

export const LOOPBACK = "127.0.0.1";

/** A page gets shared memory, and so threads, only if it and its workers are served with these. */
const ISOLATION = {
  "Cross-Origin-Opener-Policy": "same-origin",
  "Cross-Origin-Embedder-Policy": "require-corp",
};

/** The copy that React Native Skia depends on, since its JavaScript half must match. */
const CANVASKIT_WASM = require.resolve("canvaskit-wasm/bin/full/canvaskit.wasm", {
  paths: [dirname(require.resolve("@shopify/react-native-skia/package.json"))],
});

/** Serves `app`, which is Metro or an export, together with what the dev entry asks for. */
export async function serve(app: RequestHandler, port: number): Promise<Server> {
  const routes = express();
  routes.use((_request, response, next) => {
    response.set(ISOLATION);
    next();
  });
  // The model's host cannot be counted on for CORS headers, so the page gets the file from here.
  routes.get(ROUTES.model, async (_request, response) => {
    response.set("Cache-Control", "no-store");
    response.sendFile(await ensureModel(), { dotfiles: "allow" });
  });
  for (const name of WORKER_NAMES) {
    routes.get(`${ROUTES.workers}/${name}.js`, async (_request, response) => {
      response.type("js").send(await bundleWorker(name));
    });
  }
  routes.use(ROUTES.runtime, express.static(dirname(require.resolve("onnxruntime-web"))));
  routes.get(ROUTES.canvasKit, (_request, response) => {
    response.sendFile(CANVASKIT_WASM, { dotfiles: "allow" });
  });
  routes.use(app);

  const server = routes.listen(port, LOOPBACK);
  await once(server, "listening");
  return server;
}
