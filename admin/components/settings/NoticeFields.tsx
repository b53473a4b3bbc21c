import { Button, Group, Input, SimpleGrid } from "@mantine/core";
import type { ReactNode } from "react";
import { useFormContext } from "react-hook-form";

import { NOTICE_PRESETS } from "@shared/rules/noticePresets";

import { NumberField, SwitchField, TextAreaField, TextField } from "../form/inputFields";
import { SectionCard } from "../ui/SectionCard";

function PresetButtons(): ReactNode {
  const { setValue } = useFormContext();

  function applyPreset(preset: object): void {
    for (const [name, value] of Object.entries(preset)) {
      setValue(name, value, { shouldDirty: true });
    }
  }

  return (
    <Input.Wrapper
      size="md"
      label="Start from a preset"
      labelElement="div"
      description="It replaces the fields below. Have the result checked against the law where you operate."
    >
      <Group gap="xs" mt="xs">
        {Object.entries(NOTICE_PRESETS).map(([name, preset]) => (
          <Button key={name} variant="default" onClick={() => applyPreset(preset)}>
            {name}
          </Button>
        ))}
      </Group>
    </Input.Wrapper>
  );
}

export function NoticeFields(): ReactNode {
  return (
    <SectionCard title="Ticket">
      <PresetButtons />
      <TextField name="noticeFormat.title" label="Title" />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <NumberField name="discountPercent" label="Discount (optional)" rightSection="%" />
        <NumberField name="discountDays" label="Discount period (days)" />
      </SimpleGrid>
      <NumberField
        name="noticeFormat.paymentDays"
        label="Days to pay (optional)"
        description="Tickets then show a due date."
      />
      <SwitchField
        name="noticeFormat.countsIssueDay"
        label="Count the day of issue"
        description="As the first day of both periods."
      />
      <TextField
        name="noticeFormat.paymentInstructions"
        label="Payment instructions (optional)"
        description="Printed in bold below the amount."
      />
      <TextAreaField name="noticeWording" label="Notice wording" />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextField name="noticeFormat.zoneLabel" label="Label of the zone" />
        <TextField name="noticeFormat.issueTimeLabel" label="Label of the time" />
        <TextField name="noticeFormat.violationLabel" label="Label of the violation" />
        <TextField name="noticeFormat.amountLabel" label="Label of the amount" />
        <TextField name="noticeFormat.issuerLabel" label="Label of your address" />
      </SimpleGrid>
      <SwitchField
        name="noticeFormat.hasRegistrationFields"
        label="Registration expiry and VIN"
        description="Officers enter them if they are visible."
      />
    </SectionCard>
  );
}
