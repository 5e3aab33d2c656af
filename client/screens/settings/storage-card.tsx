import { useEffect, useState, type ReactElement } from "react";
import { useStore } from "zustand";

import { Card, Divider } from "@/components/card";
import { FigureStrip } from "@/components/figure-strip";
import { Notice } from "@/components/notice";
import { useStudio } from "@/contexts/services-context";
import { formatBytes } from "@/lib/format";
import { describeError } from "@shared/errors";
import type { StorageUsed } from "@shared/studio";

import { DamagedCopyRow } from "./damaged-copy-row";
import { SettingRow } from "./setting-row";

export function StorageCard(): ReactElement {
  const studio = useStudio();
  // A job may finish while Settings is open.
  const entries = useStore(studio.history.store, (state) => state.entries);
  const [{ used, error }, setReading] = useState<{ used?: StorageUsed; error?: string }>({});

  useEffect(() => {
    let wanted = true;
    studio.storageUsed().then(
      (read) => wanted && setReading({ used: read }),
      (cause: unknown) =>
        wanted && setReading({ error: describeError(cause, "The storage could not be measured") }),
    );
    return () => {
      wanted = false;
    };
  }, [studio, entries]);

  const size = (part: keyof StorageUsed): string => (used ? formatBytes(used[part]) : "–");
  return (
    <Card>
      <SettingRow icon="hard-drive" title="Storage used" value={size("total")} testID="storage" />
      <Divider />
      {error ? (
        <Notice tone="error" message={error} testID="storage-error" />
      ) : (
        <FigureStrip
          even
          figures={[
            { label: "Model", value: size("model"), testID: "storage-model" },
            { label: "History", value: size("history"), testID: "storage-history" },
            { label: "Library", value: size("library"), testID: "storage-library" },
          ]}
        />
      )}
      <DamagedCopyRow />
    </Card>
  );
}
