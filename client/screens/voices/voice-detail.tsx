import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ActionList } from "@/components/action-menu";
import { AppText } from "@/components/app-text";
import { Card, Divider } from "@/components/card";
import { Screen } from "@/components/screen";
import { VoiceAvatar } from "@/components/voice-avatar";
import { describeVoice } from "@/components/voice-summary";
import { space } from "@/constants/theme";
import { formatDateTime } from "@/lib/format";
import type { Voice } from "@shared/voices/voice";

import { Facts } from "./facts";
import { actionsFor, type OnVoiceAction } from "./voice-actions";

interface VoiceDetailProps {
  voice: Voice;
  onAction: OnVoiceAction;
}

/** The pane beside the list on a tablet. */
export function VoiceDetail({ voice, onAction }: VoiceDetailProps): ReactElement {
  const { name, kind, createdAt, updatedAt } = voice;
  const dates = {
    [kind === "imported" ? "Imported" : "Created"]: formatDateTime(createdAt),
    "Last changed": formatDateTime(updatedAt),
  };
  return (
    <Screen testID="voice-detail">
      <Card style={styles.profile}>
        <View style={styles.identity}>
          <VoiceAvatar voiceId={voice.id} name={name} size={104} />
          <View style={styles.words}>
            <AppText variant="headline" role="heading" centered>
              {name}
            </AppText>
            <AppText color="secondary" centered>
              {describeVoice(voice)}
            </AppText>
          </View>
        </View>
        <Divider />
        {kind === "builtin" ? (
          <AppText variant="small" color="secondary" centered>
            Built-in voices cannot be renamed or deleted.
          </AppText>
        ) : (
          <Facts facts={dates} />
        )}
      </Card>
      <Card style={styles.actions}>
        <ActionList actions={actionsFor(voice, onAction).menu} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: { marginTop: space.sm, gap: space.lg },
  identity: { alignItems: "center", gap: space.md, paddingTop: space.sm },
  words: { alignSelf: "stretch" },
  actions: { paddingVertical: space.sm },
});
