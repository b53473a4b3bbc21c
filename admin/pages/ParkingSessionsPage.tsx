import { Switch, Text } from "@mantine/core";
import type { ReactNode } from "react";
import { CreditCard } from "react-feather";
import { useFormContext, useWatch } from "react-hook-form";

import { toTimestamp } from "@shared/rules/time";
import {
  type ConsolePaymentSession,
  paymentSessionEndpoints,
} from "@shared/schemas/console/authorisations";
import type { PaymentSessionValues } from "@shared/schemas/vehicleRecordValues";

import { VersionedCollectionPage } from "../components/collection/VersionedCollectionPage";
import { DateTimeField } from "../components/form/DateTimeField";
import { PlateField } from "../components/form/plateFields";
import { TimeZoneNote } from "../components/form/TimeZoneNote";
import { ZoneField } from "../components/form/zoneFields";
import { MutedText, PeriodCell, ValidityCell, ZonesCell } from "../components/table/cells";
import type { Column } from "../components/table/ItemTable";
import { PlateBadge } from "../components/ui/PlateBadge";

const COLUMNS: Column<ConsolePaymentSession>[] = [
  { header: "Plate", renderCell: ({ plate }) => <PlateBadge plate={plate} /> },
  { header: "Zone", renderCell: ({ zoneId }) => <ZonesCell zoneIds={[zoneId]} /> },
  {
    header: "Period",
    renderCell: ({ startedAt, paidUntil }) => (
      <PeriodCell start={startedAt} end={paidUntil} openEndLabel="until stopped" />
    ),
  },
  {
    header: "External ID",
    renderCell: ({ externalId }) =>
      externalId ? (
        <Text inherit ff="monospace" style={{ overflowWrap: "anywhere" }}>
          {externalId}
        </Text>
      ) : (
        <MutedText>None</MutedText>
      ),
  },
  {
    header: "Status",
    isCurrentOnly: true,
    renderCell: ({ zoneId, startedAt, paidUntil }) => (
      <ValidityCell zoneIds={[zoneId]} start={startedAt} end={paidUntil} />
    ),
  },
];

function getNewSession(): Partial<PaymentSessionValues> {
  return { plate: "", zoneId: undefined, startedAt: toTimestamp(Date.now()), paidUntil: undefined };
}

/** A session without an end must be chosen, so that an emptied date does not authorise for ever. */
function SessionEndFields(): ReactNode {
  const { setValue } = useFormContext();
  const isOpenEnded = useWatch({ name: "paidUntil" }) === null;
  return (
    <>
      <Switch
        size="md"
        label="Runs until it is stopped"
        checked={isOpenEnded}
        onChange={(event) =>
          setValue("paidUntil", event.target.checked ? null : "", { shouldDirty: true })
        }
      />
      {!isOpenEnded && (
        <DateTimeField name="paidUntil" label="Paid until" boundary="end" isRequired />
      )}
    </>
  );
}

export function ParkingSessionsPage(): ReactNode {
  return (
    <VersionedCollectionPage
      list="paymentSessions"
      title="Parking sessions"
      description="Parking that motorists have paid for."
      endpoints={paymentSessionEndpoints}
      isZoneRequired
      columns={COLUMNS}
      searchLabel="Search by plate, zone or external ID"
      emptyState={{
        icon: CreditCard,
        title: "No parking sessions yet",
        message:
          "Give your payment provider an API key and its sessions will appear here. You can also add one yourself.",
      }}
      addLabel="Add session"
      describeItem={(session) => `the session for ${session.plate}`}
      getNewValues={getNewSession}
      renderFields={() => (
        <>
          <PlateField />
          <ZoneField />
          <DateTimeField name="startedAt" label="Paid from" boundary="start" />
          <SessionEndFields />
          <TimeZoneNote />
        </>
      )}
      archiveAction={{
        consequence:
          "Officers no longer see an archived session. It is kept as evidence, and no money is refunded.",
      }}
    />
  );
}
