import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Card, useCardSurface } from "@/components/card";
import { Icon } from "@/components/icon";
import { IconDisc } from "@/components/icon-disc";
import { InfoRow } from "@/components/info-row";
import { NavyCard } from "@/components/navy-card";
import { radius, space } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";

import { StepScreen, type StepProps } from "./step-screen";

const CONSENT = "I have the right and the speaker's consent";

export function ConsentStep({ enrollment, header }: StepProps): ReactElement {
  const { colors } = useTheme();
  const [agreed, setAgreed] = useState(false);
  const row = useCardSurface(agreed);
  const box = agreed
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.outline };

  const footer = (
    <>
      <AppPressable
        role="checkbox"
        label={CONSENT}
        aria-checked={agreed}
        onPress={() => setAgreed(!agreed)}
        style={[styles.consent, row]}
        testID="consent"
      >
        <View style={[styles.box, box]}>
          {agreed && <Icon name="check" color="card" size={18} />}
        </View>
        <AppText variant="control" maxScale={1.5} style={styles.words}>
          {CONSENT}
        </AppText>
      </AppPressable>
      <Button title="Continue" disabled={!agreed} haptic="none" onPress={enrollment.consent} />
    </>
  );

  return (
    <StepScreen {...header} step={1} footer={footer}>
      <NavyCard style={styles.hero}>
        <IconDisc icon="shield" size={56} />
        <AppText variant="heading" role="heading" centered>
          A voice belongs to its speaker
        </AppText>
        <AppText variant="small" color="secondary" centered>
          Clone or share only voices that you have the right and the consent to use.
        </AppText>
      </NavyCard>
      <Card>
        <InfoRow
          icon="mic"
          title="Read for about 25 seconds"
          detail="Somewhere quiet, a hand's width from the microphone."
        />
        <InfoRow
          icon="trash-2"
          title="The recording is not kept"
          detail="Only a 4 KB fingerprint stays, on this device."
        />
      </Card>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: "center", gap: space.sm },
  consent: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  box: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: space.sm,
  },
  words: { flex: 1 },
});
