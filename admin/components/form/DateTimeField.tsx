import { Group, TextInput } from "@mantine/core";
import { type ReactNode, useState } from "react";

import { MAX_DAY, type PeriodBoundary } from "@shared/rules/localTime";

import { type FieldProps, useField } from "./useField";
import { useSession } from "../../hooks/useSession";
import { type DateTimeInput, parseDateTimeInput, toDateTimeInput } from "../../lib/dateTimeInput";

/**
 * A half-typed date or time reads as empty, which would save "no end date" or a whole day. This
 * value fails validation instead.
 */
const INCOMPLETE_VALUE = "incomplete";

/** A date and an optional time in the operator's time zone. Its value is a timestamp or null. */
export function DateTimeField({
  boundary,
  isRequired = false,
  ...props
}: FieldProps & { boundary: PeriodBoundary; isRequired?: boolean }): ReactNode {
  const { timeZone } = useSession().operator;
  const { value, onChange, error, ...field } = useField<string | null>(props.name);
  const [input, setInput] = useState(() => toDateTimeInput(value, boundary, timeZone));
  const [isIncomplete, setIsIncomplete] = useState({ day: false, time: false });

  function readInput(part: keyof DateTimeInput, element: HTMLInputElement): void {
    if (element.value === input[part] && element.validity.badInput === isIncomplete[part]) return;
    const nextInput = { ...input, [part]: element.value };
    const nextIsIncomplete = { ...isIncomplete, [part]: element.validity.badInput };
    setInput(nextInput);
    setIsIncomplete(nextIsIncomplete);
    onChange(
      nextIsIncomplete.day || nextIsIncomplete.time || (isRequired && nextInput.day === "")
        ? INCOMPLETE_VALUE
        : parseDateTimeInput(nextInput, boundary, timeZone),
    );
  }

  return (
    <Group align="flex-start" gap="sm">
      <TextInput
        {...field}
        {...props}
        type="date"
        max={MAX_DAY}
        flex="3 1 10rem"
        error={error && !isIncomplete.time && (input.day === "" ? "Enter a valid date" : error)}
        value={input.day}
        onChange={(event) => readInput("day", event.currentTarget)}
        // Typing part of a value into an empty input fires no change event.
        onKeyUp={(event) => readInput("day", event.currentTarget)}
      />
      <TextInput
        type="time"
        size="md"
        flex="2 1 9rem"
        label="Time (optional)"
        aria-label={`Time (optional) of the ${boundary}`}
        error={error && isIncomplete.time && "Complete or clear the time"}
        value={input.time}
        onChange={(event) => readInput("time", event.currentTarget)}
        onKeyUp={(event) => readInput("time", event.currentTarget)}
      />
    </Group>
  );
}
