import { Avatar } from "@mantine/core";
import type { ReactNode } from "react";

import { getInitials } from "@shared/format/text";

export function InitialsAvatar({ name }: { name: string }): ReactNode {
  return (
    <Avatar color="primary" aria-hidden>
      {getInitials(name)}
    </Avatar>
  );
}
