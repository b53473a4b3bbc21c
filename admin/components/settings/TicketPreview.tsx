import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { getCurrentTerms } from "@shared/rules/noticeTerms";
import { buildTicket, type TicketCharge } from "@shared/rules/ticket";
import { toTimestamp } from "@shared/rules/time";
import { discountDaysSchema, discountPercentSchema } from "@shared/schemas/accounts";
import type { OperatorDetails, OperatorSettings } from "@shared/schemas/console/operator";
import { noticeFormatSchema } from "@shared/schemas/noticeFormat";

import { useNow } from "../../hooks/useNow";
import { TicketPaper } from "../charges/TicketPaper";

const SPECIMEN_CHARGE = {
  id: "5d1c7a52-9e04-4b36-8f7d-2a6c90e3b418",
  plate: "SPECIMEN",
  kind: "charge",
  location: "Bay 12",
  officerNumber: "101",
  make: "Ford",
  model: "Focus",
  colour: "blue",
  zoneName: "High Street",
  violationCode: "01",
  violationDescription: "No valid payment",
  amountMinor: 7000,
  observedFrom: null,
  printCount: 0,
} satisfies Partial<TicketCharge>;

/** A specimen ticket with the values that are in the settings form now. */
export function TicketPreview({ operator }: { operator: OperatorDetails }): ReactNode {
  // Without `compute`, the result's type would make every field optional.
  const values = useWatch({
    compute: (formValues: OperatorSettings) => structuredClone(formValues),
  });
  const paymentDays =
    noticeFormatSchema.shape.paymentDays.safeParse(values.noticeFormat.paymentDays).data ?? null;
  const settings = {
    ...operator,
    ...values,
    noticeFormat: { ...values.noticeFormat, paymentDays },
    portalUrl: values.portalUrl ?? operator.defaultPortalUrl,
  };
  const ticket = buildTicket(
    {
      ...SPECIMEN_CHARGE,
      issuedAt: toTimestamp(useNow()),
      region: settings.defaultRegion,
      terms: getCurrentTerms(settings),
      currency: settings.currency,
      discountPercent: discountPercentSchema.safeParse(settings.discountPercent).data ?? null,
      discountDays: discountDaysSchema.safeParse(settings.discountDays).data ?? null,
    },
    settings,
  );

  return (
    <TicketPaper ticket={ticket} pos="sticky" top="calc(var(--app-shell-header-offset) + 1rem)" />
  );
}
