import type { ReactNode } from "react";

export default function DataCollectionScreen(): ReactNode {
  return null;
}
