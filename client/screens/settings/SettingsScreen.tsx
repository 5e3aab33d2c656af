import Constants from "expo-constants";
import type { ReactElement } from "react";

import { Card, Divider } from "@/components/card";
import { Columns } from "@/components/columns";
import { InfoRow } from "@/components/info-row";
import { PrivacyCard } from "@/components/privacy-card";
import { Screen } from "@/components/screen";
import { Section } from "@/components/section";
import type { RootScreenProps } from "@/navigation/routes";

import { DeleteModelCard } from "./delete-model-card";
import { DisplayCard } from "./display-card";
import { ModelCard } from "./model-card";
import { SettingButton, SettingRow } from "./setting-row";
import { StorageCard } from "./storage-card";

export function SettingsScreen({ navigation }: RootScreenProps<"Settings">): ReactElement {
  return (
    <Screen title="Settings" onBack={navigation.goBack} testID="settings-screen">
      <Columns
        main={
          <>
            <Section title="Display">
              <DisplayCard />
            </Section>
            <Section title="Model">
              <ModelCard />
            </Section>
            <Section title="Storage">
              <StorageCard />
            </Section>
          </>
        }
        side={
          <>
            <Section title="Privacy and consent">
              <PrivacyCard>
                <InfoRow
                  icon="user-check"
                  title="Ask first"
                  detail="Only clone or share a voice if you have the right and the speaker's consent. A recording is discarded once its fingerprint is made."
                  testID="consent-notice"
                />
              </PrivacyCard>
            </Section>
            <Section title="About">
              <Card>
                <SettingRow
                  icon="info"
                  title="Hushwren"
                  value={Constants.expoConfig?.version}
                  testID="app-version"
                />
                <Divider />
                <SettingButton
                  icon="file-text"
                  title="Licences"
                  chevron="right"
                  onPress={() => navigation.navigate("Licences")}
                  testID="open-licences"
                />
              </Card>
            </Section>
            <DeleteModelCard />
          </>
        }
      />
    </Screen>
  );
}
