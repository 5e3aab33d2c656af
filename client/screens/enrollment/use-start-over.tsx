import { useState, type ReactNode } from "react";

import { Dialog } from "@/components/dialog";
import type { Enrollment } from "@shared/enrollment/enrollment";

/**
 * Asks before a good take is thrown away. The buttons that do so appear under the finger that
 * pressed Stop or Save, where a double tap would hit them.
 */
export function useStartOver(enrollment: Enrollment): { ask(): void; dialog: ReactNode } {
  const [asking, setAsking] = useState(false);

  function handleConfirm(): void {
    setAsking(false);
    enrollment.recordAgain();
  }

  const dialog = asking && (
    <Dialog
      icon="rotate-ccw"
      tone="error"
      title="Start over?"
      message="This take is erased, and you record a new one."
      confirm={{ title: "Start over", onPress: handleConfirm }}
      closeTitle="Keep it"
      onClose={() => setAsking(false)}
      testID="start-over"
    />
  );
  return { ask: () => setAsking(true), dialog };
}
