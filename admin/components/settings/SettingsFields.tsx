import { Anchor, SimpleGrid, Text } from "@mantine/core";
import { union } from "es-toolkit";
import type { ReactNode } from "react";

import type { OperatorDetails } from "@shared/schemas/console/operator";

import { NoticeFields } from "./NoticeFields";
import { OptionalTextField, SelectField, TextAreaField, TextField } from "../form/inputFields";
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
        <OptionalTextField
          type="url"
          name="paymentUrl"
          label="Payment page (optional)"
          description="Where motorists pay a charge. Without it, the portal asks them to contact you."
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
    </>
  );
}
