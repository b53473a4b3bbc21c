import type { ReactNode } from "react";

export default function ReportsScreen(): ReactNode {
  return null;
}
