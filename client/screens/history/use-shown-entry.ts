import { useState } from "react";

import type { GenerationSummary } from "@shared/history/generation";

interface Shown {
  generationId: string;
  autoPlay?: boolean;
}

/**
 * The entry in the detail pane, or null without a pane. It starts as the newest and then stays, so
 * a job that finishes does not replace what is being heard.
 */
export function useShownEntry(
  entries: GenerationSummary[],
  hasPane: boolean,
): [Shown | null, (shown: Shown) => void] {
  const [shown, show] = useState<Shown | null>(null);

  if (!hasPane) {
    // The pane comes back when the tablet is turned again, and must not play by itself then.
    if (shown?.autoPlay) show({ generationId: shown.generationId });
    return [null, show];
  }
  if (entries.length > 0 && !entries.some(({ id }) => id === shown?.generationId)) {
    show({ generationId: entries[0].id });
  }
  return [shown, show];
}
