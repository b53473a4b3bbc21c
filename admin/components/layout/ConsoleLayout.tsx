import { AppShell, Burger, Group } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import type { ReactNode } from "react";
import { Outlet, ScrollRestoration } from "react-router";

import { Sidebar } from "./Sidebar";
import { Brand } from "../ui/Brand";

/** The space below a page, so that its last controls can scroll clear of a toast. */
const TOAST_AREA_HEIGHT = 88;

export function ConsoleLayout(): ReactNode {
  const [isMenuOpen, menu] = useDisclosure();
  return (
    <AppShell
      header={{ height: { base: 64, md: 0 } }}
      navbar={{ width: 236, breakpoint: "md", collapsed: { mobile: !isMenuOpen } }}
      padding={{ base: 16, lg: 28 }}
    >
      <AppShell.Header hiddenFrom="md" bg="var(--sidebar)">
        <Group h="100%" px="md" justify="space-between">
          <Brand />
          <Burger
            w="var(--touch-target)"
            h="var(--touch-target)"
            p="sm"
            mr="-sm"
            opened={isMenuOpen}
            onClick={menu.toggle}
            aria-label="Menu"
            aria-expanded={isMenuOpen}
          />
        </Group>
      </AppShell.Header>
      <AppShell.Navbar
        // Collapsing only moves the links off the screen, where Tab would still reach them.
        visibleFrom={isMenuOpen ? undefined : "md"}
        p="sm"
        bg="var(--sidebar)"
        style={{ overflowY: "auto" }}
      >
        <Sidebar onNavigate={menu.close} />
      </AppShell.Navbar>
      <AppShell.Main pb={TOAST_AREA_HEIGHT}>
        <Outlet />
        <ScrollRestoration />
      </AppShell.Main>
    </AppShell>
  );
}
