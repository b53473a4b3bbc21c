import type { ReactNode } from "react";

export default function LookupScreen(): ReactNode {
  return null;
}
