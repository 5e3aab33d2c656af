import { useState } from "react";
import type { ScrollViewProps } from "react-native";

interface Overflow {
  overflows: boolean;
  /** For the `ScrollView`. While it overflows, a keyboard can reach it to scroll it. */
  scrollProps: ScrollViewProps;
}

/** Whether a `ScrollView` holds more than it shows. */
export function useOverflow(): Overflow {
  const [viewHeight, setViewHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const overflows = viewHeight > 0 && contentHeight > viewHeight + 1;
  return {
    overflows,
    scrollProps: {
      keyboardShouldPersistTaps: "handled",
      tabIndex: overflows ? 0 : undefined,
      onLayout: (event) => setViewHeight(event.nativeEvent.layout.height),
      onContentSizeChange: (_, height) => setContentHeight(height),
    },
  };
}
