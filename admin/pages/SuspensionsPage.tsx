import type { ReactNode } from "react";
import { PauseCircle, XCircle } from "react-feather";

import { toEpochMs, toTimestamp } from "@shared/rules/time";
import { suspensionEndpoints } from "@shared/schemas/console/suspensions";
import type { Suspension } from "@shared/schemas/suspensions";

import { CollectionPage } from "../components/collection/CollectionPage";
import { DateTimeField } from "../components/form/DateTimeField";
import { TextField } from "../components/form/inputFields";
import { TimeZoneNote } from "../components/form/TimeZoneNote";
import { CoveredZonesField } from "../components/form/zoneFields";
import { PeriodCell, ZonesCell } from "../components/table/cells";
import type { Column } from "../components/table/ItemTable";
import { DetailText } from "../components/ui/DetailText";
import { StatusBadge } from "../components/ui/StatusBadge";
import { useNow } from "../hooks/useNow";

function StatusCell({ startsAt, endsAt }: Suspension): ReactNode {
  const nowMs = useNow();
  if (toEpochMs(endsAt) <= nowMs) return <StatusBadge tone="muted" label="Ended" />;
  return toEpochMs(startsAt) > nowMs ? (
    <StatusBadge tone="primary" label="Upcoming" />
  ) : (
    <StatusBadge tone="warning" label="Free now" />
  );
}

const COLUMNS: Column<Suspension>[] = [
  { header: "Reason", renderCell: ({ reason }) => <DetailText title={reason} /> },
  { header: "Zones", renderCell: (suspension) => <ZonesCell {...suspension} /> },
  {
    header: "Period",
    renderCell: ({ startsAt, endsAt }) => <PeriodCell start={startsAt} end={endsAt} />,
  },
  {
    header: "Status",
    renderCell: (suspension) => <StatusCell key={suspension.endsAt} {...suspension} />,
  },
];

export function SuspensionsPage(): ReactNode {
  return (
    <CollectionPage
      title="Suspensions"
      description="Periods in which parking is free, such as a holiday or a broken pay machine."
      endpoints={suspensionEndpoints}
      isZoneRequired
      columns={COLUMNS}
      searchLabel="Search by reason or zone"
      emptyState={{
        icon: PauseCircle,
        title: "No suspensions",
        message: "Add one here, or a supervisor can from their phone.",
      }}
      addLabel="Add suspension"
      describeItem={({ reason }) => `the suspension for ${reason}`}
      getNewValues={() => ({
        reason: "",
        coversAllZones: false,
        zoneIds: [],
        startsAt: toTimestamp(Date.now()),
        endsAt: undefined,
      })}
      renderFields={() => (
        <>
          <TextField
            name="reason"
            label="Reason"
            description="Officers see this when they check a vehicle."
            data-autofocus
          />
          <CoveredZonesField />
          <DateTimeField name="startsAt" label="From" boundary="start" isRequired />
          <DateTimeField name="endsAt" label="Until" boundary="end" isRequired />
          <TimeZoneNote />
        </>
      )}
      isArchived={({ endsAt }) => toEpochMs(endsAt) <= Date.now()}
      archiveAction={{
        verb: "End",
        pastVerb: "Ended",
        icon: XCircle,
        consequence: "Officers charge as usual from now on.",
      }}
    />
  );
}
