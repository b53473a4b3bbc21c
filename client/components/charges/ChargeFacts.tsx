import type { ReactNode } from "react";

import { Card } from "@/components/ui/Card";
import { DetailRow } from "@/components/ui/DetailRow";
import { useProfile } from "@/context/SessionContext";
import { formatGpsAccuracy, formatVehicleWithBodyType } from "@/lib/charges/chargeText";
import { formatViolation } from "@shared/format/charge";
import { formatObservationPeriod } from "@shared/format/observationPeriod";
import { formatDateTime } from "@shared/format/time";
import { formatReference } from "@shared/rules/chargeReference";
import type { Charge } from "@shared/schemas/charges";

function formatPosition({ zoneSource, accuracyM }: Charge): string | null {
  if (zoneSource === "manual") return "Zone chosen by hand";
  return accuracyM === null ? null : formatGpsAccuracy(accuracyM);
}

export function ChargeFacts({ charge }: { charge: Charge }): ReactNode {
  const { user, operator } = useProfile();
  const valuesByLabel = {
    Reference: formatReference(charge.reference),
    Time: formatDateTime(charge.issuedAt, operator.timeZone),
    Officer: charge.agentId === user.id ? null : charge.agentName,
    Vehicle: formatVehicleWithBodyType(charge),
    Region: charge.region === operator.defaultRegion ? null : charge.region,
    Violation: formatViolation(charge),
    Zone: charge.zoneName,
    Observed: formatObservationPeriod(charge, operator.timeZone),
    Position: formatPosition(charge),
    "Override reason": charge.overrideReason,
    Notes: charge.notes,
  };

  return (
    <Card>
      {Object.entries(valuesByLabel).map(([label, value]) =>
        value ? <DetailRow key={label} label={label} value={value} /> : null,
      )}
    </Card>
  );
}
