import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { useStudio } from "@/contexts/services-context";
import { describeError } from "@shared/errors";
import type { Generation } from "@shared/history/generation";

type Loaded =
  | { state: "loading" | "deleted" }
  | { state: "failed"; message: string }
  | { state: "ready"; generation: Generation };

/** A whole entry of History, peaks and all. */
export function useGeneration(id: string): Loaded {
  const { history } = useStudio();
  const listed = useStore(history.store, ({ entries }) => entries.some((entry) => entry.id === id));
  const [answer, setAnswer] = useState<{ id: string; loaded: Loaded }>();

  useEffect(() => {
    let wanted = true;
    const settle = (loaded: Loaded): void => {
      if (wanted) setAnswer({ id, loaded });
    };
    history.get(id).then(
      (generation) => settle(generation ? { state: "ready", generation } : { state: "deleted" }),
      (error: unknown) =>
        settle({ state: "failed", message: describeError(error, "It could not be read") }),
    );
    return () => {
      wanted = false;
    };
  }, [history, id]);

  if (!listed) return { state: "deleted" };
  return answer?.id === id ? answer.loaded : { state: "loading" };
}
