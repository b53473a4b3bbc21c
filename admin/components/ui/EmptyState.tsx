import { Stack, Text, Title } from "@mantine/core";
import type { ReactNode } from "react";
import type { Icon } from "react-feather";

import { IconTile } from "./IconTile";
import type { Tone } from "../../theme/theme";

export interface EmptyStateProps {
  icon: Icon;
  tone?: Tone;
  title: string;
  message: string;
  action?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Stack align="center" gap="xs" px="lg" py="min(6vw, 72px)" ta="center">
      <IconTile icon={icon} tone={tone} size={56} />
      <Title order={2} mt="xs">
        {title}
      </Title>
      <Text c="dimmed" maw={440} mb="xs" style={{ textWrap: "balance" }}>
        {message}
      </Text>
      {action}
    </Stack>
  );
}
