import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { radius, sizes, space, type Tone } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";
import { useOverflow } from "@/hooks/use-overflow";

import { AppText } from "./app-text";
import { Button } from "./button";
import { Card } from "./card";
import type { IconName } from "./icon";
import { IconDisc } from "./icon-disc";
import { Overlay } from "./overlay";

/** In a lower window, at normal text size, the icon gives its room to the words. */
const ROOMY_HEIGHT = 480;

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
  const { colors, textScale } = useTheme();
  const roomy = useWindowDimensions().height / textScale >= ROOMY_HEIGHT;
  const { overflows, scrollProps } = useOverflow();
  // A line marks where the words pass under the buttons.
  const edge = { borderColor: overflows ? colors.divider : colors.card };
  return (
    <Overlay label={title} onClose={onClose}>
      <Card style={styles.dialog} onAccessibilityEscape={onClose} testID={testID}>
        <ScrollView {...scrollProps} contentContainerStyle={styles.body}>
          <View style={styles.top}>
            {roomy && <IconDisc icon={icon} tone={tone} size={56} />}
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
        </ScrollView>
        <View style={[styles.buttons, edge]} testID="dialog-buttons">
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
    flexShrink: 1,
    overflow: "hidden",
    padding: 0,
    gap: 0,
  },
  body: { gap: space.lg, padding: space.xl, paddingBottom: space.sm },
  top: { alignItems: "center", gap: space.md },
  subject: { padding: space.md, borderRadius: radius.field },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap-reverse",
    gap: space.md,
    padding: space.xl,
    paddingTop: space.md,
    borderTopWidth: 1,
  },
  button: { flexGrow: 1, flexShrink: 1 },
});
