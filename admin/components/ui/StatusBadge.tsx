import { Badge } from "@mantine/core";
import type { ReactNode } from "react";

import type { Tone } from "../../theme/theme";

export function StatusBadge({ tone, label }: { tone: Tone; label: string }): ReactNode {
  return (
    <Badge variant="light" color={tone} size="lg" tt="none" fw={600} lts={0} miw="max-content">
      {label}
    </Badge>
  );
}
