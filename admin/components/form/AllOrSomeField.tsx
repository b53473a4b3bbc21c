import { Switch } from "@mantine/core";
import type { ReactNode } from "react";
import { useFormContext } from "react-hook-form";

import { type FieldProps, useField } from "./useField";

interface AllOrSomeFieldProps extends FieldProps {
  /** The field that `children` edits. It is emptied when the switch is turned on. */
  listName: string;
  children: ReactNode;
}

/** A switch for "all, including later ones". While it is off, `children` chooses some. */
export function AllOrSomeField({ listName, children, ...props }: AllOrSomeFieldProps): ReactNode {
  const { setValue } = useFormContext();
  const { value = false, onChange, ...field } = useField<boolean>(props.name);

  function changeChoice(isAll: boolean): void {
    if (isAll) setValue(listName, [], { shouldDirty: true });
    onChange(isAll);
  }

  return (
    <>
      <Switch
        {...field}
        {...props}
        checked={value}
        onChange={(event) => changeChoice(event.target.checked)}
      />
      {!value && children}
    </>
  );
}
