import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, type ReactElement, type ReactNode, type Ref } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, space } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";
import { useOverflow } from "@/hooks/use-overflow";
import { useWideWindow } from "@/hooks/use-wide-window";

import { AppText } from "./app-text";
import { IconButton } from "./icon-button";

interface ScreenProps {
  title?: string;
  /** Shows a back button before the title. */
  onBack?: () => void;
  /** Icon buttons after the title. */
  actions?: ReactNode;
  /** Stays in view below the content and above the keyboard: the place for the main button. */
  footer?: ReactNode;
  /** False where the content scrolls by itself, as a list does. */
  scrolls?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** One column of a readable width, however wide the window is. */
  narrow?: boolean;
  testID?: string;
  children: ReactNode;
}

/** The frame of every screen: safe areas, header, gutters, scrolling and the keyboard. */
export function Screen({
  title,
  onBack,
  actions,
  footer,
  scrolls = true,
  scrollRef,
  narrow,
  testID,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const wide = useWideWindow();
  // The tab bar covers the inset on its own side.
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: insets.top + (wide ? space.lg : 0),
    paddingRight: insets.right,
    paddingLeft: inTabs && wide ? 0 : insets.left,
    paddingBottom: inTabs && !wide ? 0 : insets.bottom,
  };
  const page = [
    styles.page,
    narrow && styles.narrow,
    { paddingHorizontal: wide ? space.xxxl : space.lg },
  ];

  // A line marks where content passes under the footer.
  const { overflows, scrollProps } = useOverflow();
  const footerEdge = { borderColor: overflows || !scrolls ? colors.divider : colors.page };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.page }]}
      testID={testID}
    >
      <View style={[styles.fill, safeArea]}>
        {title !== undefined && (
          <View style={[page, styles.header]}>
            {onBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} testID="back" />}
            <AppText
              variant={onBack ? "headline" : "title"}
              role="heading"
              maxScale={1.5}
              style={styles.fill}
            >
              {title}
            </AppText>
            {actions}
          </View>
        )}
        {scrolls ? (
          <ScrollView
            ref={scrollRef}
            style={styles.fill}
            contentContainerStyle={[page, styles.content, !!footer && styles.aboveFooter]}
            {...scrollProps}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[page, styles.fill]}>{children}</View>
        )}
        {footer && (
          <View style={[page, !inTabs && styles.narrow, styles.footer, footerEdge]}>{footer}</View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { width: "100%", maxWidth: sizes.page, alignSelf: "center" },
  narrow: { maxWidth: 720 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: sizes.target + 2 * space.md,
    paddingVertical: space.sm,
  },
  content: { flexGrow: 1, gap: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
  aboveFooter: { paddingBottom: space.xs },
  footer: { gap: space.sm, paddingVertical: space.md, borderTopWidth: 1 },
});
