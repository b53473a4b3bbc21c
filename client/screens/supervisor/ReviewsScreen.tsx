import type { ReactNode } from "react";

export default function ReviewsScreen(): ReactNode {
  return null;
}
