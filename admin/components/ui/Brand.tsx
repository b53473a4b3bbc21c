import { Group, Text } from "@mantine/core";
import type { ReactNode } from "react";

import logoUrl from "../../assets/logo.svg";

export function Brand(): ReactNode {
  return (
    <Group gap="sm" wrap="nowrap">
      <img src={logoUrl} alt="" width={40} height={40} />
      <Text fz={22} fw={700}>
        Kerbline
      </Text>
    </Group>
  );
}
