import type { ReactNode } from "react";

import { ListRow, type ListRowProps } from "@/components/ui/ListRow";
import { PlateBadge } from "@/components/ui/PlateBadge";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { useProfile } from "@/context/SessionContext";
import type { SweepVehicle } from "@/lib/sweep/sweepVehicles";
import { joinDetails } from "@shared/format/text";
import { formatInstant, formatTimeWithDay } from "@shared/format/time";

function describeVehicle(
  { kind, record }: SweepVehicle,
  today: string,
  timeZone: string,
): ListRowProps {
  switch (kind) {
    case "flag":
      return { icon: "flag", tone: "warning", title: "Flagged", subtitle: record.reason };
    case "payment": {
      const subtitle = record.paidUntil
        ? `Until ${formatTimeWithDay(record.paidUntil, today, timeZone)}`
        : "Session running";
      return { icon: "credit-card", tone: "success", title: "Paid", subtitle };
    }
    case "permit": {
      const subtitle = `Until ${formatInstant(record.validTo, timeZone, "d MMM yyyy")}`;
      return { icon: "award", tone: "success", title: record.type, subtitle };
    }
  }
}

interface VehicleRowProps {
  vehicle: SweepVehicle;
  /** The operator's current day, as YYYY-MM-DD. */
  today: string;
  onSelect: (vehicle: SweepVehicle) => void;
}

export function VehicleRow({ vehicle, today, onSelect }: VehicleRowProps): ReactNode {
  const rowProps = describeVehicle(vehicle, today, useProfile().operator.timeZone);
  const subtitle = joinDetails(vehicle.zoneName, rowProps.subtitle);
  return (
    <SpringPressable
      aria-label={joinDetails(vehicle.plate, rowProps.title, subtitle)}
      onPress={() => onSelect(vehicle)}
    >
      <ListRow
        {...rowProps}
        subtitle={subtitle}
        maxSubtitleLineCount={2}
        badge={<PlateBadge plate={vehicle.plate} size="small" />}
      />
    </SpringPressable>
  );
}
