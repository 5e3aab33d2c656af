import { Fragment, useState, type ReactElement } from "react";

import { AppText } from "@/components/app-text";
import { Card, Divider } from "@/components/card";
import { Screen } from "@/components/screen";
import { Section } from "@/components/section";
import type { RootScreenProps } from "@/navigation/routes";

import { LICENCES, type Licence } from "./licences";
import { SettingButton } from "./setting-row";

export function LicencesScreen({ navigation }: RootScreenProps<"Licences">): ReactElement {
  return (
    <Screen title="Licences" onBack={navigation.goBack} narrow testID="licences-screen">
      {Object.entries(LICENCES).map(([group, licences]) => (
        <Section key={group} title={group}>
          <Card>
            {licences.map((licence, index) => (
              <Fragment key={index}>
                {index > 0 && <Divider />}
                <LicenceRow {...licence} />
              </Fragment>
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}

function LicenceRow({ icon, title, credit, terms, use, paragraphs }: Licence): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <SettingButton
        icon={icon}
        title={title}
        detail={credit ? `${credit}\n${terms}` : terms}
        chevron={open ? "up" : "down"}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        testID="licence"
      />
      {open && (
        <>
          <AppText variant="small">{use}</AppText>
          {paragraphs.map((paragraph, index) => (
            <AppText key={index} variant="small" color="secondary" selectable>
              {paragraph}
            </AppText>
          ))}
        </>
      )}
    </>
  );
}
