import { Button, type ComboboxItem, Group, MultiSelect } from "@mantine/core";
import type { ReactNode } from "react";

import { NoOptions } from "./NoOptions";
import { type FieldProps, useField } from "./useField";

interface MultiSelectFieldProps extends FieldProps {
  options: ComboboxItem[];
  /** Replaces `description` when there are no options. */
  emptyDescription: string;
}

export function MultiSelectField({
  options,
  emptyDescription,
  ...props
}: MultiSelectFieldProps): ReactNode {
  const { value = [], onChange, ...field } = useField<string[]>(props.name);
  const allValues = options.map((option) => option.value);
  const hasAll = value.length === allValues.length;

  return (
    <div>
      <MultiSelect
        {...field}
        {...props}
        searchable
        nothingFoundMessage={<NoOptions />}
        {...(options.length === 0 && { disabled: true, description: emptyDescription })}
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
