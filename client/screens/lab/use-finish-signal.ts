import { useEffect } from "react";

import { useAnnouncement } from "@/hooks/use-announcement";
import { playHaptic } from "@/lib/haptics";
import type { LabSession } from "@shared/lab/lab";

/** Tells the hand and the screen reader when a run has gone to its end, uncancelled. */
export function useFinishSignal(session: LabSession | null): void {
  const states = session?.rows.map(({ state }) => state) ?? [];
  const finished =
    states.includes("done") && states.every((state) => state === "done" || state === "error");
  useAnnouncement(finished ? "The voices are ready to compare" : null);
  useEffect(() => {
    if (finished) playHaptic("success");
  }, [finished]);
}
