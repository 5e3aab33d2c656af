import type { ReactElement, ReactNode } from "react";

import { Card } from "./card";
import { InfoRow } from "./info-row";

/** `children` are further rows. */
export function PrivacyCard({ children }: { children?: ReactNode }): ReactElement {
  return (
    <Card testID="privacy-summary">
      <InfoRow
        icon="shield"
        title="Private by design"
        detail="Your text, recordings and voices never leave this device unless you share them."
      />
      <InfoRow icon="eye-off" title="No account, no tracking" detail="Hushwren collects no data." />
      <InfoRow icon="wifi-off" title="Works offline" detail="The model is its only download." />
      {children}
    </Card>
  );
}
