import { type Remote, wrap } from "comlink";

import { ROUTES } from "../routes";

/**
 * Starts `dev/workers/<name>.ts` and waits until it has loaded. As on a phone, whose code is
 * installed, the app then needs no server.
 */
export function startWorker<Api>(name: string): Promise<Remote<Api>> {
  const worker = new Worker(`${ROUTES.workers}/${name}.js`, { type: "module", name });
  return new Promise((resolve, reject) => {
    worker.addEventListener("message", () => resolve(wrap<Api>(worker)), { once: true });
    worker.addEventListener("error", (event) =>
      reject(new Error(event.message ?? `The ${name} worker did not load`)),
    );
  });
}
