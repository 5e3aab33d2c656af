import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { ConfirmDialog } from "@/components/confirm-dialog";
import { Notice } from "@/components/notice";
import { Avatar } from "@/components/voice-avatar";
import { radius, space } from "@/constants/theme";
import { useStudio } from "@/contexts/services-context";
import { useTheme } from "@/contexts/theme-context";
import { jpegUri } from "@shared/media/jpeg-uri";
import { CARD_VERSION, type VoiceCard } from "@shared/voices/voice-card";

import { CONSENT_REMINDER } from "./consent-reminder";

interface ImportDialogProps {
  card: VoiceCard;
  onAdded: (voiceId: string) => void;
  onClose: () => void;
}

/** The preview of a card. Nothing is stored until the user adds it. */
export function ImportDialog({ card, onAdded, onClose }: ImportDialogProps): ReactElement {
  const { voices } = useStudio();
  const { colors } = useTheme();
  const { name, fingerprint, picture } = card;

  async function handleAdd(): Promise<void> {
    const consentAt = new Date().toISOString();
    onAdded((await voices.add({ kind: "imported", name, fingerprint, picture, consentAt })).id);
  }

  return (
    <ConfirmDialog
      icon="download"
      tone="accent"
      title="Import card"
      confirmTitle="Add to library"
      failure="The voice could not be added"
      onConfirm={handleAdd}
      onClose={onClose}
      testID="import-card"
    >
      <View style={[styles.preview, { backgroundColor: colors.well }]}>
        <Avatar name={name} pictureUri={picture ? jpegUri(picture) : null} size={72} />
        <View style={styles.words}>
          <AppText variant="subheading" centered>
            {name}
          </AppText>
          <AppText variant="small" color="secondary" centered>
            Card version {CARD_VERSION}
          </AppText>
        </View>
      </View>
      <Notice tone="accent" message={CONSENT_REMINDER} />
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: "center", gap: space.sm, padding: space.lg, borderRadius: radius.field },
  words: { alignSelf: "stretch" },
});
