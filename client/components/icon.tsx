import Feather from "@expo/vector-icons/Feather";
import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";

import type { ColorName } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";

/** The shapes that Feather lacks, by their names in Ionicons. */
const EXTRA_ICONS = {
  dice: "dice",
  "star-filled": "star",
  "play-filled": "play",
  "pause-filled": "pause",
} as const;

type ExtraIconName = keyof typeof EXTRA_ICONS;
export type IconName = keyof typeof Feather.glyphMap | ExtraIconName;

export const ICON_FONTS = { ...Feather.font, ...Ionicons.font };

function isExtra(name: IconName): name is ExtraIconName {
  return name in EXTRA_ICONS;
}

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = "text" }: IconProps): ReactElement {
  const { colors } = useTheme();
  const props = { size, color: colors[color], "aria-hidden": true };
  return isExtra(name) ? (
    <Ionicons name={EXTRA_ICONS[name]} {...props} />
  ) : (
    <Feather name={name} {...props} />
  );
}
