import { useCallback, useLayoutEffect, useRef, useState } from "react";

import { usePlatform, useStudio } from "@/contexts/services-context";
import { useAttempt } from "@/hooks/use-attempt";
import type { Voice } from "@shared/voices/voice";
import { MAX_PICTURE_SIDE } from "@shared/voices/voice-card";

import type { OnVoiceAction, VoiceAction } from "./voice-actions";
import type { Question } from "./voice-dialog";

/** The actions that lead elsewhere, which the screen decides on. */
interface Destinations {
  onSelect(voiceId: string): void;
  onRecord(voiceId: string): void;
  onChosen(): void;
}

interface VoiceActions {
  /** The same function at every render, so that rows that have not changed are not drawn again. */
  onAction: OnVoiceAction;
  question: Question | null;
  closeQuestion(): void;
  error: string | null;
  clearError(): void;
}

export function useVoiceActions({ onSelect, onRecord, onChosen }: Destinations): VoiceActions {
  const { voices } = useStudio();
  const { pickers } = usePlatform();
  const [question, setQuestion] = useState<Question | null>(null);
  const { error, attempt, attemptOnce, clearError } = useAttempt();

  async function choosePicture(voiceId: string): Promise<void> {
    const picture = await pickers.pickPicture(MAX_PICTURE_SIDE);
    if (picture) await voices.setPicture(voiceId, picture);
  }

  function perform(action: VoiceAction, voice: Voice): void {
    const { id, favorite } = voice;
    switch (action) {
      case "select":
        return onSelect(id);
      case "record":
        return onRecord(id);
      case "use":
        return attempt("Your choice could not be saved", () => voices.choose(id).then(onChosen));
      case "favorite":
        return attempt("The star could not be saved", () => voices.setFavorite(id, !favorite));
      case "choose-picture":
        return attemptOnce("The picture could not be saved", () => choosePicture(id));
      case "remove-picture":
        return attempt("The picture could not be removed", () => voices.setPicture(id, null));
      default:
        return setQuestion({ about: action, voice });
    }
  }

  const latest = useRef(perform);
  useLayoutEffect(() => {
    latest.current = perform;
  });
  const onAction = useCallback<OnVoiceAction>((...given) => latest.current(...given), []);

  return { onAction, question, closeQuestion: () => setQuestion(null), error, clearError };
}
