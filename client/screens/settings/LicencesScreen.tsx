import { useState, type ReactElement } from "react";

import { AppText } from "@/components/app-text";
import { Card, Divider } from "@/components/card";
import { Screen } from "@/components/screen";
import type { RootScreenProps } from "@/navigation/routes";

import { LICENCES, type Licence } from "./licences";
import { SettingButton } from "./setting-row";

export function LicencesScreen({ navigation }: RootScreenProps<"Licences">): ReactElement {
  return (
    <Screen title="Licences" onBack={navigation.goBack} narrow testID="licences-screen">
      {LICENCES.map((licence) => (
        <LicenceCard key={licence.title} {...licence} />
      ))}
    </Screen>
  );
}

function LicenceCard({ icon, title, credit, terms, use, paragraphs }: Licence): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <Card>
      <SettingButton
        icon={icon}
        title={title}
        detail={`${credit}\n${terms}`}
        chevron={open ? "up" : "down"}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        testID="licence"
      />
      {open && (
        <>
          <AppText variant="small">{use}</AppText>
          <Divider />
          {paragraphs.map((paragraph, index) => (
            <AppText key={index} variant="small" color="secondary" selectable>
              {paragraph}
            </AppText>
          ))}
        </>
      )}
    </Card>
  );
}
