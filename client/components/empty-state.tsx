import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, space, type Tone } from "@/constants/theme";

import { AppText } from "./app-text";
import type { IconName } from "./icon";
import { IconDisc } from "./icon-disc";

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  testID?: string;
  /** The button that says what to do next. */
  children?: ReactNode;
}

/** Fills the place of content that is not there, or that failed to load. */
export function EmptyState(props: EmptyStateProps): ReactElement {
  const { icon, tone, title, message, testID, children } = props;
  return (
    <View style={styles.state} testID={testID}>
      <IconDisc icon={icon} tone={tone} size={72} />
      <View style={styles.words}>
        <AppText variant="heading" role="heading" centered>
          {title}
        </AppText>
        {message ? (
          <AppText color="secondary" centered>
            {message}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xl,
    paddingVertical: space.xxl,
  },
  words: { width: "100%", maxWidth: sizes.dialog, gap: space.sm },
});
