import { Button, type ComboboxItem, Group, MultiSelect } from "@mantine/core";
import type { KeyboardEvent, ReactNode } from "react";

import { NoOptions } from "./NoOptions";
import { type FieldProps, useField } from "./useField";

interface MultiSelectFieldProps extends FieldProps {
  options: ComboboxItem[];
  /** Replaces `description` when there are no options. */
  emptyDescription?: string;
}

/** Holding Backspace to erase the search text would go on to remove the chosen values. */
function stopRepeatedBackspace(event: KeyboardEvent): void {
  if (event.key === "Backspace" && event.repeat) event.stopPropagation();
}

export function MultiSelectField({
  options,
  emptyDescription,
  ...props
}: MultiSelectFieldProps): ReactNode {
  const { value = [], onChange, ...field } = useField<string[]>(props.name);
  const allValues = options.map((option) => option.value);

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
        onKeyDownCapture={stopRepeatedBackspace}
      />
      {options.length > 1 && (
        <Group justify="flex-end" gap={4} mt={4} mb={-12}>
          {value.length > 0 && (
            <Button variant="subtle" size="compact-sm" onClick={() => onChange([])}>
              Clear all
            </Button>
          )}
          <Button variant="subtle" size="compact-sm" onClick={() => onChange(allValues)}>
            Select all
          </Button>
        </Group>
      )}
    </div>
  );
}
