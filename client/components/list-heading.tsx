import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/constants/theme";

import { AppText } from "./app-text";
import { Button } from "./button";

interface ListHeadingProps {
  title: string;
  /** What can be done to the whole list. */
  action: { title: string; onPress: () => void; disabled?: boolean };
}

export function ListHeading({ title, action }: ListHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="overline" color="secondary" tabular style={styles.title}>
        {title}
      </AppText>
      <Button {...action} variant="plain" compact style={styles.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm, paddingLeft: space.xs },
  title: { flex: 1 },
  action: { flexShrink: 1, paddingHorizontal: space.xs },
});
