import { useState, type ReactElement } from "react";
import { useStore } from "zustand";

import { Divider } from "@/components/card";
import { ConfirmDialog } from "@/components/confirm-dialog";
import { useStudio } from "@/contexts/services-context";

import { SettingButton } from "./setting-row";

/** Shown only while a repair has left a damaged library on the device. */
export function DamagedCopyRow(): ReactElement | null {
  const { damagedCopy } = useStudio();
  const { kept } = useStore(damagedCopy.store);
  const [asking, setAsking] = useState(false);
  if (!kept) return null;
  return (
    <>
      <Divider />
      <SettingButton
        icon="trash-2"
        title="Delete damaged library"
        detail="Not counted above. It may still hold voices and text that you have deleted."
        destructive
        onPress={() => setAsking(true)}
        testID="delete-damaged"
      />
      {asking && (
        <ConfirmDialog
          title="Delete the damaged library?"
          message="Whatever the repair could not read is deleted for good. The voices and history that you see in the app stay."
          confirmTitle="Delete"
          failure="The damaged library could not be deleted"
          onConfirm={damagedCopy.remove}
          onClose={() => setAsking(false)}
          testID="delete-damaged-dialog"
        />
      )}
    </>
  );
}
