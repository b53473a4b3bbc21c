import type { ReactNode } from "react";
import { CreditCard } from "react-feather";

import { toTimestamp } from "@shared/rules/time";
import type { PaymentSession } from "@shared/schemas/authorisations";
import { paymentSessionEndpoints } from "@shared/schemas/console/authorisations";
import type { PaymentSessionValues } from "@shared/schemas/vehicleRecordValues";

import { CollectionPage } from "../components/collection/CollectionPage";
import { DateTimeField } from "../components/form/DateTimeField";
import { PlateField } from "../components/form/plateFields";
import { TimeZoneNote } from "../components/form/TimeZoneNote";
import { ZoneField } from "../components/form/zoneFields";
import { MutedText, TimeCell, ValidityCell, ZonesCell } from "../components/table/cells";
import type { Column } from "../components/table/ItemTable";
import { PlateBadge } from "../components/ui/PlateBadge";

const COLUMNS: Column<PaymentSession>[] = [
  { header: "Plate", renderCell: (payment) => <PlateBadge plate={payment.plate} /> },
  { header: "Zone", renderCell: (payment) => <ZonesCell zoneIds={[payment.zoneId]} /> },
  { header: "Paid from", renderCell: (payment) => <TimeCell timestamp={payment.startedAt} /> },
  {
    header: "Paid until",
    renderCell: ({ paidUntil }) =>
      paidUntil ? (
        <TimeCell timestamp={paidUntil} boundary="end" />
      ) : (
        <MutedText>Until stopped</MutedText>
      ),
  },
  {
    header: "Status",
    renderCell: (payment) => <ValidityCell start={payment.startedAt} end={payment.paidUntil} />,
  },
];

function getNewPayment(): Partial<PaymentSessionValues> {
  return { plate: "", zoneId: undefined, startedAt: toTimestamp(Date.now()), paidUntil: undefined };
}

export function ParkingSessionsPage(): ReactNode {
  return (
    <CollectionPage
      title="Payments"
      description="Parking that motorists have paid for."
      endpoints={paymentSessionEndpoints}
      isZoneRequired
      columns={COLUMNS}
      searchLabel="Search by plate or zone"
      emptyState={{
        icon: CreditCard,
        title: "No payments yet",
        message:
          "Give your payment provider an API key and its payments will appear here. You can also add one yourself.",
      }}
      addLabel="Add payment"
      describeItem={(payment) => `the payment for ${payment.plate}`}
      getNewValues={getNewPayment}
      renderFields={() => (
        <>
          <PlateField />
          <ZoneField />
          <DateTimeField name="startedAt" label="Paid from" boundary="start" />
          <DateTimeField name="paidUntil" label="Paid until" boundary="end" />
          <TimeZoneNote />
        </>
      )}
      archiveAction={{
        consequence:
          "Officers will no longer see this payment. The record is kept as evidence, and no money is refunded.",
      }}
    />
  );
}
