import { useState, type ReactElement } from "react";
import { useStore } from "zustand";

import { Card, Divider } from "@/components/card";
import { Notice } from "@/components/notice";
import { ProgressBar } from "@/components/progress-bar";
import { useStudio } from "@/contexts/services-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useAttempt } from "@/hooks/use-attempt";
import { formatBytes, toPercent } from "@/lib/format";
import { ENGINE_REVISION } from "@shared/speech/engine-revision";

import { SettingButton, SettingRow } from "./setting-row";

const VERIFYING = "Verifying";
const SOUND = "The model's file is intact.";

/** A damaged file is not told of here: it is deleted, and Model setup says why. */
export function ModelCard(): ReactElement {
  const { model } = useStudio();
  const { version, totalBytes, verifyProgress } = useStore(model.store);
  const { error, attempt } = useAttempt();
  const [sound, setSound] = useState(false);
  const verifying = verifyProgress !== null;
  useAnnouncement(sound ? SOUND : null);

  function handleVerify(): void {
    setSound(false);
    attempt("The model could not be verified", async () => setSound(await model.verifyAgain()));
  }

  return (
    <Card>
      <SettingRow
        icon="cpu"
        title="Speech model"
        value={formatBytes(totalBytes)}
        detail={`${version}, engine\u00a0${ENGINE_REVISION}`}
        testID="model"
      />
      <Divider />
      <SettingButton
        icon="check-circle"
        title={verifying ? VERIFYING : "Verify again"}
        value={verifying ? `${toPercent(verifyProgress)}%` : undefined}
        detail="Checks the file for damage."
        disabled={verifying}
        onPress={handleVerify}
        testID="verify-model"
      />
      {verifying && <ProgressBar label={VERIFYING} fraction={verifyProgress} />}
      {sound && <Notice tone="good" message={SOUND} testID="model-sound" />}
      {error ? <Notice tone="error" message={error} testID="verify-error" /> : null}
    </Card>
  );
}
