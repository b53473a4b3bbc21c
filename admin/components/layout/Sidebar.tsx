import { Box, NavLink, Stack, Text } from "@mantine/core";
import type { ReactNode } from "react";
import { NavLink as RouterLink } from "react-router";

import { AccountMenu } from "./AccountMenu";
import { NAVIGATION_SECTIONS } from "../../navigation";
import { Brand } from "../ui/Brand";

export function Sidebar({ onNavigate }: { onNavigate: () => void }): ReactNode {
  return (
    <Stack gap="md" flex={1}>
      <Box visibleFrom="md" px={8} pt="sm" pb={4}>
        <Brand />
      </Box>
      {NAVIGATION_SECTIONS.map(({ title, pages }) => (
        <div key={title}>
          <Text className="section-label" px="sm" mb={6}>
            {title}
          </Text>
          {pages.map(({ path, label, icon: PageIcon }) => (
            <NavLink
              key={path}
              component={RouterLink}
              to={path}
              label={label}
              leftSection={<PageIcon size={18} aria-hidden />}
              onClick={onNavigate}
              bdrs="md"
              fw={600}
            />
          ))}
        </div>
      ))}
      <AccountMenu />
    </Stack>
  );
}
