import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Divider } from "@/components/card";
import { useStudio } from "@/contexts/services-context";

import { DeleteButton } from "./delete-button";

/** Shown only while a repair has left a damaged library on the device. */
export function DamagedCopyRow(): ReactElement | null {
  const { damagedCopy } = useStudio();
  const { kept } = useStore(damagedCopy.store);
  if (!kept) return null;
  return (
    <>
      <Divider />
      <DeleteButton
        title="Delete damaged library"
        detail="Not counted above. It may still hold voices and text that you have deleted."
        question={{
          title: "Delete the damaged library?",
          message:
            "Whatever the repair could not read is deleted for good. The voices and history that you see in the app stay.",
          failure: "The damaged library could not be deleted",
        }}
        onDelete={damagedCopy.remove}
        testID="delete-damaged"
      />
    </>
  );
}
