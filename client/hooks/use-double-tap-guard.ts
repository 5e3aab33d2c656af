import { createContext, useContext, useEffect, useId } from "react";
import type { GestureResponderEvent } from "react-native";

const DOUBLE_TAP_MS = 300;

/** In points: how far a finger drifts between the two taps. */
const DOUBLE_TAP_DRIFT = 16;

/** True inside a dialog or a menu, which a tap can take away from under the finger. */
export const InOverlayContext = createContext(false);

let last = { control: "", label: "", inOverlay: false, atMs: -Infinity, x: 0, y: 0 };

/** The controls that have come or gone since the last tap. */
const sinceLast = new Set<string>();

/**
 * Gives the test of whether a press is meant. The second half of a double tap is not, when it meets
 * what the first made: Download that became Pause, Record in the place of Continue, or the list
 * that lay under a dialog.
 */
export function useDoubleTapGuard(label: string): (event: GestureResponderEvent) => boolean {
  const control = useId();
  const inOverlay = useContext(InOverlayContext);
  useEffect(() => {
    sinceLast.add(control);
    return () => void sinceLast.add(control);
  }, [control]);
  return (event) => isMeant({ control, label, inOverlay }, event);
}

function isMeant(
  target: Pick<typeof last, "control" | "label" | "inOverlay">,
  { nativeEvent: { pageX: x, pageY: y, timestamp } }: GestureResponderEvent,
): boolean {
  // The first tap's work can hold the second up, so a touch goes by its own time. A click has none.
  const atMs = timestamp ?? performance.now();
  const replaced = sinceLast.has(last.control) && sinceLast.has(target.control);
  const changed =
    target.control === last.control
      ? target.label !== last.label
      : (last.inOverlay || replaced) && Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP_DRIFT;
  if (changed && Math.abs(atMs - last.atMs) < DOUBLE_TAP_MS) return false;
  last = { ...target, atMs, x, y };
  sinceLast.clear();
  return true;
}
