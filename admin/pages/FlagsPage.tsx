import { Group, Stack, Text } from "@mantine/core";
import type { ReactNode } from "react";
import { Flag as FlagIcon, XCircle } from "react-feather";

import { QUEUE_OUTCOME_LABELS } from "@shared/format/queue";
import { joinDetails } from "@shared/format/text";
import { flagEndpoints } from "@shared/schemas/console/flags";
import type { Flag, QueueOutcome } from "@shared/schemas/queue";

import { CollectionPage } from "../components/collection/CollectionPage";
import { NumberField, TextField } from "../components/form/inputFields";
import { PlateField } from "../components/form/plateFields";
import { ZoneField } from "../components/form/zoneFields";
import { MutedText, TimeCell } from "../components/table/cells";
import type { Column } from "../components/table/ItemTable";
import { DetailText } from "../components/ui/DetailText";
import { PlateBadge } from "../components/ui/PlateBadge";
import { StatusBadge } from "../components/ui/StatusBadge";
import type { Tone } from "../theme/theme";

const OUTCOME_TONES: Record<QueueOutcome, Tone> = {
  charged: "danger",
  gone: "primary",
  authorised: "success",
};

function renderOutcome({
  outcome,
  outcomeReason,
  resolutionId,
  resolvedByName,
  resolvedAt,
}: Flag): ReactNode {
  if (outcome === null || resolvedAt === null) return <StatusBadge tone="warning" label="Open" />;
  return (
    <Stack gap={2}>
      {resolutionId === null ? (
        <StatusBadge tone="muted" label="Withdrawn" />
      ) : (
        <StatusBadge tone={OUTCOME_TONES[outcome]} label={QUEUE_OUTCOME_LABELS[outcome]} />
      )}
      <MutedText>
        {joinDetails(outcomeReason, resolvedByName)} · <TimeCell timestamp={resolvedAt} />
      </MutedText>
    </Stack>
  );
}

const COLUMNS: Column<Flag>[] = [
  { header: "Plate", renderCell: (flag) => <PlateBadge plate={flag.plate} /> },
  {
    header: "Reason",
    width: "28%",
    renderCell: (flag) => <DetailText title={flag.reason} detail={flag.zoneName} />,
  },
  { header: "Flagged", renderCell: (flag) => <TimeCell timestamp={flag.flaggedAt} /> },
  { header: "Outcome", renderCell: renderOutcome },
];

function renderFields(flag: Flag | undefined): ReactNode {
  return (
    <>
      <PlateField disabled={flag !== undefined} />
      <ZoneField disabled={flag !== undefined} />
      <TextField
        name="reason"
        label="Reason"
        description="Officers see this in their alert and their queue."
      />
      <Group grow align="flex-start" gap="sm">
        <NumberField name="lat" label="Latitude (optional)" inputMode="text" />
        <NumberField name="lng" label="Longitude (optional)" inputMode="text" />
      </Group>
      <Text size="sm" c="dimmed">
        {flag
          ? "To change the plate or the zone, withdraw this flag and add another."
          : "A position shows officers exactly where the vehicle is."}
      </Text>
    </>
  );
}

export function FlagsPage(): ReactNode {
  return (
    <CollectionPage
      title="Flags"
      description="Vehicles that you asked officers to check, and what they found."
      endpoints={flagEndpoints}
      isZoneRequired
      columns={COLUMNS}
      searchLabel="Search by plate, reason or zone"
      emptyState={{
        icon: FlagIcon,
        title: "No flags yet",
        message: "Flag a vehicle and the officers in its zone are alerted at once.",
      }}
      addLabel="Flag vehicle"
      describeItem={(flag) => `the flag for ${flag.plate}`}
      getNewValues={() => ({ plate: "", zoneId: undefined, reason: "", lat: null, lng: null })}
      renderFields={renderFields}
      isArchived={(flag) => flag.status !== "open"}
      archiveAction={{
        verb: "Withdraw",
        icon: XCircle,
        pastVerb: "Withdrew",
        consequence: "A withdrawn flag leaves the queue of every officer. This cannot be undone.",
      }}
    />
  );
}
