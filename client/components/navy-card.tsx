import type { ReactElement } from "react";
import type { ViewProps } from "react-native";

import { brand } from "@/constants/theme";
import { ThemeProvider, useTheme } from "@/contexts/theme-context";

import { Card } from "./card";

/** A screen's centrepiece: navy in both themes, with the dark palette for all that is in it. */
export function NavyCard({ style, ...props }: ViewProps): ReactElement {
  const onLightPage = useTheme().scheme === "light";
  const navy = { backgroundColor: brand.navy, borderColor: brand.navy };
  return (
    <ThemeProvider appearance="dark">
      <Card {...props} style={[onLightPage && navy, style]} />
    </ThemeProvider>
  );
}
