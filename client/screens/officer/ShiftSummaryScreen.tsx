import type { ReactNode } from "react";

export default function ShiftSummaryScreen(): ReactNode {
  return null;
}
