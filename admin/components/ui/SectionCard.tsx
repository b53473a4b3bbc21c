import { Group, Paper, Stack, Title } from "@mantine/core";
import type { ReactNode } from "react";

interface SectionCardProps {
  title: string;
  accessory?: ReactNode;
  children: ReactNode;
}

export function SectionCard({ title, accessory, children }: SectionCardProps): ReactNode {
  return (
    <Paper component="section" p="lg">
      <Stack>
        <Group justify="space-between">
          <Title order={2}>{title}</Title>
          {accessory}
        </Group>
        {children}
      </Stack>
    </Paper>
  );
}
