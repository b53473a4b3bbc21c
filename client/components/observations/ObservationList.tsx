import type { ReactNode } from "react";

export function ObservationList(): ReactNode {
  return null;
}
