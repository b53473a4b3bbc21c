import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import type { IssueFlow } from "@/hooks/issue/useIssueFlow";
import { useStartObservation } from "@/hooks/observations/useStartObservation";

/** A step's main action while the chosen code needs an observation that has not started. */
export function StartObservationButton({ flow }: { flow: IssueFlow }): ReactNode {
  const startObservation = useStartObservation();
  const { plate, region, zoneId, violationCodeId } = flow.draft;
  if (zoneId === null || violationCodeId === null) return null;

  return (
    <Button
      label="Start observation"
      icon="clock"
      flexGrow={1}
      onPress={() => startObservation({ plate, region, zoneId, violationCodeId })}
    />
  );
}
