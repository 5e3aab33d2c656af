import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/constants/theme";

import { AppText } from "./app-text";
import { Button } from "./button";
import { Card } from "./card";

interface WorkCardProps {
  title: string;
  detail?: string;
  cancelTitle?: string;
  onCancel: () => void;
  /** Its title takes the same id with "-state", and its button with "cancel-" before it. */
  testID: string;
  /** A progress bar. */
  children: ReactNode;
}

/** Work under way, with the button that stops it. */
export function WorkCard(props: WorkCardProps): ReactElement {
  const { title, detail, cancelTitle = "Cancel", onCancel, testID, children } = props;
  return (
    <Card style={styles.card} testID={testID}>
      <View style={styles.row}>
        <View style={styles.words}>
          <AppText variant="control" tabular maxScale={1.3} testID={`${testID}-state`}>
            {title}
          </AppText>
          {detail ? (
            <AppText variant="caption" color="secondary" numberOfLines={1}>
              {detail}
            </AppText>
          ) : null}
        </View>
        <Button
          title={cancelTitle}
          variant="plain"
          compact
          onPress={onCancel}
          style={styles.cancel}
          testID={`cancel-${testID}`}
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md, gap: space.sm },
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  words: { flex: 1 },
  cancel: { paddingHorizontal: space.sm, marginRight: -space.sm },
});
