import { useState } from "react";

/** Returns whether `isSet` is true, or has been since the component mounted. */
export function useLatch(isSet: boolean): boolean {
  const [wasSet, setWasSet] = useState(isSet);
  if (isSet && !wasSet) setWasSet(true);
  return wasSet;
}
