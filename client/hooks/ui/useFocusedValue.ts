import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

/** Returns `value` while the screen is focused, and its last such value while it is hidden. */
export function useFocusedValue<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && focusedValue !== value) setFocusedValue(value);
  return focusedValue;
}
