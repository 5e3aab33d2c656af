import { useState, type ReactElement } from "react";
import { useStore } from "zustand";

import { Card } from "@/components/card";
import { ConfirmDialog } from "@/components/confirm-dialog";
import { useStudio } from "@/contexts/services-context";
import { formatBytes } from "@/lib/format";

import { SettingButton } from "./setting-row";

export function DeleteModelCard(): ReactElement {
  const { model } = useStudio();
  const version = useStore(model.store, (status) => status.version);
  const size = useStore(model.store, (status) => formatBytes(status.totalBytes));
  const [asking, setAsking] = useState(false);
  return (
    <Card>
      <SettingButton
        icon="trash-2"
        title="Delete model"
        detail={`Frees ${size}.`}
        destructive
        onPress={() => setAsking(true)}
        testID="delete-model"
      />
      {asking && (
        <ConfirmDialog
          title="Delete the model?"
          subject={version}
          message={`Speech in progress stops. Your voices and history are kept, but you must download ${size} again to use Hushwren.`}
          confirmTitle="Delete"
          failure="The model could not be deleted"
          onConfirm={model.remove}
          onClose={() => setAsking(false)}
          testID="delete-model-dialog"
        />
      )}
    </Card>
  );
}
