import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/constants/theme";

import { AppText } from "./app-text";
import type { IconName } from "./icon";
import { IconDisc } from "./icon-disc";

interface InfoRowProps {
  icon: IconName;
  title: string;
  detail: string;
  testID?: string;
}

/** One promise or fact in a card. */
export function InfoRow({ icon, title, detail, testID }: InfoRowProps): ReactElement {
  return (
    <View accessible style={styles.row} testID={testID}>
      <IconDisc icon={icon} />
      <View style={styles.words}>
        <AppText variant="control">{title}</AppText>
        <AppText variant="small" color="secondary">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.md },
  words: { flex: 1 },
});
