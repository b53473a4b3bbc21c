import { Avatar, Group } from "@mantine/core";
import type { ReactNode } from "react";

import { getInitials } from "@shared/format/text";

import { DetailText } from "./DetailText";

export function PersonSummary({ name, detail }: { name: string; detail?: string }): ReactNode {
  return (
    <Group gap="sm" wrap="nowrap">
      <Avatar color="primary" aria-hidden>
        {getInitials(name)}
      </Avatar>
      <DetailText title={name} detail={detail} />
    </Group>
  );
}
