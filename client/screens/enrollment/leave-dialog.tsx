import type { ReactElement } from "react";

import { Dialog } from "@/components/dialog";

interface LeaveDialogProps {
  onLeave: () => void;
  onStay: () => void;
}

export function LeaveDialog({ onLeave, onStay }: LeaveDialogProps): ReactElement {
  return (
    <Dialog
      icon="mic-off"
      tone="error"
      title="Leave this recording?"
      message="Anything that you have recorded will be lost."
      confirm={{ title: "Leave", onPress: onLeave }}
      closeTitle="Stay"
      onClose={onStay}
      testID="leave-enrollment"
    />
  );
}
