import { useState } from "react";
import { useStore } from "zustand";

import { useStudio } from "@/contexts/services-context";
import { parseSeed } from "@shared/speech/seed";

export interface Seed {
  typed: string;
  /** Null while the field holds no seed. */
  value: number | null;
  /** Rejects if the seed could not be saved. */
  type(typed: string): Promise<void>;
}

/** The seed field's text. It saves every valid seed, and follows one that is set elsewhere. */
export function useSeed(): Seed {
  const { settings } = useStudio();
  const lastSeed = useStore(settings.store, (state) => state.lastSeed);
  const [draft, setDraft] = useState<{ typed: string; savedSeed: number }>();
  const typed = draft?.savedSeed === lastSeed ? draft.typed : String(lastSeed);

  return {
    typed,
    value: parseSeed(typed),
    async type(text) {
      const seed = parseSeed(text);
      setDraft({ typed: text, savedSeed: seed ?? lastSeed });
      if (seed !== null) await settings.update({ lastSeed: seed });
    },
  };
}
