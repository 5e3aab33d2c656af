import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/constants/theme";
import type { Voice } from "@shared/voices/voice";

import { AppText } from "./app-text";
import { VoiceAvatar } from "./voice-avatar";

export function describeVoice({ description, kind }: Voice): string {
  return description ?? (kind === "imported" ? "Imported from a voice card" : "Recorded by you");
}

interface VoiceSummaryProps {
  name: string;
  detail: string;
  /** Leaves the avatar out, where large text needs its room. */
  wordsOnly?: boolean;
  /** Of the name. */
  testID?: string;
}

/** A voice's avatar, name and a line about it. It fills the row that it is put in. */
export function VoiceSummary({ name, detail, wordsOnly, testID }: VoiceSummaryProps): ReactElement {
  return (
    <View style={styles.summary}>
      {!wordsOnly && <VoiceAvatar name={name} />}
      <View style={styles.words}>
        <AppText variant="subheading" testID={testID}>
          {name}
        </AppText>
        <AppText variant="small" color="secondary">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.md },
  words: { flex: 1 },
});
