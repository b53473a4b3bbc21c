import type { ReactNode } from "react";
import { Map } from "react-feather";

import { formatCount, joinDetails } from "@shared/format/text";
import { zoneEndpoints } from "@shared/schemas/console/zones";
import { DEFAULT_GRACE_PERIOD_MINUTES, type Zone } from "@shared/schemas/zones";

import { CollectionPage } from "../components/collection/CollectionPage";
import { NumberField, TextField } from "../components/form/inputFields";
import { MultiSelectField } from "../components/form/MultiSelectField";
import type { Column } from "../components/table/ItemTable";
import { StatusBadge } from "../components/ui/StatusBadge";
import { ShapeField } from "../components/zones/ShapeField";
import { ZoneSummary } from "../components/zones/ZoneSummary";
import { useSession } from "../hooks/useSession";

const COLUMNS: Column<Zone>[] = [
  { header: "Zone", renderCell: (zone) => <ZoneSummary name={zone.name} polygon={zone.polygon} /> },
  {
    header: "Violation codes",
    renderCell: ({ violationCodeIds }) =>
      violationCodeIds.length > 0 ? (
        formatCount(violationCodeIds.length, "code")
      ) : (
        <StatusBadge tone="warning" label="No codes" />
      ),
  },
  { header: "Grace period", renderCell: (zone) => `${zone.gracePeriodMinutes} min` },
];

export function ZonesPage(): ReactNode {
  const { violationCodes } = useSession();
  const codeOptions = violationCodes.map(({ id, code, description }) => ({
    value: id,
    label: joinDetails(code, description),
  }));

  return (
    <CollectionPage
      title="Zones"
      description="The streets and car parks that your officers patrol."
      endpoints={zoneEndpoints}
      importEntity="zones"
      columns={COLUMNS}
      searchLabel="Search by name"
      emptyState={{
        icon: Map,
        title: "No zones yet",
        message:
          "Draw your zones in a mapping tool such as QGIS or geojson.io, save them as GeoJSON, and import the file.",
      }}
      addLabel="Add zone"
      describeItem={(zone) => zone.name}
      getNewValues={() => ({
        name: "",
        polygon: undefined,
        violationCodeIds: violationCodes.map(({ id }) => id),
        gracePeriodMinutes: DEFAULT_GRACE_PERIOD_MINUTES,
      })}
      renderFields={() => (
        <>
          <TextField name="name" label="Name" data-autofocus />
          <ShapeField />
          <MultiSelectField
            name="violationCodeIds"
            label="Violation codes"
            description="A zone that has every code also gets codes that you add later."
            emptyDescription="You have no codes yet. This zone will get those that you add."
            options={codeOptions}
          />
          <NumberField
            name="gracePeriodMinutes"
            label="Grace period (minutes)"
            description="Officers are warned when a payment ended this recently."
          />
        </>
      )}
      archiveAction={{
        consequence:
          "It will be taken from its officers, and this cannot be undone. Charges issued there are kept.",
      }}
    />
  );
}
