import { Progress, Stack, Text } from "@mantine/core";
import type { ReactNode } from "react";

import { formatCount } from "@shared/format/text";
import type { ImportProgress } from "@shared/schemas/console/imports";

/** In the order in which the server runs them. */
const PHASE_LABELS: Record<ImportProgress["phase"], string> = {
  checking: "Checking rows",
  comparing: "Comparing with your records",
  saving: "Saving",
};

function getPercent({ phase, completedCount, totalCount }: ImportProgress): number {
  const phases = Object.keys(PHASE_LABELS);
  return (100 * (phases.indexOf(phase) + completedCount / totalCount)) / phases.length;
}

function describeProgress({ phase, completedCount, totalCount }: ImportProgress): string {
  if (phase === "saving") return `${PHASE_LABELS[phase]} ${formatCount(totalCount, "change")}`;
  return `${PHASE_LABELS[phase]}: ${completedCount.toLocaleString("en")} of ${totalCount.toLocaleString("en")}`;
}

/** `progress` is null until the server has read the file. */
export function ImportProgressBar({ progress }: { progress: ImportProgress | null }): ReactNode {
  return (
    <Stack gap={6}>
      <Text size="sm" c="dimmed">
        {progress ? describeProgress(progress) : "Uploading and reading the file"}
      </Text>
      <Progress aria-label="Import progress" value={progress ? getPercent(progress) : 0} animated />
    </Stack>
  );
}
