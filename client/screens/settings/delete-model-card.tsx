import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Card } from "@/components/card";
import { useStudio } from "@/contexts/services-context";
import { formatBytes } from "@/lib/format";

import { DeleteButton } from "./delete-button";

export function DeleteModelCard(): ReactElement {
  const { model } = useStudio();
  const version = useStore(model.store, (status) => status.version);
  const size = useStore(model.store, (status) => formatBytes(status.totalBytes));
  return (
    <Card>
      <DeleteButton
        title="Delete model"
        detail={`Frees ${size}.`}
        question={{
          title: "Delete the model?",
          subject: version,
          message: `Speech in progress stops. Your voices and history are kept, but you must download ${size} again to use Hushwren.`,
          failure: "The model could not be deleted",
        }}
        onDelete={model.remove}
        testID="delete-model"
      />
    </Card>
  );
}
