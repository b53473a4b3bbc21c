import type { ReactNode } from "react";

export default function AgentRouteScreen(): ReactNode {
  return null;
}
