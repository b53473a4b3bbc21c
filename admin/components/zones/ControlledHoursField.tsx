import { Button, Chip, Group, Input, Paper, Stack } from "@mantine/core";
import type { ReactNode } from "react";
import { Trash2 } from "react-feather";
import { useFieldArray } from "react-hook-form";

import type { WeeklyPeriod, Zone } from "@shared/schemas/zones";

import { DAY_NAMES } from "../../lib/weeklyHours";
import { TextField } from "../form/inputFields";
import { useField } from "../form/useField";
import { IconButton } from "../ui/IconButton";

const NEW_PERIOD: WeeklyPeriod = { days: [1, 2, 3, 4, 5, 6], from: "08:00", to: "18:00" };

function PeriodFields({ name, onRemove }: { name: string; onRemove: () => void }): ReactNode {
  const { value: days = [], onChange, error } = useField<number[]>(`${name}.days`);

  return (
    <Paper p="md">
      <Stack gap="sm">
        <Chip.Group
          multiple
          value={days.map(String)}
          onChange={(values) => onChange(values.map(Number).sort())}
        >
          <Group gap={6}>
            {DAY_NAMES.map((dayName, index) => (
              <Chip key={dayName} value={String(index + 1)}>
                {dayName}
              </Chip>
            ))}
          </Group>
        </Chip.Group>
        {error && <Input.Error>{error}</Input.Error>}
        <Group align="flex-end" gap="sm" wrap="nowrap">
          <TextField name={`${name}.from`} label="From" type="time" flex={1} />
          <TextField name={`${name}.to`} label="Until" type="time" flex={1} />
          <IconButton icon={Trash2} label="Remove these hours" onClick={onRemove} />
        </Group>
      </Stack>
    </Paper>
  );
}

export function ControlledHoursField(): ReactNode {
  const { fields, append, remove } = useFieldArray<Pick<Zone, "controlledHours">>({
    name: "controlledHours",
  });

  return (
    <Input.Wrapper
      size="md"
      label="Controlled hours"
      labelElement="div"
      description={
        fields.length === 0
          ? "At all times."
          : "Parking is free outside these hours. An earlier “Until” is on the next day."
      }
    >
      <Stack gap="sm" mt="xs" align="stretch">
        {fields.map(({ id }, index) => (
          <PeriodFields key={id} name={`controlledHours.${index}`} onRemove={() => remove(index)} />
        ))}
        <Button variant="default" onClick={() => append(NEW_PERIOD)}>
          Add hours
        </Button>
      </Stack>
    </Input.Wrapper>
  );
}
