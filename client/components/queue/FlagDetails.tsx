import type { ReactNode } from "react";

import { VehicleDetails } from "@/components/checks/VehicleDetails";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { PlateBadge } from "@/components/ui/PlateBadge";
import { useProfile } from "@/context/SessionContext";
import { useReferenceData } from "@/hooks/authorisations/useReferenceData";
import { useVehicleCheck } from "@/hooks/checks/useVehicleCheck";
import { useFreshPosition } from "@/hooks/queue/useQueueDistances";
import { useNow } from "@/hooks/ui/useNow";
import { createDistanceMeasure, formatItemDistance } from "@/lib/queue/queueOrder";
import { joinDetails } from "@shared/format/text";
import { formatAge, formatDateTime } from "@shared/format/time";
import { getCoordinates } from "@shared/rules/geometry";
import type { Flag } from "@shared/schemas/queue";

import { ClaimRow } from "./ClaimRow";
import { FlagMap } from "./FlagMap";
import { VehicleActivity } from "./VehicleActivity";

/** The flag, the vehicle's permits, payments and charges, and the flag's map. */
export function FlagDetails({ item }: { item: Flag }): ReactNode {
  const { plate, zoneId, zoneName, reason, flaggedAt } = item;
  const { timeZone } = useProfile().operator;
  const { zones } = useReferenceData();
  const { check } = useVehicleCheck({ plate, zoneId });
  const userPosition = useFreshPosition();
  const nowMs = useNow();

  const measureDistance = createDistanceMeasure(userPosition, zones);
  const distanceText = formatItemDistance(item, measureDistance(item));
  const positionText = getCoordinates(item)
    ? distanceText && `${distanceText} away`
    : joinDetails(distanceText, "No exact position");

  return (
    <>
      <Card>
        <Row canWrap justify="space-between">
          <PlateBadge plate={plate} size="large" />
          {item.status === "open" && (
            <Badge label={formatAge(flaggedAt, nowMs)} tone="warning" icon="clock" />
          )}
        </Row>
        <ListRow
          icon="flag"
          tone="warning"
          title={reason}
          subtitle={`Flagged ${formatDateTime(flaggedAt, timeZone)}`}
        />
        <ListRow icon="map-pin" title={zoneName} subtitle={positionText || undefined} />
        {item.status === "open" && <VehicleActivity item={item} />}
        {item.status === "open" && <ClaimRow item={item} />}
      </Card>
      <VehicleDetails check={check} />
      <FlagMap
        item={item}
        zone={zones.find(({ id }) => id === zoneId)}
        userPosition={userPosition}
      />
    </>
  );
}
