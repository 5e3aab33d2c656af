import { useState, type ReactElement } from "react";

import { Dialog } from "@/components/dialog";
import { TextField } from "@/components/text-field";
import { useStudio } from "@/contexts/services-context";
import { useAttempt } from "@/hooks/use-attempt";
import type { Voice } from "@shared/voices/voice";
import { voiceNameProblem } from "@shared/voices/voice-name";

interface RenameDialogProps {
  voice: Voice;
  onClose: () => void;
}

export function RenameDialog({ voice, onClose }: RenameDialogProps): ReactElement {
  const { voices } = useStudio();
  const [name, setName] = useState(voice.name);
  const { error, busy, attempt } = useAttempt();
  const problem = voiceNameProblem(name);

  function handleSave(): void {
    if (problem) return;
    attempt("The name could not be saved", async () => {
      await voices.rename(voice.id, name);
      onClose();
    });
  }

  return (
    <Dialog
      icon="type"
      title="Rename voice"
      confirm={{ title: "Save", onPress: handleSave, disabled: busy || problem !== null }}
      onClose={onClose}
      testID="rename-voice"
    >
      <TextField
        label="Name"
        value={name}
        onChangeText={setName}
        onSubmitEditing={handleSave}
        error={problem ?? error}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        testID="new-name"
      />
    </Dialog>
  );
}
