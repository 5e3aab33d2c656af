import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./app-text";

interface TitledTextProps {
  title: string;
  detail: string;
  /** A name's size, in place of a control's. */
  large?: boolean;
  /** Cuts the detail short after this many lines. */
  detailLines?: number;
  /** Of the title. */
  testID?: string;
}

/** A title over a quieter line. It takes the room that is left in its row. */
export function TitledText(props: TitledTextProps): ReactElement {
  const { title, detail, large, detailLines, testID } = props;
  return (
    <View style={styles.words}>
      <AppText variant={large ? "subheading" : "control"} testID={testID}>
        {title}
      </AppText>
      <AppText variant="small" color="secondary" numberOfLines={detailLines}>
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});
