import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { radius, sizes } from "@/constants/theme";

import { AppPressable, type AppPressableProps } from "./app-pressable";
import { ButtonSurface, buttonLook, type ButtonVariant } from "./button-surface";
import { Icon, type IconName } from "./icon";

interface IconButtonProps extends Omit<AppPressableProps, "children"> {
  icon: IconName;
  variant?: ButtonVariant;
  size?: number;
}

export function IconButton({
  icon,
  variant = "secondary",
  size = sizes.target,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const look = buttonLook(variant, props.disabled);
  return (
    <AppPressable {...props} style={[styles.disc, { width: size, height: size }, style]}>
      <ButtonSurface look={look} />
      <Icon name={icon} color={look.ink} size={Math.round(size * 0.46)} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.pill, alignItems: "center", justifyContent: "center" },
});
