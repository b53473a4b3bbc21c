import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Layout";
import { Skeleton } from "@/components/ui/Skeleton";
import { useProfile } from "@/context/SessionContext";
import { describeFreeParking } from "@/lib/checks/freeParkingText";
import type { VehicleCheck } from "@/lib/checks/vehicleCheck";
import { formatDueTitle, formatObservationPurpose } from "@/lib/observations/observationText";

import { AdvisoryList } from "./AdvisoryList";
import { AuthorisationRows } from "./AuthorisationRows";
import { VerdictBanner } from "./VerdictBanner";

/** The verdict, unless the vehicle's time or the zone's hours decide what the officer does next. */
function CheckBanner({ check }: { check: VehicleCheck }): ReactNode {
  const { timeZone } = useProfile().operator;
  const { dueObservation, freeParking, verdict, nowMs } = check;

  if (dueObservation) {
    return (
      <Banner
        tone="danger"
        icon="alert-circle"
        title={formatDueTitle(dueObservation)}
        message={formatObservationPurpose(dueObservation)}
      />
    );
  }
  if (!freeParking || verdict === "authorised") return <VerdictBanner check={check} />;
  const { title, message } = describeFreeParking(freeParking, nowMs, timeZone);
  return <Banner tone="success" icon="clock" title={title} message={message} />;
}

/** Everything that is known about a plate. `check` is null while the cache is being read. */
export function VehicleDetails({ check }: { check: VehicleCheck | null }): ReactNode {
  if (!check) return <Skeleton height={66} count={3} />;
  return (
    <Column gap="md">
      <CheckBanner check={check} />
      <AdvisoryList advisories={check.advisories.filter(({ type }) => type !== "free_parking")} />
      <Card>
        <AuthorisationRows check={check} />
      </Card>
    </Column>
  );
}
