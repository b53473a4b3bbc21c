import { type RefCallBack, useController } from "react-hook-form";

export interface FieldProps {
  name: string;
  label: string;
  description?: string;
  disabled?: boolean;
}

interface InputProps<Value> {
  ref: RefCallBack;
  value: Value | undefined;
  onChange: (value: Value) => void;
  onBlur: () => void;
  error: string | undefined;
  size: "md";
}

/** Returns the props that connect a Mantine input to the field `name` of the enclosing `Form`. */
export function useField<Value>(name: string): InputProps<Value> {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<Record<string, unknown>>({ name });
  return {
    ref,
    value: value as Value | undefined,
    onChange,
    onBlur,
    error: fieldState.error?.message,
    size: "md",
  };
}
