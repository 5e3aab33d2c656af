import { useState, type ReactElement } from "react";

import { Button } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import { Notice } from "@/components/notice";
import { Screen } from "@/components/screen";
import { useAttempt } from "@/hooks/use-attempt";
import { formatQuantity } from "@/lib/format";
import type { Recovered } from "@shared/library/repair-library";

const OFFER =
  "Hushwren can copy the voices and history that are still readable into a new library. Nothing is deleted.";

function describe({ voices, entries }: Recovered): string {
  const own = formatQuantity(voices, "voice", "voices");
  const history = formatQuantity(entries, "history entry", "history entries");
  return `It has ${own} of your own and ${history}. Anything that is missing could not be read. The damaged library stays on this device until you delete it in Settings.`;
}

interface RepairScreenProps {
  repair: () => Promise<Recovered>;
  onContinue: () => void;
}

/** Shown in place of the app when its database is damaged. */
export function RepairScreen({ repair, onContinue }: RepairScreenProps): ReactElement {
  const [recovered, setRecovered] = useState<Recovered | null>(null);
  const { error, busy, attemptOnce } = useAttempt();

  function handleRepair(): void {
    attemptOnce("The library could not be repaired", async () => setRecovered(await repair()));
  }

  return (
    <Screen testID="repair-screen">
      {recovered ? (
        <EmptyState
          icon="check"
          tone="good"
          title="Your new library is ready"
          message={describe(recovered)}
        >
          <Button title="Continue" onPress={onContinue} />
        </EmptyState>
      ) : (
        <EmptyState icon="database" tone="warning" title="Your library is damaged" message={OFFER}>
          <Button
            title={busy ? "Repairing" : "Repair library"}
            icon="tool"
            disabled={busy}
            onPress={handleRepair}
          />
          {error ? <Notice tone="error" message={error} /> : null}
        </EmptyState>
      )}
    </Screen>
  );
}
