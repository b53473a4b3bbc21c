import type { ReactNode } from "react";
import { Map } from "react-feather";

import { formatCount, joinDetails } from "@shared/format/text";
import { type ConsoleZone, zoneEndpoints } from "@shared/schemas/console/zones";
import { DEFAULT_GRACE_PERIOD_MINUTES } from "@shared/schemas/zones";

import { CollectionPage } from "../components/collection/CollectionPage";
import { AllOrSomeField } from "../components/form/AllOrSomeField";
import { NumberField, SwitchField, TagsField, TextField } from "../components/form/inputFields";
import { MultiSelectField } from "../components/form/MultiSelectField";
import { MutedText, ShortList } from "../components/table/cells";
import type { Column } from "../components/table/ItemTable";
import { StatusBadge } from "../components/ui/StatusBadge";
import { ArchivedNameNotice } from "../components/zones/ArchivedNameNotice";
import { ControlledHoursField } from "../components/zones/ControlledHoursField";
import { ShapeField } from "../components/zones/ShapeField";
import { ZoneDependentList } from "../components/zones/ZoneDependentList";
import { ZoneSummary } from "../components/zones/ZoneSummary";
import { useSession } from "../hooks/useSession";
import { formatWeeklyPeriod } from "../lib/weeklyHours";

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
  {
    header: "Controlled",
    renderCell: ({ controlledHours, maxStayMinutes, gracePeriodMinutes }) => (
      <>
        <div>{controlledHours.map(formatWeeklyPeriod).join("; ") || "At all times"}</div>
        <MutedText>
          {joinDetails(
            maxStayMinutes !== null && `Stay ${maxStayMinutes} min`,
            `Grace ${gracePeriodMinutes} min`,
          )}
        </MutedText>
      </>
    ),
  },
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
        controlledHours: [],
        maxStayMinutes: null,
        isStayFree: false,
        locations: [],
        dailyVisitTarget: null,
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
          <ControlledHoursField />
          <NumberField
            name="maxStayMinutes"
            label="Maximum stay in minutes (optional)"
            description="Checking a vehicle without a permit then starts timing it."
          />
          <SwitchField
            name="isStayFree"
            label="The maximum stay is free"
            description="Patrol doesn’t stop for an unpaid vehicle within it."
          />
          <TagsField
            name="locations"
            label="Streets or bays (optional)"
            description="Officers choose one to print on the ticket. Press Enter after each."
          />
          <NumberField
            name="dailyVisitTarget"
            label="Visits a day (optional)"
            description="The target in the coverage report."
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
