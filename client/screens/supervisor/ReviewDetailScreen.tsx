import type { ReactNode } from "react";

export default function ReviewDetailScreen(): ReactNode {
  return null;
}
