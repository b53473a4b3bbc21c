import { useWindowEvent } from "@mantine/hooks";
import { type Blocker, useBlocker } from "react-router";

/** While `isDirty`, blocks navigation, and makes the browser ask before it closes or reloads the tab. */
export function useUnsavedChangesBlocker(isDirty: boolean): Blocker {
  useWindowEvent("beforeunload", (event) => {
    if (isDirty) event.preventDefault();
  });
  return useBlocker(isDirty);
}
