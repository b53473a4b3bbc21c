import type { ReactNode } from "react";

export default function VoidRequestScreen(): ReactNode {
  return null;
}
