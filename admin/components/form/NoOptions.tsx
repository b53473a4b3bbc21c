import type { ReactNode } from "react";

/** The content of an empty dropdown. ARIA requires a listbox to contain an option. */
export function NoOptions(): ReactNode {
  return (
    <span role="option" aria-selected={false} aria-disabled>
      Nothing found
    </span>
  );
}
