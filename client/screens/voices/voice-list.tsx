import type { ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { EmptyState } from "@/components/empty-state";
import { space } from "@/constants/theme";
import type { Voice } from "@shared/voices/voice";

import type { OnVoiceAction } from "./voice-actions";
import { VoiceRow } from "./voice-row";

const groupOf = ({ kind }: Voice): string =>
  kind === "builtin" ? "Built-in voices" : "Your voices";

interface VoiceListProps {
  /** The user's first, then the built-in ones. */
  voices: Voice[];
  /** Whether a detail pane stands beside the list. */
  beside: boolean;
  selectedId: string | undefined;
  /** Enrollment is open beside the list. */
  enrolling: boolean;
  onAdd: () => void;
  onImport: () => void;
  onAction: OnVoiceAction;
}

export function VoiceList(props: VoiceListProps): ReactElement {
  const { voices, beside, selectedId, enrolling, onAdd, onImport, onAction } = props;

  const button = { compact: true, style: styles.button };
  const buttons = (
    <View style={styles.buttons}>
      <Button {...button} title="Add voice" icon="mic" disabled={enrolling} onPress={onAdd} />
      <Button
        {...button}
        title="Import card"
        icon="download"
        variant="secondary"
        onPress={onImport}
      />
    </View>
  );
  const empty = (
    <Card style={styles.empty}>
      <EmptyState
        icon="mic"
        title={"No custom voices yet — record\u00a0one"}
        testID="no-custom-voices"
      >
        {buttons}
      </EmptyState>
    </Card>
  );

  return (
    <FlatList
      data={voices}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={voices[0].kind === "builtin" ? empty : buttons}
      renderItem={({ item: voice, index }) => (
        <View style={styles.item}>
          {(index === 0 || groupOf(voices[index - 1]) !== groupOf(voice)) && (
            <AppText variant="overline" color="secondary" role="heading" style={styles.group}>
              {groupOf(voice)}
            </AppText>
          )}
          <VoiceRow
            voice={voice}
            selected={beside ? voice.id === selectedId : null}
            onAction={onAction}
          />
        </View>
      )}
      initialNumToRender={12}
      windowSize={7}
      contentContainerStyle={styles.content}
      testID="voice-list"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.xs, paddingBottom: space.lg },
  empty: { paddingVertical: 0 },
  buttons: { alignSelf: "stretch", flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: {
    minWidth: "45%",
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.md,
  },
  item: { paddingTop: space.sm, gap: space.sm },
  group: { paddingTop: space.lg, paddingHorizontal: space.xs },
});
