import type { ReactNode } from "react";

import { Text } from "@/components/ui/Text";
import { useNow } from "@/hooks/ui/useNow";
import { joinDetails } from "@shared/format/text";
import { formatAge } from "@shared/format/time";
import type { Flag } from "@shared/schemas/queue";

/** What has happened to the vehicle since it was flagged. */
export function VehicleActivity({ item: { chargedAt, checkedAt } }: { item: Flag }): ReactNode {
  const nowMs = useNow();
  if (!chargedAt && !checkedAt) return null;

  return (
    <Text variant="detailStrong" colour="primary">
      {joinDetails(
        chargedAt && `Charged in another zone ${formatAge(chargedAt, nowMs)}`,
        checkedAt && `Checked ${formatAge(checkedAt, nowMs)}`,
      )}
    </Text>
  );
}
