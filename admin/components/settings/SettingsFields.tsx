import { SimpleGrid } from "@mantine/core";
import { union } from "es-toolkit";
import type { ReactNode } from "react";

import { useSession } from "../../hooks/useSession";
import {
  NumberField,
  OptionalUrlField,
  SelectField,
  TextAreaField,
  TextField,
} from "../form/inputFields";
import { SectionCard } from "../ui/SectionCard";

const CURRENCIES = Intl.supportedValuesOf("currency");
const TIME_ZONES = Intl.supportedValuesOf("timeZone");

export function SettingsFields(): ReactNode {
  const { timeZone } = useSession().operator;
  return (
    <>
      <SectionCard title="Operator">
        <TextField name="name" label="Name" />
        <TextAreaField
          name="postalAddress"
          label="Postal address"
          description="Printed on each ticket as the creditor's address."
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
      <SectionCard title="Ticket">
        <SimpleGrid cols={{ base: 1, xs: 2 }}>
          <NumberField name="discountPercent" label="Discount (%)" />
          <NumberField name="discountDays" label="If paid within (days)" />
        </SimpleGrid>
        <TextAreaField
          name="noticeWording"
          label="Notice wording"
          description="Check it against the law where you operate."
        />
      </SectionCard>
      <SectionCard title="Motorists">
        <OptionalUrlField
          name="paymentUrl"
          label="Payment page (optional)"
          description="The web address where motorists pay a charge."
        />
        <OptionalUrlField
          name="portalUrl"
          label="Your own portal (optional)"
          description="Leave this empty to use Kerbline's motorist portal."
        />
      </SectionCard>
    </>
  );
}
