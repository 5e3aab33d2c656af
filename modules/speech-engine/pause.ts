import { yieldThread } from "@shared/waiting";

/** A phone runs our code on the thread that handles touches, which must not be held for 50 ms. */
const STRETCH_MS = 10;

let since = 0;

/** Awaited between the steps of long work, it lets touches and drawing through now and then. */
export async function pause(): Promise<void> {
  if (performance.now() - since < STRETCH_MS) return;
  await yieldThread();
  since = performance.now();
}
