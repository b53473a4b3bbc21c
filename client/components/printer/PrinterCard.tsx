import type { ReactNode } from "react";

export function PrinterCard(): ReactNode {
  return null;
}
