import { Text } from "@mantine/core";
import type { ReactNode } from "react";

import { useSession } from "../../hooks/useSession";

export function TimeZoneNote(): ReactNode {
  const { timeZone } = useSession().operator;
  return (
    <Text size="sm" c="dimmed">
      Times are in {timeZone}. A date without a time covers that whole day.
    </Text>
  );
}
