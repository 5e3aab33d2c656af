import { memo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ActionMenu, type RowAction } from "@/components/action-menu";
import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { IconButton } from "@/components/icon-button";
import { Notice } from "@/components/notice";
import { PlayButton } from "@/components/play-button";
import { SwipeRow } from "@/components/swipe-row";
import { space } from "@/constants/theme";
import { useStudio } from "@/contexts/services-context";
import { useTheme } from "@/contexts/theme-context";
import { useAttempt } from "@/hooks/use-attempt";
import { usePlayback } from "@/hooks/use-playback";
import { formatDateTime, formatDuration, previewOf } from "@/lib/format";
import type { GenerationSummary } from "@shared/history/generation";

interface EntryRowProps {
  entry: GenerationSummary;
  /** Its result is in the detail pane. */
  selected: boolean;
  onOpen: (id: string) => void;
}

export const EntryRow = memo(function EntryRow(props: EntryRowProps): ReactElement {
  const { entry, selected, onOpen } = props;
  const { history } = useStudio();
  const { colors } = useTheme();
  const playback = usePlayback(entry.id);
  const deleting = useAttempt();
  const [menuOpen, setMenuOpen] = useState(false);

  const text = previewOf(entry.snippet);
  const fromLab = entry.source === "lab";
  const facts = formatDuration(entry.durationMs) + (fromLab ? " · Lab" : "");
  const made = formatDateTime(entry.createdAt);
  // The detail pane tells of its own entry's sound.
  const error = deleting.error ?? (selected ? null : playback.error);

  const actions: RowAction[] = [
    {
      title: "Delete",
      icon: "trash-2",
      tone: "error",
      onPress: () =>
        deleting.attempt("The entry could not be deleted", () => history.remove(entry.id)),
    },
  ];

  return (
    <View style={styles.entry} testID="history-row">
      <SwipeRow actions={actions}>
        <Card chosen={selected} style={styles.card}>
          <View
            style={[styles.edge, { backgroundColor: colors[fromLab ? "good" : "accentLine"] }]}
          />
          <AppPressable
            label={[entry.voiceNameSnapshot, facts, text, made].join(", ")}
            accessibilityHint="Opens the result"
            aria-current={selected}
            onPress={() => onOpen(entry.id)}
            style={styles.words}
            testID="history-open"
          >
            <View style={styles.strip}>
              <AppText variant="overline" color="accent" numberOfLines={1} style={styles.voice}>
                {entry.voiceNameSnapshot}
              </AppText>
              <AppText variant="caption" color="secondary" tabular>
                {facts}
              </AppText>
            </View>
            <AppText variant="control" numberOfLines={2} testID="history-text">
              {text}
            </AppText>
            <AppText variant="caption" color="secondary" tabular>
              {made}
            </AppText>
          </AppPressable>
          <View style={styles.controls}>
            <IconButton
              icon="more-vertical"
              label={`Actions for ${text}`}
              variant="plain"
              onPress={() => setMenuOpen(true)}
              testID="history-menu"
            />
            <PlayButton
              clip={entry}
              subject={`${entry.voiceNameSnapshot}, ${text}`}
              variant={selected ? "secondary" : "tinted"}
              testID="history-play"
            />
          </View>
        </Card>
      </SwipeRow>
      {error ? <Notice tone="error" message={error} testID="history-error" /> : null}
      {menuOpen && (
        <ActionMenu subject={text} actions={actions} onClose={() => setMenuOpen(false)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  entry: { gap: space.xs },
  card: { flexDirection: "row", padding: 0, gap: 0, overflow: "hidden" },
  edge: { width: space.xs },
  words: { flex: 1, justifyContent: "space-between", gap: space.xs, padding: space.md },
  strip: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
  voice: { flexShrink: 1 },
  controls: { justifyContent: "space-between", paddingRight: space.md, paddingBottom: space.md },
});
