import type { ReactNode } from "react";

export default function PhotoViewerScreen(): ReactNode {
  return null;
}
