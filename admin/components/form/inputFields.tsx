import {
  NumberInput,
  type NumberInputProps,
  Select,
  type SelectProps,
  Switch,
  Textarea,
  TextInput,
  type TextInputProps,
} from "@mantine/core";
import type { ReactNode } from "react";

import { NoOptions } from "./NoOptions";
import { type FieldProps, useField } from "./useField";

export function TextField(props: FieldProps & TextInputProps): ReactNode {
  const { value, onChange, ...field } = useField<string>(props.name);
  return (
    <TextInput
      autoComplete="off"
      {...field}
      {...props}
      value={value ?? ""}
      onChange={(event) => onChange(event.target.value)}
    />
  );
}

/** Its value is null while it is empty. */
export function OptionalUrlField(props: FieldProps): ReactNode {
  const { value, onChange, ...field } = useField<string | null>(props.name);
  return (
    <TextInput
      {...field}
      {...props}
      type="url"
      value={value ?? ""}
      onChange={(event) => onChange(event.target.value || null)}
    />
  );
}

export function TextAreaField(props: FieldProps): ReactNode {
  const { value, onChange, ...field } = useField<string>(props.name);
  return (
    <Textarea
      {...field}
      {...props}
      autosize
      minRows={2}
      value={value ?? ""}
      onChange={(event) => onChange(event.target.value)}
    />
  );
}

/** Its value is null while it is empty. By default it takes whole numbers from zero. */
export function NumberField(props: FieldProps & NumberInputProps): ReactNode {
  const { value, onChange, ...field } = useField<number | null>(props.name);
  return (
    <NumberInput
      hideControls
      allowDecimal={false}
      allowNegative={false}
      {...field}
      {...props}
      defaultValue={value ?? ""}
      onValueChange={({ floatValue }) => onChange(floatValue ?? null)}
    />
  );
}

export function SelectField(props: FieldProps & SelectProps): ReactNode {
  const { value, ...field } = useField<string | null>(props.name);
  return (
    <Select
      searchable
      allowDeselect={false}
      nothingFoundMessage={<NoOptions />}
      {...field}
      {...props}
      value={value ?? null}
    />
  );
}

export function SwitchField(props: FieldProps): ReactNode {
  const { value, onChange, ...field } = useField<boolean>(props.name);
  return (
    <Switch
      {...field}
      {...props}
      checked={value ?? false}
      onChange={(event) => onChange(event.target.checked)}
    />
  );
}
