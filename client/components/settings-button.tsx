import { useNavigation, type NavigationProp } from "@react-navigation/native";
import type { ReactElement } from "react";

import type { RootParamList } from "@/navigation/routes";

import { IconButton } from "./icon-button";

/** The gear in the header of every tab. */
export function SettingsButton(): ReactElement {
  const navigation = useNavigation<NavigationProp<RootParamList>>();
  return (
    <IconButton
      icon="settings"
      label="Settings"
      onPress={() => navigation.navigate("Settings")}
      testID="open-settings"
    />
  );
}
