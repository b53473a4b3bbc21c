import type { ReactNode } from "react";

export default function LiveMapScreen(): ReactNode {
  return null;
}
