import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { space } from "@/constants/theme";

/** Labels with their values, a line each. A value that does not fit goes under its label. */
export function Facts({ facts }: { facts: Record<string, string> }): ReactElement {
  return (
    <View style={styles.facts}>
      {Object.entries(facts).map(([label, value]) => (
        <View key={label} accessible style={styles.fact}>
          <AppText variant="small" color="secondary">
            {label}
          </AppText>
          <AppText variant="small" style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { alignSelf: "stretch", gap: space.sm },
  fact: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: space.md,
  },
  value: { flexShrink: 1 },
});
