import type { ReactNode } from "react";

export default function SweepScreen(): ReactNode {
  return null;
}
