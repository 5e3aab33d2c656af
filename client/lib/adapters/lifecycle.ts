import { AppState } from "react-native";

import type { Lifecycle } from "@shared/device/lifecycle";

export const onForegroundChange: Lifecycle["onForegroundChange"] = (listener) => {
  let inForeground = AppState.currentState !== "background";
  const subscription = AppState.addEventListener("change", (state) => {
    // iOS is `inactive` under Control Center or a dialog, and then `active` again.
    if (state !== "active" && state !== "background") return;
    if (inForeground === (state === "active")) return;
    inForeground = !inForeground;
    listener(inForeground);
  });
  return () => subscription.remove();
};
