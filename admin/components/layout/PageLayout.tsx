import { Box, Group, Stack, Text, Title } from "@mantine/core";
import { useDocumentTitle } from "@mantine/hooks";
import type { ReactNode } from "react";

interface PageLayoutProps {
  title: string;
  description: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function PageLayout({ title, description, actions, children }: PageLayoutProps): ReactNode {
  useDocumentTitle(`${title} · Kerbline`);
  return (
    <Stack gap="lg" maw={1200} mx="auto">
      <Group>
        <Box flex="1 1 18rem" miw={0}>
          <Title fz={{ base: 24, xs: "h1" }}>{title}</Title>
          <Text c="dimmed">{description}</Text>
        </Box>
        {actions && <Group gap="xs">{actions}</Group>}
      </Group>
      {children}
    </Stack>
  );
}
