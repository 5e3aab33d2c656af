import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Section } from "@/components/section";
import { space } from "@/constants/theme";
import { previewOf } from "@/lib/format";
import type { LabSession } from "@shared/lab/lab";

import { LabRowCard } from "./lab-row-card";

interface LabResultsProps {
  session: LabSession;
  onVoiceChosen: () => void;
}

/** The last run, under the text and seed that it had: the form may have changed since. */
export function LabResults({ session, onVoiceChosen }: LabResultsProps): ReactElement {
  return (
    <View style={styles.results}>
      <Section title={`Results · seed ${session.seed}`}>
        <AppText variant="small" color="secondary" numberOfLines={1} style={styles.text}>
          {previewOf(session.text)}
        </AppText>
        {session.rows.map((row) => (
          <LabRowCard key={row.voiceId} row={row} onVoiceChosen={onVoiceChosen} />
        ))}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  results: { paddingTop: space.lg },
  text: { paddingHorizontal: space.xs, marginTop: -space.xs, marginBottom: space.xs },
});
