import { createProxyMiddleware } from "http-proxy-middleware";

import { describeError } from "@shared/errors";

import { ensureModel } from "../node/model-cache";
import { startMetro } from "./metro";
import { serve } from "./server";

const DEFAULT_PORT = 8081;

async function start(): Promise<void> {
  const port = Number(process.env.PORT ?? DEFAULT_PORT);
  const [metroUrl] = await Promise.all([
    startMetro(),
    ensureModel().catch((error) =>
      console.warn(describeError(error, "The model is not cached yet. Download will try again.")),
    ),
  ]);
  const metro = createProxyMiddleware({ target: metroUrl });
  const server = await serve(metro, port);
  server.on("upgrade", metro.upgrade);
  console.log(`\nHushwren is running at http://localhost:${port}\n`);
}

start().catch((error) => {
  console.error(describeError(error, "The dev server could not start. PORT chooses another port."));
  process.exit(1);
});
