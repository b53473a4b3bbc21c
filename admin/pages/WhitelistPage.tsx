import type { ReactNode } from "react";
import { Shield } from "react-feather";

import { toTimestamp } from "@shared/rules/time";
import type { WhitelistEntry } from "@shared/schemas/authorisations";
import { whitelistEndpoints } from "@shared/schemas/console/authorisations";

import { VersionedCollectionPage } from "../components/collection/VersionedCollectionPage";
import { DateTimeField } from "../components/form/DateTimeField";
import { TextField } from "../components/form/inputFields";
import { PlateAndRegionFields } from "../components/form/plateFields";
import { TimeZoneNote } from "../components/form/TimeZoneNote";
import { CoveredZonesField } from "../components/form/zoneFields";
import { PeriodCell, PlateCell, ValidityCell, ZonesCell } from "../components/table/cells";
import type { Column } from "../components/table/ItemTable";
import { useSession } from "../hooks/useSession";

const COLUMNS: Column<WhitelistEntry>[] = [
  {
    header: "Plate",
    renderCell: ({ plate, region }) => <PlateCell plate={plate} region={region} />,
  },
  { header: "Reason", renderCell: (entry) => entry.reason },
  { header: "Zones", renderCell: (entry) => <ZonesCell {...entry} /> },
  {
    header: "Period",
    renderCell: (entry) => <PeriodCell start={entry.validFrom} end={entry.validTo} />,
  },
  {
    header: "Status",
    isCurrentOnly: true,
    renderCell: (entry) => (
      <ValidityCell zoneIds={entry.zoneIds} start={entry.validFrom} end={entry.validTo} />
    ),
  },
];

export function WhitelistPage(): ReactNode {
  const { defaultRegion } = useSession().operator;
  return (
    <VersionedCollectionPage
      list="whitelistEntries"
      title="Whitelist"
      description="Vehicles that need no permit or payment."
      endpoints={whitelistEndpoints}
      importEntity="whitelist"
      isZoneRequired
      columns={COLUMNS}
      searchLabel="Search by plate, reason or zone"
      emptyState={{
        icon: Shield,
        title: "No whitelisted vehicles",
        message:
          "Add emergency, maintenance and other exempt vehicles, or import them from a CSV file.",
      }}
      addLabel="Add vehicle"
      describeItem={(entry) => `the entry for ${entry.plate}`}
      getNewValues={() => ({
        plate: "",
        region: defaultRegion,
        reason: "",
        coversAllZones: false,
        zoneIds: [],
        validFrom: toTimestamp(Date.now()),
        validTo: null,
      })}
      renderFields={() => (
        <>
          <PlateAndRegionFields />
          <TextField
            name="reason"
            label="Reason"
            description="Officers see this when they check the plate."
          />
          <CoveredZonesField />
          <DateTimeField name="validFrom" label="Valid from" boundary="start" />
          <DateTimeField name="validTo" label="Valid to (optional)" boundary="end" />
          <TimeZoneNote />
        </>
      )}
      archiveAction={{
        consequence:
          "An archived entry no longer exempts its vehicle. It is kept as evidence, and you can restore it.",
      }}
    />
  );
}
