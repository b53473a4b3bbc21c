import type { ReactNode } from "react";

export function DraftBanner(): ReactNode {
  return null;
}
