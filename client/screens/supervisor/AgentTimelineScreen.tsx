import type { ReactNode } from "react";

export default function AgentTimelineScreen(): ReactNode {
  return null;
}
