import { useState, type ReactElement } from "react";

import { Dialog } from "@/components/dialog";
import { usePlatform } from "@/contexts/services-context";
import { useAttempt } from "@/hooks/use-attempt";
import { pickCard } from "@shared/voices/pick-card";
import type { VoiceCard } from "@shared/voices/voice-card";

import { ImportDialog } from "./import-dialog";

interface CardImport {
  start(): void;
  /** The preview or the error, for the screen to render. */
  dialog: ReactElement | null;
}

export function useCardImport(onAdded: (voiceId: string) => void): CardImport {
  const { pickers } = usePlatform();
  const [card, setCard] = useState<VoiceCard | null>(null);
  const { error, attemptOnce, clearError } = useAttempt();

  function start(): void {
    attemptOnce("The file could not be read", async () => setCard(await pickCard(pickers)));
  }

  const preview = card && (
    <ImportDialog card={card} onAdded={onAdded} onClose={() => setCard(null)} />
  );
  const refusal = error ? (
    <Dialog
      icon="alert-circle"
      tone="error"
      title={error}
      message="Nothing was added. Choose a .voicecard file, or ask for the card to be sent again."
      onClose={clearError}
      testID="import-error"
    />
  ) : null;
  return { start, dialog: refusal ?? preview };
}
