import type { ReactElement } from "react";

import { Button } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import { Screen } from "@/components/screen";
import { describeError } from "@shared/errors";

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
        message={describeError(error, "If it happens again, close the app and open it anew.")}
      >
        <Button title="Try again" icon="refresh-cw" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
