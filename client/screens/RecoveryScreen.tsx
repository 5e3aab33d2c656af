import type { ReactElement } from "react";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import { Screen } from "@/components/screen";

interface RecoveryScreenProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

/** Shown when the app cannot start, or a screen has crashed. */
export function RecoveryScreen({ title, error, onRetry }: RecoveryScreenProps): ReactElement {
  return (
    <Screen testID="recovery-screen">
      <EmptyState
        icon="alert-triangle"
        tone="error"
        title={title}
        message="If it keeps happening, close the app and open it again."
      >
        <Button title="Try again" icon="refresh-cw" onPress={onRetry} />
        <AppText variant="caption" color="secondary" centered selectable>
          {error instanceof Error ? error.message : String(error)}
        </AppText>
      </EmptyState>
    </Screen>
  );
}
