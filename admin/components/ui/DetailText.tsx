import { Box, Text } from "@mantine/core";
import type { ReactNode } from "react";

/** A line of strong text, with a muted line below it. */
export function DetailText({ title, detail }: { title: string; detail?: ReactNode }): ReactNode {
  return (
    <Box flex={1} miw={0}>
      <Text fz={15} fw={600} lh={1.4}>
        {title}
      </Text>
      {detail && (
        <Text size="sm" c="dimmed">
          {detail}
        </Text>
      )}
    </Box>
  );
}
