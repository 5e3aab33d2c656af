import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";

import { AppText } from "./app-text";
import { Icon } from "./icon";

export function FieldError({ message, testID }: { message: string; testID: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.row}>
      <Icon name="alert-circle" color="error" size={16} />
      <AppText variant="small" color="error" style={styles.message} testID={testID}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  message: { flex: 1 },
});
