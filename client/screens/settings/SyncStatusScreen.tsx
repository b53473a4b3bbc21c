import type { ReactNode } from "react";

export default function SyncStatusScreen(): ReactNode {
  return null;
}
