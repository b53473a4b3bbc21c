import { TextInput } from "@mantine/core";
import { type ReactNode, useState } from "react";

import { formatMoney, formatPlainAmount } from "@shared/format/money";
import { MAX_AMOUNT_MINOR } from "@shared/schemas/common";

import { type FieldProps, useField } from "./useField";
import { useSession } from "../../hooks/useSession";
import { parseAmountInput } from "../../lib/amountInput";

const EXAMPLE_AMOUNT_MINOR = 125_000;

/** Shows major units of `currency`, by default the operator's. Its value is in minor units. */
export function MoneyField({
  name,
  label,
  ...props
}: FieldProps & { currency?: string }): ReactNode {
  const { operator } = useSession();
  const { currency = operator.currency } = props;
  const { value, onChange, error, ...field } = useField<number | null>(name);
  const hasAmount = typeof value === "number";
  const [text, setText] = useState(hasAmount ? formatPlainAmount(value, currency) : "");
  const errorMessage = value
    ? `Enter at most ${formatMoney(MAX_AMOUNT_MINOR, currency)}`
    : `Enter an amount such as ${formatPlainAmount(EXAMPLE_AMOUNT_MINOR, currency)}`;

  function changeText(nextText: string): void {
    setText(nextText);
    onChange(parseAmountInput(nextText, currency));
  }

  return (
    <TextInput
      {...field}
      label={`${label} (${currency})`}
      inputMode="decimal"
      value={text}
      error={error && errorMessage}
      onChange={(event) => changeText(event.currentTarget.value)}
    />
  );
}
