import { Text } from "@mantine/core";
import type { ReactNode } from "react";
import { FileText } from "react-feather";

import { formatMoney } from "@shared/format/money";
import { violationCodeEndpoints } from "@shared/schemas/console/violationCodes";
import type { ViolationCode } from "@shared/schemas/violationCodes";

import { CollectionPage } from "../components/collection/CollectionPage";
import { NumberField, SwitchField, TextAreaField, TextField } from "../components/form/inputFields";
import { MoneyField } from "../components/form/MoneyField";
import { MutedText } from "../components/table/cells";
import type { Column } from "../components/table/ItemTable";
import { StatusBadge } from "../components/ui/StatusBadge";

const COLUMNS: Column<ViolationCode>[] = [
  {
    header: "Code",
    width: 88,
    renderCell: ({ code }) => <StatusBadge tone="primary" label={code} />,
  },
  {
    header: "Description",
    renderCell: ({ description }) => (
      <Text fz={15} lineClamp={2}>
        {description}
      </Text>
    ),
  },
  {
    header: "Observation",
    renderCell: ({ observationMinutes }) =>
      observationMinutes ? `${observationMinutes} min` : <MutedText>None</MutedText>,
  },
  {
    header: "Amount",
    align: "right",
    renderCell: ({ amountMinor, currency }) => (
      <strong>{formatMoney(amountMinor, currency)}</strong>
    ),
  },
];

export function ViolationCodesPage(): ReactNode {
  return (
    <CollectionPage
      title="Violation codes"
      description="What officers can charge for, and how much."
      endpoints={violationCodeEndpoints}
      importEntity="violation-codes"
      columns={COLUMNS}
      searchLabel="Search by code or description"
      emptyState={{
        icon: FileText,
        title: "No violation codes yet",
        message:
          "Officers need at least one code to issue a charge. Import a CSV file, or add a code.",
      }}
      addLabel="Add code"
      describeItem={({ code }) => `code ${code}`}
      getNewValues={() => ({
        code: "",
        description: "",
        amountMinor: undefined,
        observationMinutes: null,
        appliesAtAllTimes: false,
        appliesWhenAuthorised: false,
      })}
      renderFields={() => (
        <>
          <TextField name="code" label="Code" data-autofocus />
          <TextAreaField
            name="description"
            label="Description"
            description="Printed on the ticket."
          />
          <MoneyField name="amountMinor" label="Amount" />
          <NumberField
            name="observationMinutes"
            label="Observation minutes (optional)"
            description="How long an officer must watch the vehicle before issuing."
          />
          <SwitchField
            name="appliesAtAllTimes"
            label="Applies at all times"
            description="Also outside a zone’s controlled hours, and while it is suspended."
          />
          <SwitchField
            name="appliesWhenAuthorised"
            label="No permit or payment excuses it"
            description="Such as a disabled bay or yellow lines. Charging an authorised vehicle then needs no review."
          />
        </>
      )}
      archiveAction={{
        consequence: "Officers cannot choose an archived code. Charges that used it do not change.",
      }}
      restoreAction={{
        consequence:
          "A restored code applies in every zone that has all codes. Add it to any other zone yourself.",
      }}
    />
  );
}
