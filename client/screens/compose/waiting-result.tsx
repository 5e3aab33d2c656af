import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { Icon } from "@/components/icon";
import { TitledText } from "@/components/titled-text";
import { radius, space } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { previewOf } from "@/lib/format";

const TITLE = "Your speech is ready";

interface WaitingResultProps {
  text: string;
  onOpen: () => void;
}

/** Leads to a result that finished while the user was on another screen. */
export function WaitingResult({ text, onOpen }: WaitingResultProps): ReactElement {
  const { colors } = useTheme();
  const preview = previewOf(text);
  useAnnouncement(TITLE);
  return (
    <AppPressable
      label={`${TITLE}: ${preview}`}
      accessibilityHint="Opens the result"
      onPress={onOpen}
      style={[styles.row, { backgroundColor: colors.goodTint }]}
      testID="waiting-result"
    >
      <Icon name="check-circle" color="good" />
      <TitledText title={TITLE} detail={preview} detailLines={1} />
      <Icon name="chevron-right" color="good" />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
    borderRadius: radius.field,
  },
});
