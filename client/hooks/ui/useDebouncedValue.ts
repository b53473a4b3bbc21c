import { useEffect, useState } from "react";

import { useServices } from "@/context/RuntimeContext";

/** Returns the first `value` at once, and a later one when it has not changed for `delayMs`. */
export function useDebouncedValue<Value>(value: Value, delayMs: number): Value {
  const { deviceClock } = useServices();
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(
    () => deviceClock.startTimer(() => setDebouncedValue(value), delayMs),
    [deviceClock, value, delayMs],
  );

  return debouncedValue;
}
