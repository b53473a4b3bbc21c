import { useEffect, useState } from "react";

/** Returns the focus to its opener when a dialog unmounts. Mantine does so only for a mounted one. */
export function useFocusRestoration(): void {
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      if (opener instanceof HTMLElement) opener.focus();
    },
    [opener],
  );
}
