import { useState } from "react";
import type { TextInputProps, TextStyle, ViewStyle } from "react-native";

import { useTextStyle } from "@/components/app-text";
import { useTheme } from "@/contexts/theme-context";

interface Input {
  /** For the box around the input, which shows focus and error. */
  boxStyle: ViewStyle;
  textStyle: TextStyle;
  inputProps: TextInputProps;
}

/** What single-line and multi-line fields share. */
export function useInput(label: string, error: string | null | undefined): Input {
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const type = useTextStyle("body");
  const calmColor = focused ? colors.accentLine : colors.outline;
  const borderColor = error ? colors.error : calmColor;
  return {
    boxStyle: {
      backgroundColor: colors.card,
      borderWidth: 1,
      borderColor,
      // An outline thickens the border without moving what is inside.
      outlineStyle: "solid",
      outlineColor: borderColor,
      outlineWidth: focused ? 1 : 0,
    },
    textStyle: { ...type, color: colors.text, outlineStyle: "solid", outlineWidth: 0 },
    inputProps: {
      "aria-label": label,
      accessibilityHint: error ?? undefined,
      placeholderTextColor: colors.secondary,
      cursorColor: colors.accentLine,
      keyboardAppearance: scheme,
      onFocus: () => setFocused(true),
      onBlur: () => setFocused(false),
    },
  };
}
