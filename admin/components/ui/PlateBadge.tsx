import { Text } from "@mantine/core";
import type { ReactNode } from "react";

export function PlateBadge({ plate }: { plate: string }): ReactNode {
  return (
    <Text
      span
      display="inline-block"
      px={8}
      py={2}
      bdrs="sm"
      bg="var(--plate)"
      c="var(--on-plate)"
      ff="monospace"
      fw={700}
      fz={15}
      lts={1}
      miw="max-content"
    >
      {plate}
    </Text>
  );
}
