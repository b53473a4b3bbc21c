import type { ReactNode } from "react";
import { Map } from "react-feather";

import { formatCount, joinDetails } from "@shared/format/text";
import { type ConsoleZone, zoneEndpoints } from "@shared/schemas/console/zones";
import { DEFAULT_GRACE_PERIOD_MINUTES } from "@shared/schemas/zones";

import { CollectionPage } from "../components/collection/CollectionPage";
import { AllOrSomeField } from "../components/form/AllOrSomeField";
import { NumberField, TagsField, TextField } from "../components/form/inputFields";
import { MultiSelectField } from "../components/form/MultiSelectField";
import { MutedText, ShortList } from "../components/table/cells";
import type { Column } from "../components/table/ItemTable";
import { StatusBadge } from "../components/ui/StatusBadge";
import { ArchivedNameNotice } from "../components/zones/ArchivedNameNotice";
import { ShapeField } from "../components/zones/ShapeField";
import { ZoneDependentList } from "../components/zones/ZoneDependentList";
import { ZoneSummary } from "../components/zones/ZoneSummary";
import { useSession } from "../hooks/useSession";

function renderViolationCodes({ allowsAllCodes, violationCodeIds }: ConsoleZone): ReactNode {
  if (allowsAllCodes) return "All codes";
  if (violationCodeIds.length === 0) return <StatusBadge tone="warning" label="No codes" />;
  return formatCount(violationCodeIds.length, "code");
}

const COLUMNS: Column<ConsoleZone>[] = [
  { header: "Zone", renderCell: (zone) => <ZoneSummary name={zone.name} polygon={zone.polygon} /> },
  {
    header: "Violation codes",
    renderCell: renderViolationCodes,
  },
  {
    header: "Provider codes",
    renderCell: ({ providerCodes }) =>
      providerCodes.length > 0 ? <ShortList names={providerCodes} /> : <MutedText>None</MutedText>,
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
      searchLabel="Search by name or provider code"
      emptyState={{
        icon: Map,
        title: "No zones yet",
        message:
          "Add a zone from a point on a map and a radius, or import outlines from a mapping tool.",
      }}
      addLabel="Add zone"
      describeItem={(zone) => zone.name}
      getNewValues={() => ({
        name: "",
        polygon: undefined,
        allowsAllCodes: true,
        violationCodeIds: [],
        providerCodes: [],
        gracePeriodMinutes: DEFAULT_GRACE_PERIOD_MINUTES,
      })}
      renderFields={(zone, closeForm) => (
        <>
          <TextField name="name" label="Name" data-autofocus />
          {!zone && <ArchivedNameNotice onRestored={closeForm} />}
          <ShapeField />
          <AllOrSomeField
            name="allowsAllCodes"
            listName="violationCodeIds"
            label="All violation codes"
            description="Including the codes that you add later."
          >
            <MultiSelectField
              name="violationCodeIds"
              label="Violation codes"
              emptyDescription="You have no codes yet. Add them on the Violation codes page."
              options={codeOptions}
            />
          </AllOrSomeField>
          <TagsField
            name="providerCodes"
            label="Provider codes (optional)"
            description="The location codes that your payment or permit provider uses for this zone. Press Enter after each."
          />
          <NumberField
            name="gracePeriodMinutes"
            label="Grace period (minutes)"
            description="Officers are warned when a payment ended this recently."
          />
        </>
      )}
      archiveAction={{
        consequence: "Charges issued there are kept, and you can restore an archived zone.",
        renderDetails: (zones) => <ZoneDependentList ids={zones.map(({ id }) => id)} />,
      }}
      restoreAction={{
        consequence:
          "A restored zone returns to its officers, and its permits apply again. Its flags stay withdrawn.",
      }}
    />
  );
}
