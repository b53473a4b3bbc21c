import type { ReactNode } from "react";

export default function IssueChargeScreen(): ReactNode {
  return null;
}
