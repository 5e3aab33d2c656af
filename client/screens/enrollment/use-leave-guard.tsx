import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";

import { Dialog } from "@/components/dialog";

interface LeaveGuard {
  /** Calls `leave`, after a question if that would lose work. */
  guard(leave: () => void): void;
  dialog: ReactNode;
}

/** Also holds up the system's back button and swipe. */
export function useLeaveGuard(hasWork: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [exit, setExit] = useState<{ leave(): void; confirmed: boolean } | null>(null);
  const guard = (leave: () => void): void => setExit({ leave, confirmed: !hasWork });

  usePreventRemove(hasWork && !exit?.confirmed, ({ data }) =>
    guard(() => navigation.dispatch(data.action)),
  );
  // From an effect, so that the navigator has heard by then that it may let go.
  useEffect(() => {
    if (exit?.confirmed) exit.leave();
  }, [exit]);

  const dialog = exit && !exit.confirmed && (
    <Dialog
      icon="mic-off"
      tone="error"
      title="Leave this recording?"
      message="What you have recorded is not saved yet."
      confirm={{ title: "Leave", onPress: () => setExit({ ...exit, confirmed: true }) }}
      closeTitle="Stay"
      onClose={() => setExit(null)}
      testID="leave-enrollment"
    />
  );
  return { guard, dialog };
}
