import { createContext, useContext, useId } from "react";
import type { GestureResponderEvent } from "react-native";

const DOUBLE_TAP_MS = 300;

/** In points: how far a finger drifts between the two taps. */
const DOUBLE_TAP_DRIFT = 16;

/** True inside a dialog or a menu, which a tap can take away from under the finger. */
export const InOverlayContext = createContext(false);

let last = { control: "", label: "", inOverlay: false, atMs: -Infinity, x: 0, y: 0 };

/**
 * Gives the test of whether a press is meant. The second half of a double tap is not, when it meets
 * what the first made: Download that became Pause, or the list that lay under a dialog.
 */
export function useDoubleTapGuard(label: string): (event: GestureResponderEvent) => boolean {
  const control = useId();
  const inOverlay = useContext(InOverlayContext);
  return (event) => isMeant({ control, label, inOverlay }, event);
}

function isMeant(
  target: Pick<typeof last, "control" | "label" | "inOverlay">,
  { nativeEvent: { pageX: x, pageY: y } }: GestureResponderEvent,
): boolean {
  const atMs = performance.now();
  const changed =
    target.control === last.control
      ? target.label !== last.label
      : last.inOverlay && Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP_DRIFT;
  if (changed && atMs - last.atMs < DOUBLE_TAP_MS) return false;
  last = { ...target, atMs, x, y };
  return true;
}
