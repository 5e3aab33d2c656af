import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from "react";
import { useColorScheme, useWindowDimensions } from "react-native";

import { palettes, type Palette, type Scheme } from "@/constants/theme";

interface Theme {
  scheme: Scheme;
  colors: Palette;
  /** The app's own zoom, 0.85 to 1.5. The system applies Dynamic Type on top of it. */
  textZoom: number;
  /** Zoom and Dynamic Type together, for layouts that make room for text. */
  textScale: number;
}

const ThemeContext = createContext<Theme>({
  scheme: "light",
  colors: palettes.light,
  textZoom: 1,
  textScale: 1,
});

interface ThemeProviderProps {
  appearance: Scheme | "system";
  /** Defaults to the zoom of the provider above. */
  textZoom?: number;
  children: ReactNode;
}

/** Nest one with a fixed appearance for a part that is navy in both themes. */
export function ThemeProvider(props: ThemeProviderProps): ReactElement {
  const inherited = useTheme();
  const { appearance, textZoom = inherited.textZoom, children } = props;
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const { fontScale } = useWindowDimensions();
  const scheme = appearance === "system" ? systemScheme : appearance;
  const theme = useMemo(
    () => ({ scheme, colors: palettes[scheme], textZoom, textScale: textZoom * fontScale }),
    [scheme, textZoom, fontScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
