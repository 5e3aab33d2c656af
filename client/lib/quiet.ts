import { createStore } from "zustand/vanilla";

/** While any hold lasts, the app makes no sound and no vibration. */
export const quiet = createStore(() => ({ holds: 0 }));

export function isQuiet(): boolean {
  return quiet.getState().holds > 0;
}

/**
 * Stops the player and silences haptics, which an open microphone would record. Returns the
 * function that ends the hold, so it can serve as an effect: `useEffect(holdQuiet, [])`.
 */
export function holdQuiet(): () => void {
  quiet.setState(({ holds }) => ({ holds: holds + 1 }));
  let held = true;
  return () => {
    if (held) quiet.setState(({ holds }) => ({ holds: holds - 1 }));
    held = false;
  };
}
