import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { space } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";
import type { Voice } from "@shared/voices/voice";

import { TitledText } from "./titled-text";
import { VoiceAvatar } from "./voice-avatar";

/** In a narrower window, at normal text size, the words need the avatar's room. */
const ROOMY_WINDOW = 240;

export function describeVoice({ description, kind }: Voice): string {
  return description ?? (kind === "imported" ? "Imported from a voice card" : "Recorded by you");
}

interface VoiceSummaryProps {
  voiceId: string;
  name: string;
  detail: string;
  /** Leaves the avatar out, as in a narrow pane. */
  wordsOnly?: boolean;
  /** Of the name. */
  testID?: string;
}

/** A voice's avatar, name and a line about it. It fills the row that it is put in. */
export function VoiceSummary(props: VoiceSummaryProps): ReactElement {
  const { voiceId, name, detail, wordsOnly, testID } = props;
  const roomy = useWindowDimensions().width / useTheme().textScale >= ROOMY_WINDOW;
  return (
    <View style={styles.summary}>
      {roomy && !wordsOnly && <VoiceAvatar voiceId={voiceId} name={name} />}
      <TitledText title={name} detail={detail} large testID={testID} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.md },
});
