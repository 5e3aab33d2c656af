import { untilAborted } from "../waiting";
import { RefusalError } from "./model-source";

/** The connection dropped, stalled or could not be made. The bytes on disk are good. */
export class ConnectionLostError extends Error {
  override name = "ConnectionLostError";
}

/** One try's calls to the host. It adds the time limit that the phone's fetch lacks. */
export interface Line {
  /** Throws `RefusalError` or `ConnectionLostError`. */
  wait<Result>(call: (signal: AbortSignal) => Promise<Result>): Promise<Result>;
  /** Silence is counted in ticks, since the clock runs on while the system has the app frozen. */
  tick(ms: number): void;
  /** Drops the open answer, which the phone's fetch would go on buffering, and allows new calls. */
  redial(): void;
  hangUp(): void;
}

export function createLine(stallMs: number): Line {
  let controller = new AbortController();
  let silentMs = 0;

  return {
    async wait(call) {
      try {
        const result = await untilAborted(call(controller.signal), controller.signal);
        silentMs = 0;
        return result;
      } catch (error) {
        if (error instanceof RefusalError) throw error;
        throw new ConnectionLostError(String(error));
      }
    },
    tick(ms) {
      silentMs += ms;
      if (silentMs > stallMs) controller.abort();
    },
    redial() {
      if (controller.signal.aborted) return;
      controller.abort();
      controller = new AbortController();
    },
    hangUp: () => controller.abort(),
  };
}
