import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";

import { AppText } from "./app-text";

export interface Figure {
  label: string;
  value: string;
  highlighted?: boolean;
  testID?: string;
}

/** Above this text scale three figures no longer fit side by side on a small phone. */
const MAX_STRIP_SCALE = 1.05;

interface FigureStripProps {
  figures: Figure[];
  /** Equal cells, which keep figures that change from shifting. Otherwise a cell fits its figure. */
  even?: boolean;
}

/** A few labelled numbers side by side, or one to a line when text is large. */
export function FigureStrip({ figures, even }: FigureStripProps): ReactElement {
  const { colors, textScale } = useTheme();
  const stacked = textScale > MAX_STRIP_SCALE;
  const divider = [
    stacked ? styles.lineDivider : styles.cellDivider,
    { borderColor: colors.track },
  ];
  return (
    <View style={!stacked && styles.strip}>
      {figures.map(({ label, value, highlighted, testID }, index) => (
        <View
          key={label}
          accessible
          style={[stacked ? styles.line : [styles.cell, even && styles.even], index > 0 && divider]}
        >
          <AppText variant="caption" color="secondary">
            {label}
          </AppText>
          <AppText
            variant="subheading"
            color={highlighted ? "accent" : "text"}
            tabular
            testID={testID}
          >
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row" },
  cell: { flexGrow: 1, alignItems: "center", gap: space.xs },
  even: { flexBasis: 0 },
  cellDivider: { borderLeftWidth: StyleSheet.hairlineWidth },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.md,
    paddingVertical: space.xs,
  },
  lineDivider: { borderTopWidth: StyleSheet.hairlineWidth },
});
