import type { ReactNode } from "react";

import { Card } from "@/components/ui/Card";
import { DetailRow } from "@/components/ui/DetailRow";
import { useProfile } from "@/context/SessionContext";
import { formatVehicleWithBodyType } from "@/lib/charges/chargeText";
import { formatLocation, formatViolation } from "@shared/format/charge";
import { formatObservationPeriod } from "@shared/format/observationPeriod";
import { joinDetails } from "@shared/format/text";
import { formatDateTime } from "@shared/format/time";
import { describePosition } from "@shared/rules/chargePosition";
import { formatReference } from "@shared/rules/chargeReference";
import type { Charge } from "@shared/schemas/charges";

export function ChargeFacts({ charge }: { charge: Charge }): ReactNode {
  const { user, operator } = useProfile();
  const valuesByLabel = {
    Reference: formatReference(charge.reference),
    Time: formatDateTime(charge.issuedAt, operator.timeZone),
    Officer: charge.agentId === user.id ? null : charge.agentName,
    Vehicle: formatVehicleWithBodyType(charge),
    Region: charge.region === operator.defaultRegion ? null : charge.region,
    "Registration expires": charge.registrationExpiry,
    "VIN ends": charge.vinSuffix,
    Violation: formatViolation(charge),
    Zone: formatLocation(charge),
    Observed: formatObservationPeriod(charge, operator.timeZone),
    Position: joinDetails(
      describePosition(charge),
      charge.zoneSource === "manual" && "Zone chosen by hand",
    ),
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
