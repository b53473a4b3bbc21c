import type { ReactNode } from "react";

export default function PrinterScreen(): ReactNode {
  return null;
}
