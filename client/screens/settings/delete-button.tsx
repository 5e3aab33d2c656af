import { useState, type ComponentProps, type ReactElement } from "react";

import { ConfirmDialog } from "@/components/confirm-dialog";

import { SettingButton } from "./setting-row";

interface DeleteButtonProps {
  title: string;
  detail: string;
  question: Pick<ComponentProps<typeof ConfirmDialog>, "title" | "subject" | "message" | "failure">;
  onDelete: () => unknown;
  /** The dialog's is this with "-dialog". */
  testID: string;
}

/** A row of Settings that deletes something, after asking. */
export function DeleteButton({ question, onDelete, ...row }: DeleteButtonProps): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <SettingButton {...row} icon="trash-2" destructive onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          {...question}
          confirmTitle="Delete"
          onConfirm={onDelete}
          onClose={() => setAsking(false)}
          testID={`${row.testID}-dialog`}
        />
      )}
    </>
  );
}
