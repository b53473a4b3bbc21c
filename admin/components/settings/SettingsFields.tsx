import { Anchor, SimpleGrid, Text } from "@mantine/core";
import { union } from "es-toolkit";
import type { ReactNode } from "react";

import type { OperatorDetails } from "@shared/schemas/console/operator";

import { NoticeFields } from "./NoticeFields";
import { DateTimeField } from "../form/DateTimeField";
import {
  NumberField,
  OptionalTextField,
  SelectField,
  SwitchField,
  TextAreaField,
  TextField,
} from "../form/inputFields";
import { BreakableText } from "../ui/BreakableText";
import { SectionCard } from "../ui/SectionCard";

const CURRENCIES = Intl.supportedValuesOf("currency");
const TIME_ZONES = Intl.supportedValuesOf("timeZone");

export function SettingsFields({ operator }: { operator: OperatorDetails }): ReactNode {
  const { timeZone, defaultPortalUrl } = operator;
  return (
    <>
      <SectionCard title="Operator">
        <TextField name="name" label="Name" />
        <TextAreaField
          name="postalAddress"
          label="Postal address"
          description="Printed on each ticket."
        />
        <SelectField
          name="timeZone"
          label="Time zone"
          description="Used for printed times, days and reports."
          data={union([timeZone], TIME_ZONES)}
        />
        <SimpleGrid cols={{ base: 1, xs: 2 }}>
          <SelectField name="currency" label="Currency" data={CURRENCIES} />
          <TextField name="defaultRegion" label="Default plate region" />
        </SimpleGrid>
      </SectionCard>
      <NoticeFields />
      <SectionCard title="Motorists">
        <SimpleGrid cols={{ base: 1, xs: 2 }}>
          <TextField type="tel" name="contactPhone" label="Telephone (optional)" />
          <OptionalTextField type="email" name="contactEmail" label="Contact email (optional)" />
        </SimpleGrid>
        <OptionalTextField
          type="url"
          name="paymentUrl"
          label="Payment page (optional)"
          description="Where motorists pay. The portal fills in {reference}, {plate} and {amount}. Without a page, it asks them to contact you."
        />
        <OptionalTextField
          type="url"
          name="portalUrl"
          label="Your own portal (optional)"
          description="Tickets then send motorists here to view or dispute a charge."
        />
        <Text size="sm" c="dimmed" style={{ overflowWrap: "anywhere" }}>
          Without one, tickets use your Kerbline portal:{" "}
          <Anchor href={defaultPortalUrl} target="_blank" underline="always" inherit>
            <BreakableText text={defaultPortalUrl} />
          </Anchor>
        </Text>
      </SectionCard>
      <SectionCard title="Disputes">
        <TextAreaField
          name="appealInstructions"
          label="How to appeal further"
          description="Every rejection includes this, with any appeal code."
        />
        <SwitchField
          name="holdsDiscountInDispute"
          label="Hold the discount during a dispute"
          description="A rejection then restarts the discount period."
        />
      </SectionCard>
      {operator.paymentsRecordedFrom && (
        <SectionCard title="Unpaid charges">
          <DateTimeField
            name="paymentsRecordedFrom"
            label="Track charges issued from"
            boundary="start"
            isRequired
          />
          <TextField
            name="overdueInstruction"
            label="Instruction to officers (optional)"
            description="Shown when they check a vehicle with several overdue charges."
          />
          <NumberField name="overdueThreshold" label="Overdue charges before it is shown" />
        </SectionCard>
      )}
      <SectionCard title="Retention">
        <SimpleGrid cols={{ base: 1, xs: 2 }}>
          <NumberField
            name="locationRetentionDays"
            label="Officers' routes (days)"
            placeholder="For ever"
          />
          <NumberField
            name="chargeRetentionDays"
            label="Closed charges (days)"
            placeholder="For ever"
          />
        </SimpleGrid>
        <Text size="sm" c="dimmed">
          Older records are erased for good, with their photos. Unpaid charges, open disputes and
          reviews, and report totals are kept.
        </Text>
      </SectionCard>
    </>
  );
}
