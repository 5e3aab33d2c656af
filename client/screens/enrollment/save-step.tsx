import { useState, type ReactElement } from "react";
import { useStore } from "zustand";

import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { InfoRow } from "@/components/info-row";
import { Notice } from "@/components/notice";
import { TextField } from "@/components/text-field";
import { useStudio } from "@/contexts/services-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useAttempt } from "@/hooks/use-attempt";
import { voiceNameProblem } from "@shared/voices/voice-name";

import { StepScreen, type StepProps } from "./step-screen";

const READY = "The voice is ready, and the recording has been erased.";

export function SaveStep({
  enrollment,
  header,
  voiceId,
}: StepProps & { voiceId?: string }): ReactElement {
  const oldName = useStore(
    useStudio().voices.store,
    ({ voices }) => voices.find(({ id }) => id === voiceId)?.name,
  );
  const [name, setName] = useState("");
  const [tried, setTried] = useState(false);
  const { attempt, busy, error } = useAttempt();
  const problem = voiceId ? null : voiceNameProblem(name);
  useAnnouncement(READY);

  function handleSave(): void {
    setTried(true);
    if (!problem) attempt("The voice could not be saved", () => enrollment.save(name));
  }

  const footer = (
    <>
      {error && <Notice tone="error" message={error} testID="save-error" />}
      <Button title="Save voice" disabled={busy} onPress={handleSave} />
    </>
  );

  return (
    <StepScreen {...header} step={4} footer={footer}>
      <Notice tone="good" message={READY} />
      <Card>
        {voiceId ? (
          <InfoRow
            icon="refresh-cw"
            title={oldName ?? "Voice deleted"}
            detail="Saving replaces how this voice sounds. Its name and your history stay."
          />
        ) : (
          <TextField
            label="Name"
            value={name}
            placeholder="My voice"
            autoFocus
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
            // An empty field is no fault until the user tries to save it.
            error={tried || name.trim() ? problem : null}
            onChangeText={setName}
            onSubmitEditing={handleSave}
            testID="new-voice-name"
          />
        )}
      </Card>
    </StepScreen>
  );
}
