import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { radius, sizes, space } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";
import type { Appearance } from "@shared/settings/settings";

import { SettingRow } from "./setting-row";

const CHOICES: { value: Appearance; title: string }[] = [
  { value: "system", title: "System" },
  { value: "light", title: "Light" },
  { value: "dark", title: "Dark" },
];

/** The window width that three segments side by side need at normal text size, in points. */
const ROW_WIDTH = 250;

interface AppearanceControlProps {
  appearance: Appearance;
  onChange: (appearance: Appearance) => void;
}

export function AppearanceControl({ appearance, onChange }: AppearanceControlProps): ReactElement {
  const { colors, scheme, textScale } = useTheme();
  const inRow = useWindowDimensions().width >= ROW_WIDTH * textScale;
  const chosen = { backgroundColor: colors.chosen, borderColor: colors.accentLine };
  return (
    <>
      <SettingRow
        icon={scheme === "dark" ? "moon" : "sun"}
        title="Appearance"
        testID="appearance"
      />
      <View
        role="radiogroup"
        aria-label="Appearance"
        style={[styles.group, inRow && styles.row, { backgroundColor: colors.well }]}
      >
        {CHOICES.map(({ value, title }) => (
          <AppPressable
            key={value}
            role="radio"
            aria-checked={value === appearance}
            label={title}
            onPress={() => onChange(value)}
            style={[styles.segment, inRow && styles.share, value === appearance && chosen]}
          >
            <AppText variant="control" color={value === appearance ? "text" : "secondary"}>
              {title}
            </AppText>
          </AppPressable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: { padding: space.xs, borderRadius: sizes.target / 2 + space.xs },
  row: { flexDirection: "row" },
  segment: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: "transparent",
  },
  share: { flex: 1 },
});
