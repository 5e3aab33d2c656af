import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/constants/theme";

import type { IconName } from "./icon";
import { IconDisc } from "./icon-disc";
import { TitledText } from "./titled-text";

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
      <TitledText title={title} detail={detail} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.md },
});
