import { Button, Group, Text } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { MAX_BULK_ITEM_COUNT } from "@shared/schemas/console/collection";

import type { Selection } from "./ItemTable";
import { showError } from "../../lib/notifications";
import { ActionBar } from "../ui/ActionBar";

interface SelectionBarProps<Item> {
  selection: Selection<Item>;
  totalCount: number;
  fetchAllItems: () => Promise<Item[]>;
}

export function SelectionBar<Item>({
  selection: { items, isSelectable, onChange, actions },
  totalCount,
  fetchAllItems,
}: SelectionBarProps<Item>): ReactNode {
  const { mutate, isPending } = useMutation({ mutationFn: fetchAllItems, onError: showError });
  const selectableCount = Math.min(totalCount, MAX_BULK_ITEM_COUNT);

  function selectAllItems(): void {
    mutate(undefined, { onSuccess: (allItems) => onChange(allItems.filter(isSelectable)) });
  }

  return (
    <ActionBar>
      <Group gap="xs" justify="flex-end">
        <Group gap={0} mr="auto">
          <Text fw={600} px={8} role="status">
            {items.length.toLocaleString("en")} selected
          </Text>
          <Button variant="subtle" size="sm" px="xs" onClick={() => onChange([])}>
            Clear
          </Button>
          {items.length < selectableCount && (
            <Button variant="subtle" size="sm" px="xs" loading={isPending} onClick={selectAllItems}>
              {totalCount > MAX_BULK_ITEM_COUNT
                ? `Select the first ${MAX_BULK_ITEM_COUNT.toLocaleString("en")}`
                : "Select all"}
            </Button>
          )}
        </Group>
        {actions}
      </Group>
    </ActionBar>
  );
}
