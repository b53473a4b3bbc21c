import type { ReactNode } from "react";

export default function DisputesScreen(): ReactNode {
  return null;
}
