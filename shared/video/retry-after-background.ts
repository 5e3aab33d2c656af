import type { Lifecycle } from "../device/lifecycle";
import { isUserError } from "../errors";
import { untilAborted } from "../waiting";

/**
 * A phone takes its video encoder away from an app in the background. So work that fails after
 * the app was left starts over once the app is back.
 */
export async function retryAfterBackground(
  lifecycle: Lifecycle,
  signal: AbortSignal,
  work: () => Promise<void>,
): Promise<void> {
  let returned: Promise<void> | undefined;
  let onReturn = (): void => {};
  const unsubscribe = lifecycle.onForegroundChange((inForeground) => {
    if (inForeground) onReturn();
    else returned = new Promise((resolve) => (onReturn = resolve));
  });
  try {
    for (;;) {
      try {
        return await work();
      } catch (error) {
        if (!returned || isUserError(error)) throw error;
        await untilAborted(returned, signal);
        returned = undefined;
      }
    }
  } finally {
    unsubscribe();
  }
}
