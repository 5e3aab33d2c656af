import type { Unsubscribe } from "@shared/device/lifecycle";

/** Browsers give no such warning. Dispatching this event on `window` plays the phone's part. */
export const MEMORY_WARNING_EVENT = "memorywarning";

export function onMemoryWarning(listener: () => void): Unsubscribe {
  window.addEventListener(MEMORY_WARNING_EVENT, listener);
  return () => window.removeEventListener(MEMORY_WARNING_EVENT, listener);
}
