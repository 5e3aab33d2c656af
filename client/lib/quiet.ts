import { createStore } from "zustand/vanilla";

import type { Microphone } from "@shared/metering/microphone";

/** While any hold lasts, the app makes no sound and no vibration. */
export const quiet = createStore(() => ({ holds: 0 }));

export function isQuiet(): boolean {
  return quiet.getState().holds > 0;
}

/** Returns the function that ends the hold. */
function holdQuiet(): () => void {
  quiet.setState(({ holds }) => ({ holds: holds + 1 }));
  return () => quiet.setState(({ holds }) => ({ holds: holds - 1 }));
}

/** While this microphone is open, the player and haptics, which it would record, are silent. */
export function withQuiet(microphone: Microphone): Microphone {
  return {
    ...microphone,
    async open(listener) {
      const endHold = holdQuiet();
      try {
        const opened = await microphone.open(listener);
        return { close: () => opened.close().finally(endHold) };
      } catch (error) {
        endHold();
        throw error;
      }
    },
  };
}
