import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

import type { GenerationSummary } from "@shared/history/generation";

interface Shown {
  generationId: string;
  autoPlay?: boolean;
}

/**
 * The entry in the detail pane, or null without a pane. Until the user opens one, it is the newest
 * as of their arrival, so a job that finishes does not replace what is being heard.
 */
export function useShownEntry(
  entries: GenerationSummary[],
  hasPane: boolean,
): [Shown | null, (shown: Shown) => void] {
  const [opened, open] = useState<Shown | null>(null);
  const newestId = entries.at(0)?.id;
  const [defaultId, setDefaultId] = useState(newestId);
  const focused = useIsFocused();
  const isListed = (wanted?: string): boolean => entries.some(({ id }) => id === wanted);

  if (defaultId !== newestId && !(focused && isListed(defaultId))) setDefaultId(newestId);
  // The pane comes back when the tablet is turned again, and must not play by itself then.
  if (!hasPane && opened?.autoPlay) open({ generationId: opened.generationId });

  if (!hasPane || !defaultId) return [null, open];
  return [isListed(opened?.generationId) ? opened : { generationId: defaultId }, open];
}
