import { NumberInput } from "@mantine/core";
import type { ReactNode } from "react";

import { getMinorDigitCount } from "@shared/format/money";
import { MAX_AMOUNT_MINOR } from "@shared/schemas/common";

import { type FieldProps, useField } from "./useField";
import { useSession } from "../../hooks/useSession";

/** Shows major units of the operator's currency. Its value is in minor units. */
export function MoneyField({ name, label }: FieldProps): ReactNode {
  const { currency } = useSession().operator;
  const { value, onChange, ...field } = useField<number | null>(name);
  const digitCount = getMinorDigitCount(currency);
  const minorUnitsPerMajor = 10 ** digitCount;

  return (
    <NumberInput
      {...field}
      label={`${label} (${currency})`}
      hideControls
      allowNegative={false}
      decimalScale={digitCount}
      fixedDecimalScale
      max={MAX_AMOUNT_MINOR / minorUnitsPerMajor}
      clampBehavior="strict"
      defaultValue={typeof value === "number" ? value / minorUnitsPerMajor : ""}
      onValueChange={({ floatValue }) =>
        onChange(floatValue === undefined ? null : Math.round(floatValue * minorUnitsPerMajor))
      }
    />
  );
}
