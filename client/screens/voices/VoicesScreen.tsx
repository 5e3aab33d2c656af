import { useState, type ReactElement } from "react";
import { useStore } from "zustand";

import { ListDetail } from "@/components/list-detail";
import { Notice } from "@/components/notice";
import { Screen } from "@/components/screen";
import { SettingsButton } from "@/components/settings-button";
import { useStudio } from "@/contexts/services-context";
import { useWideWindow } from "@/hooks/use-wide-window";
import type { TabScreenProps } from "@/navigation/routes";

import { EnrollmentFlow } from "../enrollment/enrollment-flow";
import { LeaveDialog } from "../enrollment/leave-dialog";
import { useCardImport } from "./use-card-import";
import { useVoiceActions } from "./use-voice-actions";
import { VoiceDetail } from "./voice-detail";
import { VoiceDialog } from "./voice-dialog";
import { VoiceList } from "./voice-list";

/** What the detail pane shows: a voice, or Enrollment, of a new voice if there is no id. */
interface Pane {
  enrolling: boolean;
  voiceId?: string;
}

export function VoicesScreen({ navigation }: TabScreenProps<"Voices">): ReactElement {
  const voices = useStore(useStudio().voices.store, (state) => state.voices);
  const wide = useWideWindow();
  const [pane, setPane] = useState<Pane>({ enrolling: false });
  const [nextPane, setNextPane] = useState<Pane | null>(null);

  const paneVoice = voices.find(({ id }) => id === pane.voiceId);
  // Deleting a voice ends its re-recording.
  const enrolling = pane.enrolling && (!pane.voiceId || !!paneVoice);
  const selected = paneVoice ?? (enrolling ? undefined : voices[0]);

  function replacePane(next: Pane): void {
    setPane(next);
    setNextPane(null);
  }

  /** Asks first if that would end an enrollment. */
  function openPane(next: Pane): void {
    if (!enrolling) setPane(next);
    else if (!next.enrolling || next.voiceId !== pane.voiceId) setNextPane(next);
  }

  const showVoice = (voiceId?: string): void => replacePane({ enrolling: false, voiceId });

  function handleRecord(voiceId?: string): void {
    if (wide) openPane({ enrolling: true, voiceId });
    else navigation.navigate("Enrollment", { voiceId });
  }

  const cardImport = useCardImport((voiceId) => {
    if (!enrolling) showVoice(voiceId);
  });
  const { onAction, question, closeQuestion, error, clearError } = useVoiceActions({
    onSelect: (voiceId) => openPane({ enrolling: false, voiceId }),
    onRecord: handleRecord,
    onChosen: () => navigation.navigate("Compose"),
  });

  const list = (
    <Screen
      title="Voices"
      actions={<SettingsButton />}
      footer={
        error ? (
          <Notice tone="error" message={error} onDismiss={clearError} testID="voices-error" />
        ) : null
      }
      scrolls={false}
      testID="voices-screen"
    >
      <VoiceList
        voices={voices}
        beside={wide}
        selectedId={selected?.id}
        enrolling={enrolling}
        onAdd={() => handleRecord()}
        onImport={cardImport.start}
        onAction={onAction}
      />
    </Screen>
  );
  const detail = enrolling ? (
    <EnrollmentFlow
      key={pane.voiceId}
      voiceId={pane.voiceId}
      onSaved={showVoice}
      onClose={() => showVoice(pane.voiceId)}
    />
  ) : (
    <VoiceDetail voice={selected ?? voices[0]} onAction={onAction} />
  );

  return (
    <>
      <ListDetail list={list} detail={detail} keepDetail={enrolling} />
      {question && <VoiceDialog {...question} onAction={onAction} onClose={closeQuestion} />}
      {cardImport.dialog}
      {nextPane && (
        <LeaveDialog onLeave={() => replacePane(nextPane)} onStay={() => setNextPane(null)} />
      )}
    </>
  );
}
