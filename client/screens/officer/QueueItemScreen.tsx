import type { ReactNode } from "react";

export default function QueueItemScreen(): ReactNode {
  return null;
}
