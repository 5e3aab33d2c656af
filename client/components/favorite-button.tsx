import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Voice } from "@shared/voices/voice";

import { AppPressable } from "./app-pressable";
import { Icon } from "./icon";

interface FavoriteButtonProps {
  voice: Pick<Voice, "name" | "favorite">;
  /** The screen saves the change, since it has the room to show a failure. */
  onChange: (favorite: boolean) => void;
}

export function FavoriteButton({ voice, onChange }: FavoriteButtonProps): ReactElement {
  const { name, favorite } = voice;
  return (
    <AppPressable
      role="checkbox"
      aria-checked={favorite}
      label={`Favorite ${name}`}
      onPress={() => onChange(!favorite)}
      style={styles.button}
      testID="favorite"
    >
      <Icon
        name={favorite ? "star-filled" : "star"}
        color={favorite ? "accentLine" : "secondary"}
        size={22}
      />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
});
