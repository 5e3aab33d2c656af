import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radius, sizes, space, type Tone } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";

import { AppText } from "./app-text";
import { Button } from "./button";
import { Card } from "./card";
import type { IconName } from "./icon";
import { IconDisc } from "./icon-disc";
import { Overlay } from "./overlay";

export interface DialogProps {
  icon: IconName;
  /** With "error" the confirming button is destructive. */
  tone?: Tone;
  title: string;
  /** The name of the thing that the question is about. */
  subject?: string;
  message?: string;
  /** Without it the dialog only informs, and has one button. */
  confirm?: { title: string; onPress: () => void; disabled?: boolean };
  closeTitle?: string;
  onClose: () => void;
  testID?: string;
  /** A field or a preview, above the buttons. */
  children?: ReactNode;
}

/** A question over the screen. It is open for as long as it is rendered. */
export function Dialog({
  icon,
  tone = "accent",
  title,
  subject,
  message,
  confirm,
  closeTitle = confirm ? "Cancel" : "Close",
  onClose,
  testID,
  children,
}: DialogProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Overlay label={title} onClose={onClose}>
      <Card style={styles.dialog} onAccessibilityEscape={onClose} testID={testID}>
        <View style={styles.top}>
          <IconDisc icon={icon} tone={tone} size={56} />
          <AppText variant="heading" role="heading" centered>
            {title}
          </AppText>
        </View>
        {subject ? (
          <View style={[styles.subject, { backgroundColor: colors.well }]}>
            <AppText variant="control" centered numberOfLines={3}>
              {subject}
            </AppText>
          </View>
        ) : null}
        {message ? (
          <AppText variant="small" color="secondary" centered>
            {message}
          </AppText>
        ) : null}
        {children}
        <View style={styles.buttons}>
          <Button
            title={closeTitle}
            variant="secondary"
            compact
            onPress={onClose}
            style={styles.button}
          />
          {confirm && (
            <Button
              {...confirm}
              variant={tone === "error" ? "destructive" : "primary"}
              compact
              style={styles.button}
            />
          )}
        </View>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: "100%",
    maxWidth: sizes.dialog,
    borderRadius: radius.dialog,
    padding: space.xxl,
    gap: space.lg,
  },
  top: { alignItems: "center", gap: space.md },
  subject: { padding: space.md, borderRadius: radius.field },
  buttons: { flexDirection: "row", flexWrap: "wrap-reverse", gap: space.md },
  button: { flexGrow: 1, flexShrink: 1 },
});
