import { Paper, Stack } from "@mantine/core";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { buildTicket, type TicketCharge } from "@shared/rules/ticket";
import { toTimestamp } from "@shared/rules/time";
import { discountDaysSchema, discountPercentSchema } from "@shared/schemas/accounts";
import type { OperatorDetails, OperatorSettings } from "@shared/schemas/console/operator";

import { TicketBlockView } from "./TicketBlockView";
import { useNow } from "../../hooks/useNow";

const SPECIMEN_CHARGE = {
  id: "5d1c7a52-9e04-4b36-8f7d-2a6c90e3b418",
  plate: "SPECIMEN",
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
  const settings = { ...operator, ...useWatch<OperatorSettings>() };
  const ticket = buildTicket(
    {
      ...SPECIMEN_CHARGE,
      issuedAt: toTimestamp(useNow()),
      currency: settings.currency,
      discountPercent: discountPercentSchema.safeParse(settings.discountPercent).data ?? null,
      discountDays: discountDaysSchema.safeParse(settings.discountDays).data ?? null,
    },
    { ...settings, portalUrl: settings.portalUrl ?? operator.defaultPortalUrl },
  );

  return (
    <Paper
      component="section"
      aria-label="Ticket preview"
      w={340}
      pos="sticky"
      top="calc(var(--app-shell-header-offset) + 1rem)"
      p="lg"
      radius="sm"
      bg="var(--paper)"
      c="var(--on-paper)"
    >
      <Stack gap={8} style={{ overflowWrap: "anywhere", whiteSpace: "pre-line" }}>
        {ticket.map((block, index) => (
          <TicketBlockView key={index} block={block} />
        ))}
      </Stack>
    </Paper>
  );
}
