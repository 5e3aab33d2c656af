import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radius, space, type Tone } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";
import { useAnnouncement } from "@/hooks/use-announcement";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { IconButton } from "./icon-button";

const ICONS: Record<Tone, IconName> = {
  accent: "info",
  good: "check-circle",
  warning: "alert-triangle",
  error: "alert-circle",
};

interface NoticeProps {
  tone: Tone;
  message: string;
  onDismiss?: () => void;
  testID?: string;
}

/** A message in the page. A screen reader hears an error as it appears. */
export function Notice({ tone, message, onDismiss, testID }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(tone === "error" ? message : null);
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={ICONS[tone]} color={tone} />
      <AppText
        variant="small"
        role={tone === "error" ? "alert" : undefined}
        style={styles.message}
        testID={testID}
      >
        {message}
      </AppText>
      {onDismiss && (
        <IconButton
          icon="x"
          label="Dismiss"
          variant="plain"
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
    borderRadius: radius.field,
  },
  message: { flex: 1 },
  dismiss: { margin: -space.sm },
});
