import { Group, TextInput } from "@mantine/core";
import { type ReactNode, useState } from "react";

import { type FieldProps, useField } from "./useField";
import { useSession } from "../../hooks/useSession";
import {
  type DateTimeInput,
  parseDateTimeInput,
  type PeriodBoundary,
  toDateTimeInput,
} from "../../lib/dateTimeInput";

/** Fails validation, whereas null would save a half-typed end date as "no end date". */
const INCOMPLETE_DATE = "incomplete";

/** A date and an optional time in the operator's time zone. Its value is a timestamp or null. */
export function DateTimeField({
  boundary,
  ...props
}: FieldProps & { boundary: PeriodBoundary }): ReactNode {
  const { timeZone } = useSession().operator;
  const { value, onChange, error, ...field } = useField<string | null>(props.name);
  const [input, setInput] = useState(() => toDateTimeInput(value, boundary, timeZone));

  function changeInput(nextInput: DateTimeInput, isIncomplete: boolean): void {
    setInput(nextInput);
    onChange(isIncomplete ? INCOMPLETE_DATE : parseDateTimeInput(nextInput, boundary, timeZone));
  }

  function changeDay({ currentTarget }: { currentTarget: HTMLInputElement }): void {
    changeInput({ ...input, day: currentTarget.value }, currentTarget.validity.badInput);
  }

  return (
    <Group align="flex-start" gap="sm" wrap="nowrap">
      <TextInput
        {...field}
        {...props}
        type="date"
        max="9999-12-31"
        flex={3}
        error={error && (input.day === "" ? "Enter a valid date" : error)}
        value={input.day}
        onChange={changeDay}
        // Typing part of a date into an empty input fires no change event.
        onKeyUp={input.day === "" ? changeDay : undefined}
      />
      <TextInput
        type="time"
        size="md"
        flex={2}
        label="Time (optional)"
        aria-label={`Time (optional) of the ${boundary}`}
        value={input.time}
        onChange={(event) =>
          changeInput({ ...input, time: event.target.value }, value === INCOMPLETE_DATE)
        }
      />
    </Group>
  );
}
