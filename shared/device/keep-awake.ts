import { bestEffort } from "../best-effort";
import { createMutex } from "../mutex";

/** The screen stays on while any tag is active. The shape is expo-keep-awake's. */
export interface KeepAwake {
  activate(tag: string): Promise<void>;
  deactivate(tag: string): Promise<void>;
}

/** A switch for one tag. It may be set to the same value again, and its calls keep their order. */
export function createAwakeSwitch(keepAwake: KeepAwake, tag: string): (awake: boolean) => void {
  const inTurn = createMutex();
  let current = false;
  return (awake) => {
    if (awake === current) return;
    current = awake;
    void bestEffort(
      "change whether the screen stays awake",
      inTurn(() => (awake ? keepAwake.activate(tag) : keepAwake.deactivate(tag))),
    );
  };
}
