import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";

import { LeaveDialog } from "./leave-dialog";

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
    <LeaveDialog
      onLeave={() => setExit({ ...exit, confirmed: true })}
      onStay={() => setExit(null)}
    />
  );
  return { guard, dialog };
}
