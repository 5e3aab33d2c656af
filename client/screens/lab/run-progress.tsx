import type { ReactElement } from "react";

import { ProgressBar } from "@/components/progress-bar";
import { WorkCard } from "@/components/work-card";
import type { LabRow } from "@shared/lab/lab";
import { isUnfinished } from "@shared/speech/job";

interface RunProgressProps {
  rows: LabRow[];
  onCancel: () => void;
}

/** Takes the place of Run all while a run is under way. */
export function RunProgress({ rows, onCancel }: RunProgressProps): ReactElement {
  const waiting = rows.every(({ state }) => state === "queued");
  const place = rows.findIndex(isUnfinished) + 1;
  const done = rows.reduce((sum, row) => sum + (isUnfinished(row) ? row.progress : 1), 0);
  return (
    <WorkCard
      title={waiting ? "Queued" : `Voice ${place} of ${rows.length}`}
      cancelTitle="Cancel all"
      onCancel={onCancel}
      testID="lab-run"
    >
      <ProgressBar label="All voices" fraction={done / rows.length} />
    </WorkCard>
  );
}
