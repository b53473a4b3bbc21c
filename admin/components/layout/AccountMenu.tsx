import { Group, Menu, Text, UnstyledButton, useMantineColorScheme } from "@mantine/core";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Check, ChevronUp, LogOut, Monitor, Moon, Sun } from "react-feather";

import { useSession } from "../../hooks/useSession";
import { showError } from "../../lib/notifications";
import { signOut } from "../../lib/session";
import { InitialsAvatar } from "../ui/InitialsAvatar";

const COLOUR_SCHEMES = [
  { scheme: "auto", label: "Match this device", icon: Monitor },
  { scheme: "light", label: "Light", icon: Sun },
  { scheme: "dark", label: "Dark", icon: Moon },
] as const;

export function AccountMenu(): ReactNode {
  const { user } = useSession();
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  const queryClient = useQueryClient();
  const signOutMutation = useMutation({
    mutationFn: () => signOut(queryClient),
    onError: showError,
  });

  return (
    <Menu position="top" width="target" shadow="md" withInitialFocusPlaceholder={false}>
      <Menu.Target>
        <UnstyledButton mt="auto" p={8} bdrs="md">
          <Group gap="sm" wrap="nowrap">
            <InitialsAvatar name={user.name} />
            <Text size="sm" fw={600} flex={1} truncate>
              {user.name}
            </Text>
            <ChevronUp size={16} aria-hidden />
          </Group>
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>Appearance</Menu.Label>
        {COLOUR_SCHEMES.map(({ scheme, label, icon: SchemeIcon }) => (
          <Menu.Item
            key={scheme}
            leftSection={<SchemeIcon size={16} aria-hidden />}
            rightSection={scheme === colorScheme && <Check size={16} aria-label="Selected" />}
            onClick={() => setColorScheme(scheme)}
          >
            {label}
          </Menu.Item>
        ))}
        <Menu.Divider />
        <Menu.Item
          leftSection={<LogOut size={16} aria-hidden />}
          onClick={() => signOutMutation.mutate()}
        >
          Sign out
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
