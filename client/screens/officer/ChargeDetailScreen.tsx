import type { ReactNode } from "react";

export default function ChargeDetailScreen(): ReactNode {
  return null;
}
