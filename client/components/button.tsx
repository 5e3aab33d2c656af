import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { radius, sizes, space } from "@/constants/theme";

import { AppPressable, type AppPressableProps } from "./app-pressable";
import { AppText } from "./app-text";
import { ButtonSurface, buttonLook, type ButtonVariant } from "./button-surface";
import { Icon, type IconName } from "./icon";

interface ButtonProps extends Omit<AppPressableProps, "children" | "label"> {
  title: string;
  /** For a screen reader, where the title alone is too little. It should contain the title. */
  label?: string;
  icon?: IconName;
  variant?: ButtonVariant;
  /** 44 points high in place of 56. */
  compact?: boolean;
}

export function Button({
  title,
  label = title,
  icon,
  variant = "primary",
  compact,
  style,
  ...props
}: ButtonProps): ReactElement {
  const look = buttonLook(variant, props.disabled);
  return (
    <AppPressable {...props} label={label} style={[styles.pill, !compact && styles.full, style]}>
      <ButtonSurface look={look} />
      {icon && <Icon name={icon} color={look.ink} size={compact ? 18 : 20} />}
      <AppText
        variant={compact ? "control" : "subheading"}
        color={look.ink}
        centered
        style={styles.title}
      >
        {title}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  full: { minHeight: sizes.button, paddingHorizontal: space.xl },
  title: { flexShrink: 1 },
});
