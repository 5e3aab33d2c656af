import type { ReactElement } from "react";

import { useAttempt } from "@/hooks/use-attempt";

import { Dialog, type DialogProps } from "./dialog";
import { Notice } from "./notice";

interface ConfirmDialogProps extends Omit<DialogProps, "icon" | "confirm"> {
  icon?: DialogProps["icon"];
  confirmTitle: string;
  /** Leads the message of an unexpected error: "The voice could not be deleted". */
  failure: string;
  /** `onClose` follows when it has succeeded. If it fails, the dialog stays and says why. */
  onConfirm: () => unknown;
}

/** Asks before an action, and runs it once. By default it looks as a deletion does. */
export function ConfirmDialog({
  icon = "trash-2",
  tone = "error",
  confirmTitle,
  failure,
  onConfirm,
  children,
  ...dialog
}: ConfirmDialogProps): ReactElement {
  const { error, busy, attempt } = useAttempt();

  function handleConfirm(): void {
    attempt(failure, async () => {
      await onConfirm();
      dialog.onClose();
    });
  }

  return (
    <Dialog
      {...dialog}
      icon={icon}
      tone={tone}
      confirm={{ title: confirmTitle, onPress: handleConfirm, disabled: busy }}
    >
      {children}
      {error ? <Notice tone="error" message={error} testID="dialog-error" /> : null}
    </Dialog>
  );
}
