import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { brand, radius } from "@/constants/theme";
import { ThemeProvider, useTheme } from "@/contexts/theme-context";

import { AppText } from "./app-text";

const SIZE = 40;

/** The voice's initial, gold on navy. */
export function VoiceAvatar({ name }: { name: string }): ReactElement {
  const { scheme } = useTheme();
  const [initial] = name.toUpperCase();
  return (
    <View
      aria-hidden
      style={[styles.disc, { backgroundColor: scheme === "dark" ? brand.navy : brand.navyLight }]}
    >
      <ThemeProvider appearance="dark">
        <AppText variant="subheading" color="accent" maxScale={1}>
          {initial}
        </AppText>
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: SIZE,
    height: SIZE,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
