// React Native's AbortSignal has no `reason` or `throwIfAborted`, so aborts are plain errors here.
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error("Aborted");
}

/** Rejects as soon as `signal` is aborted, whether or not `work` ever ends. */
export function untilAborted<Result>(work: Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const abort = (): void => reject(new Error("Aborted"));
    if (signal.aborted) abort();
    signal.addEventListener("abort", abort);
    void work.then(resolve, reject).then(() => signal.removeEventListener("abort", abort));
  });
}

export async function sleep(ms: number, signal: AbortSignal): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    await untilAborted(new Promise((resolve) => (timer = setTimeout(resolve, ms))), signal);
  } finally {
    clearTimeout(timer);
  }
}

/** Lets touches and drawing through. Awaiting a promise that is already settled does not. */
export function yieldThread(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
