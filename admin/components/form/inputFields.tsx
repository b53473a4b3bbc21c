import {
  Select,
  type SelectProps,
  Switch,
  TagsInput,
  Textarea,
  TextInput,
  type TextInputProps,
} from "@mantine/core";
import { type ReactNode, useState } from "react";

import { NoOptions } from "./NoOptions";
import { type FieldProps, useField } from "./useField";
import { parseNumberInput } from "../../lib/numberInput";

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
export function OptionalTextField(props: FieldProps & TextInputProps): ReactNode {
  const { value, onChange, ...field } = useField<string | null>(props.name);
  return (
    <TextInput
      {...field}
      {...props}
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

/**
 * Its value is null while it is empty. It accepts every key and leaves refusal to the schema,
 * because an input that ignores a key turns `7.5` into 75.
 */
export function NumberField(props: FieldProps & TextInputProps): ReactNode {
  const { value = null, onChange, ...field } = useField<number | null>(props.name);
  const [typedText, setTypedText] = useState("");
  const isTypedValue = Object.is(parseNumberInput(typedText), value);

  function changeText(text: string): void {
    setTypedText(text);
    onChange(parseNumberInput(text));
  }

  return (
    <TextInput
      inputMode="numeric"
      autoComplete="off"
      {...field}
      {...props}
      value={isTypedValue ? typedText : String(value ?? "")}
      onChange={(event) => changeText(event.target.value)}
    />
  );
}

export function SelectField(props: FieldProps & SelectProps): ReactNode {
  const { value, ...field } = useField<string | null>(props.name);
  return (
    <Select
      searchable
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

export function TagsField(props: FieldProps): ReactNode {
  const { value = [], ...field } = useField<string[]>(props.name);
  return <TagsInput splitChars={[]} {...field} {...props} value={value} />;
}
