import type { ReactNode } from "react";

export default function PrintTicketScreen(): ReactNode {
  return null;
}
