const DECIMAL_NUMBER = /^[-+]?(\d+[.,]?\d*|[.,]\d+)$/;

/** `1,000` is one thousand in some locales and one in others. */
const AMBIGUOUS_COMMA = /,\d{3}$/;

/** Reads `7`, `7.5` or `-7,5`. Blank text is null, and any other text is NaN, which no schema accepts. */
export function parseNumberInput(text: string): number | null {
  const trimmedText = text.trim().replace("−", "-");
  if (trimmedText === "") return null;
  if (!DECIMAL_NUMBER.test(trimmedText) || AMBIGUOUS_COMMA.test(trimmedText)) return NaN;
  return Number(trimmedText.replace(",", "."));
}
