import { useRef, useState } from "react";

import { describeError } from "@shared/errors";

interface Attempt {
  /** Why the last attempt failed, written for the user. */
  error: string | null;
  busy: boolean;
  /** `failure` leads the message of an unexpected error: "The audio could not be shared". */
  attempt(failure: string, action: () => unknown): void;
  /**
   * Does nothing while an attempt with the same `failure` runs, so that a second tap asks for no
   * second picker or share sheet.
   */
  attemptOnce(failure: string, action: () => unknown): void;
  clearError(): void;
}

/** Runs what a control does, and keeps its failure for the screen to show. */
export function useAttempt(): Attempt {
  const [error, setError] = useState<string | null>(null);
  const [running, setRunning] = useState(0);
  const underWay = useRef(new Set<string>());

  async function run(failure: string, action: () => unknown): Promise<void> {
    setError(null);
    setRunning((count) => count + 1);
    try {
      await action();
    } catch (cause) {
      setError(describeError(cause, failure));
    } finally {
      setRunning((count) => count - 1);
    }
  }

  return {
    error,
    busy: running > 0,
    attempt: (failure, action) => void run(failure, action),
    attemptOnce(failure, action) {
      if (underWay.current.has(failure)) return;
      underWay.current.add(failure);
      void run(failure, action).then(() => underWay.current.delete(failure));
    },
    clearError: () => setError(null),
  };
}
