import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { space } from "@/constants/theme";

type ButtonProps = ComponentProps<typeof Button>;

/** Side by side, or one above the other where large text needs it. */
export function ButtonPair({ left, right }: Record<"left" | "right", ButtonProps>): ReactElement {
  return (
    <View style={styles.pair}>
      <Button {...left} style={styles.button} />
      <Button {...right} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.lg },
});
