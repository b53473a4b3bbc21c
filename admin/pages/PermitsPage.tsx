import type { ReactNode } from "react";
import { Award } from "react-feather";

import { joinDetails } from "@shared/format/text";
import { getLocalDayRange } from "@shared/rules/time";
import type { Operator } from "@shared/schemas/accounts";
import type { Permit } from "@shared/schemas/authorisations";
import { permitEndpoints } from "@shared/schemas/console/authorisations";
import type { PermitValues } from "@shared/schemas/vehicleRecordValues";

import { VersionedCollectionPage } from "../components/collection/VersionedCollectionPage";
import { DateTimeField } from "../components/form/DateTimeField";
import { OptionalTextField, TextField } from "../components/form/inputFields";
import { PlateAndRegionFields } from "../components/form/plateFields";
import { TimeZoneNote } from "../components/form/TimeZoneNote";
import { CoveredZonesField } from "../components/form/zoneFields";
import { PeriodCell, PlateCell, ValidityCell, ZonesCell } from "../components/table/cells";
import type { Column } from "../components/table/ItemTable";
import { DetailText } from "../components/ui/DetailText";
import { useSession } from "../hooks/useSession";

const COLUMNS: Column<Permit>[] = [
  {
    header: "Plate",
    renderCell: ({ plate, region }) => <PlateCell plate={plate} region={region} />,
  },
  {
    header: "Permit",
    width: "26%",
    renderCell: (permit) => (
      <DetailText
        title={joinDetails(permit.type, permit.number)}
        detail={<ZonesCell {...permit} />}
      />
    ),
  },
  {
    header: "Period",
    renderCell: ({ validFrom, validTo }) => <PeriodCell start={validFrom} end={validTo} />,
  },
  {
    header: "Status",
    isCurrentOnly: true,
    renderCell: (permit) => (
      <ValidityCell zoneIds={permit.zoneIds} start={permit.validFrom} end={permit.validTo} />
    ),
  },
];

function getNewPermit({ defaultRegion, timeZone }: Operator): Partial<PermitValues> {
  const validFrom = getLocalDayRange(Date.now(), timeZone).start;
  return {
    plate: "",
    region: defaultRegion,
    type: "",
    number: null,
    coversAllZones: false,
    zoneIds: [],
    validFrom,
    validTo: undefined,
  };
}

export function PermitsPage(): ReactNode {
  const { operator } = useSession();
  return (
    <VersionedCollectionPage
      list="permits"
      title="Permits"
      description="Vehicles that may park in certain zones for a period."
      endpoints={permitEndpoints}
      importEntity="permits"
      isZoneRequired
      columns={COLUMNS}
      searchLabel="Search by plate, type, number or zone"
      emptyState={{
        icon: Award,
        title: "No permits yet",
        message:
          "Import a CSV file or add a permit, so that officers do not charge permit holders.",
      }}
      addLabel="Add permit"
      describeItem={(permit) => `the permit for ${permit.plate}`}
      getNewValues={() => getNewPermit(operator)}
      renderFields={() => (
        <>
          <PlateAndRegionFields />
          <TextField
            name="type"
            label="Type"
            description="For example Resident, Business or Visitor."
          />
          <OptionalTextField name="number" label="Permit number (optional)" />
          <CoveredZonesField />
          <DateTimeField name="validFrom" label="Valid from" boundary="start" />
          <DateTimeField name="validTo" label="Valid to" boundary="end" />
          <TimeZoneNote />
        </>
      )}
      archiveAction={{
        consequence:
          "An archived permit no longer authorises its vehicle. It is kept as evidence, and you can restore it.",
      }}
    />
  );
}
