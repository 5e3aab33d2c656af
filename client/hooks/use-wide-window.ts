import { useWindowDimensions } from "react-native";

import { sizes } from "@/constants/theme";

/** Whether the window has room for the tablet layout. */
export function useWideWindow(): boolean {
  return useWindowDimensions().width >= sizes.wideWindow;
}
