import type { ReactNode } from "react";

export default function DisputeDetailScreen(): ReactNode {
  return null;
}
