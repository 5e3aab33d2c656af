import type { ReactElement } from "react";

import { ActionMenu } from "@/components/action-menu";
import { ConfirmDialog } from "@/components/confirm-dialog";
import { Notice } from "@/components/notice";
import { useStudio } from "@/contexts/services-context";
import type { Voice } from "@shared/voices/voice";

import { CONSENT_REMINDER } from "./consent-reminder";
import { RenameDialog } from "./rename-dialog";
import { actionsFor, type OnVoiceAction } from "./voice-actions";

export interface Question {
  about: "menu" | "rename" | "share" | "delete";
  voice: Voice;
}

interface VoiceDialogProps extends Question {
  onAction: OnVoiceAction;
  onClose: () => void;
}

/** What opens over the library for an action that needs an answer first. */
export function VoiceDialog({ about, voice, onAction, onClose }: VoiceDialogProps): ReactElement {
  const { voices } = useStudio();
  const common = { subject: voice.name, onClose };
  switch (about) {
    case "menu":
      return <ActionMenu {...common} actions={actionsFor(voice, onAction).menu} />;
    case "rename":
      return <RenameDialog voice={voice} onClose={onClose} />;
    case "share":
      return (
        <ConfirmDialog
          {...common}
          icon="share"
          tone="accent"
          title="Share this voice?"
          message="Anyone with the card can speak in this voice. It holds the name, picture and fingerprint, never a recording."
          confirmTitle="Share"
          failure="The card could not be shared"
          onConfirm={() => voices.shareCard(voice.id)}
          testID="share-card"
        >
          <Notice tone="accent" message={CONSENT_REMINDER} />
        </ConfirmDialog>
      );
    case "delete":
      return (
        <ConfirmDialog
          {...common}
          title="Delete this voice?"
          message="This cannot be undone. Speech that you made with it stays in History."
          confirmTitle="Delete"
          failure="The voice could not be deleted"
          onConfirm={() => voices.remove(voice.id)}
          testID="delete-voice"
        />
      );
  }
}
