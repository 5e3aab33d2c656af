import { memo, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { Card } from "@/components/card";
import { FavoriteButton } from "@/components/favorite-button";
import { Icon } from "@/components/icon";
import { SwipeRow } from "@/components/swipe-row";
import { VoiceSummary } from "@/components/voice-summary";
import { space, type ColorName } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";
import type { Voice, VoiceKind } from "@shared/voices/voice";

import { actionsFor, type OnVoiceAction } from "./voice-actions";

const EDGE_COLORS: Record<VoiceKind, ColorName> = {
  custom: "accentLine",
  imported: "good",
  builtin: "track",
};

/** In a narrower window, at normal text size, the menu's button goes under the star. */
const ROOMY_WINDOW = 360;
/** In a narrower one, likewise, a list beside a pane has no room for avatars. */
const ROOMY_PANES = 640;

function detailOf({ description, kind, createdAt }: Voice): string {
  const date = new Date(createdAt).toLocaleDateString(undefined, { dateStyle: "medium" });
  const unbroken = date.replaceAll(" ", "\u00a0");
  return description ?? `${kind === "imported" ? "Imported" : "Recorded"} ${unbroken}`;
}

interface VoiceRowProps {
  voice: Voice;
  /** Whether the detail pane shows this voice. Null where there is no pane. */
  selected: boolean | null;
  onAction: OnVoiceAction;
}

export const VoiceRow = memo(function VoiceRow(props: VoiceRowProps): ReactElement {
  const { voice, selected, onAction } = props;
  const { colors, textScale } = useTheme();
  const room = useWindowDimensions().width / textScale;
  const detail = detailOf(voice);
  const { tiles, favorite } = actionsFor(voice, onAction);
  return (
    <SwipeRow actions={tiles} quickAction={favorite} testID="voice-row">
      <Card chosen={!!selected} style={styles.card}>
        <View style={[styles.edge, { backgroundColor: colors[EDGE_COLORS[voice.kind]] }]} />
        <AppPressable
          label={`${voice.name}, ${detail}`}
          aria-current={selected === true}
          onPress={() => onAction(selected === null ? "menu" : "select", voice)}
          style={styles.summary}
        >
          <VoiceSummary
            voiceId={voice.id}
            name={voice.name}
            detail={detail}
            wordsOnly={selected !== null && room < ROOMY_PANES}
            testID="voice-name"
          />
        </AppPressable>
        <View style={room >= ROOMY_WINDOW && styles.sideBySide}>
          <FavoriteButton voice={voice} onChange={() => onAction("favorite", voice)} />
          {selected === null && voice.kind !== "builtin" && (
            <AppPressable
              label={`Actions for ${voice.name}`}
              onPress={() => onAction("menu", voice)}
              style={styles.more}
            >
              <Icon name="more-vertical" color="secondary" />
            </AppPressable>
          )}
        </View>
      </Card>
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    overflow: "hidden",
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: 0,
    gap: 0,
  },
  edge: { position: "absolute", top: 0, bottom: 0, left: 0, width: space.xs },
  summary: { flex: 1, flexDirection: "row", paddingVertical: space.md },
  sideBySide: { flexDirection: "row" },
  more: { alignItems: "center", justifyContent: "center" },
});
