import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Card, Divider } from "@/components/card";
import { Notice } from "@/components/notice";
import { useStudio } from "@/contexts/services-context";
import { useAttempt } from "@/hooks/use-attempt";
import type { Settings } from "@shared/settings/settings";

import { AppearanceControl } from "./appearance-control";
import { ZoomControl } from "./zoom-control";

export function DisplayCard(): ReactElement {
  const { settings } = useStudio();
  const { textZoom, appearance } = useStore(settings.store);
  const { error, attempt } = useAttempt();

  function handleChange(changes: Partial<Settings>): void {
    attempt("The setting could not be saved", () => settings.update(changes));
  }

  return (
    <Card>
      <ZoomControl zoom={textZoom} onChange={(zoom) => handleChange({ textZoom: zoom })} />
      <Divider />
      <AppearanceControl
        appearance={appearance}
        onChange={(chosen) => handleChange({ appearance: chosen })}
      />
      {error ? <Notice tone="error" message={error} testID="display-error" /> : null}
    </Card>
  );
}
