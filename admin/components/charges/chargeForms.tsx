import { Text } from "@mantine/core";
import type { ReactNode } from "react";
import { z } from "zod";

import { toTimestamp } from "@shared/rules/time";
import { noteRequestSchema } from "@shared/schemas/chargeNotes";
import { cancellationSchema } from "@shared/schemas/charges";
import { type ChargeEvidence, recordPaymentEndpoint } from "@shared/schemas/console/charges";

import { useNow } from "../../hooks/useNow";
import { callEndpoint } from "../../lib/api";
import { chargeEndpoints } from "../../lib/charges";
import { DateTimeField } from "../form/DateTimeField";
import { FormDrawer } from "../form/FormDrawer";
import { SwitchField, TextAreaField } from "../form/inputFields";
import { MoneyField } from "../form/MoneyField";

export interface ChargeFormProps {
  evidence: ChargeEvidence;
  /** The same for every attempt, so that a retry stores nothing twice. */
  id: string;
  onSaved: () => void;
  onClose: () => void;
}

export function NoteForm({ evidence: { charge }, id, ...drawerProps }: ChargeFormProps): ReactNode {
  const at = toTimestamp(useNow());

  return (
    <FormDrawer
      {...drawerProps}
      title="Add note"
      submitLabel="Save note"
      schema={noteRequestSchema}
      defaultValues={{ id, at, text: "" }}
      saveValues={(body) => callEndpoint(chargeEndpoints.addNote, { params: charge, body })}
    >
      <TextAreaField
        name="text"
        label="Note"
        description="The motorist doesn't see it. It can't be changed later."
        data-autofocus
      />
    </FormDrawer>
  );
}

const paymentFormSchema = recordPaymentEndpoint.body.extend({ isRefund: z.boolean() });

export function PaymentForm({
  evidence: { charge },
  id,
  ...drawerProps
}: ChargeFormProps): ReactNode {
  const paidAt = toTimestamp(useNow());
  const { balanceMinor, refundDueMinor } = charge;

  return (
    <FormDrawer
      {...drawerProps}
      title="Record payment"
      submitLabel="Save payment"
      schema={paymentFormSchema}
      defaultValues={{
        id,
        paidAt,
        amountMinor: refundDueMinor || balanceMinor || undefined,
        isRefund: refundDueMinor > 0,
      }}
      saveValues={({ isRefund, amountMinor, ...payment }) =>
        callEndpoint(recordPaymentEndpoint, {
          params: charge,
          body: { ...payment, amountMinor: isRefund ? -amountMinor : amountMinor },
        })
      }
    >
      <MoneyField name="amountMinor" label="Amount" currency={charge.currency} />
      <DateTimeField name="paidAt" label="Paid on" boundary="start" isRequired />
      <SwitchField name="isRefund" label="This is a refund to the motorist" />
      <Text size="sm" c="dimmed">
        The discount depends on when the money was paid, not on when you record it.
      </Text>
    </FormDrawer>
  );
}

export function CancellationForm({
  evidence: { charge },
  id,
  ...drawerProps
}: ChargeFormProps): ReactNode {
  return (
    <FormDrawer
      {...drawerProps}
      title="Cancel charge"
      submitLabel="Confirm cancellation"
      closeLabel="Go back"
      schema={cancellationSchema}
      defaultValues={{ id, note: "" }}
      saveValues={(body) => callEndpoint(chargeEndpoints.cancel, { params: charge, body })}
    >
      <TextAreaField
        name="note"
        label="Reason"
        description="This is final, and closes any dispute or review. The motorist doesn't see the reason."
        data-autofocus
      />
    </FormDrawer>
  );
}
