import { Button, type ComboboxItem, Group, MultiSelect } from "@mantine/core";
import type { ReactNode } from "react";

import { type FieldProps, useField } from "./useField";

export function MultiSelectField({
  options,
  ...props
}: FieldProps & { options: ComboboxItem[] }): ReactNode {
  const { value = [], onChange, ...field } = useField<string[]>(props.name);
  const allValues = options.map((option) => option.value);
  const hasAll = value.length === allValues.length;

  return (
    <div>
      <MultiSelect
        {...field}
        {...props}
        searchable
        nothingFoundMessage="Nothing found"
        styles={{ pillsList: { maxHeight: 188, overflowY: "auto" } }}
        data={options}
        value={value}
        onChange={onChange}
      />
      {options.length > 1 && (
        <Group justify="flex-end" mt={4} mb={-12}>
          <Button
            variant="subtle"
            size="compact-sm"
            onClick={() => onChange(hasAll ? [] : allValues)}
          >
            {hasAll ? "Clear all" : "Select all"}
          </Button>
        </Group>
      )}
    </div>
  );
}
