import type { ReactNode } from "react";

export function FlagNotificationRouter(): ReactNode {
  return null;
}
