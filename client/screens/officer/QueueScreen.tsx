import type { ReactNode } from "react";

export default function QueueScreen(): ReactNode {
  return null;
}
