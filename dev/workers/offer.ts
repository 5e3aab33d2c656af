import { expose } from "comlink";

/** Lets the page call `api`, and tells `startWorker` that it may begin. */
export function offer(api: object): void {
  expose(api);
  postMessage("ready");
}
