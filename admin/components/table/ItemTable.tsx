import { Box, Checkbox, Group, Table, VisuallyHidden } from "@mantine/core";
import { differenceBy, unionBy } from "es-toolkit";
import type { ReactNode } from "react";

import classes from "./ItemTable.module.css";

export interface Column<Item> {
  header: string;
  renderCell: (item: Item) => ReactNode;
  align?: "right";
  width?: number | string;
  /** Hides the column from the view of archived items. */
  isCurrentOnly?: true;
}

export interface Selection<Item> {
  /** The selected items of every page. */
  items: Item[];
  onChange: (items: Item[]) => void;
  isSelectable: (item: Item) => boolean;
  describeItem: (item: Item) => string;
  /** The buttons that act on `items`. */
  actions: ReactNode;
}

export interface ItemTableProps<Item> {
  label: string;
  columns: Column<Item>[];
  items: Item[];
  renderActions?: (item: Item) => ReactNode;
  selection?: Selection<Item>;
}

function getId({ id }: { id: string }): string {
  return id;
}

/** Adds `items` to the selection, or removes them. */
function SelectionCheckbox<Item extends { id: string }>({
  label,
  items,
  selection,
}: Required<Pick<ItemTableProps<Item>, "label" | "items" | "selection">>): ReactNode {
  const selectableItems = items.filter(selection.isSelectable);
  if (selectableItems.length === 0) return null;
  const unselectedCount = differenceBy(selectableItems, selection.items, getId).length;

  function toggleItems(): void {
    selection.onChange(
      unselectedCount === 0
        ? differenceBy(selection.items, selectableItems, getId)
        : unionBy(selection.items, selectableItems, getId),
    );
  }

  return (
    <label className={classes.checkboxTarget}>
      <Checkbox
        aria-label={label}
        radius="sm"
        checked={unselectedCount === 0}
        indeterminate={unselectedCount > 0 && unselectedCount < selectableItems.length}
        onChange={toggleItems}
      />
    </label>
  );
}

export function ItemTable<Item extends { id: string }>({
  label,
  columns,
  items,
  renderActions,
  selection,
}: ItemTableProps<Item>): ReactNode {
  return (
    <Box role="region" aria-label={label} tabIndex={0} pos="relative" style={{ overflowX: "auto" }}>
      <Table horizontalSpacing="md" verticalSpacing="sm" className={classes.table} tabularNums>
        <Table.Thead>
          <Table.Tr>
            {selection && (
              <Table.Td className={classes.selector}>
                <SelectionCheckbox label="Select this page" items={items} selection={selection} />
              </Table.Td>
            )}
            {columns.map(({ header, align, width }) => (
              <Table.Th key={header} ta={align} w={width}>
                {header}
              </Table.Th>
            ))}
            {renderActions && (
              <Table.Th w={104}>
                <VisuallyHidden>Actions</VisuallyHidden>
              </Table.Th>
            )}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {items.map((item) => (
            <Table.Tr key={item.id}>
              {selection && (
                <Table.Td className={classes.selector}>
                  <SelectionCheckbox
                    label={`Select ${selection.describeItem(item)}`}
                    items={[item]}
                    selection={selection}
                  />
                </Table.Td>
              )}
              {columns.map(({ header, align, renderCell }) => (
                <Table.Td
                  key={header}
                  className={classes.cell}
                  data-header={header}
                  data-align={align}
                >
                  <div>{renderCell(item)}</div>
                </Table.Td>
              ))}
              {renderActions && (
                <Table.Td className={classes.actions} py={0} px={8}>
                  <Group gap={0} justify="flex-end" wrap="nowrap">
                    {renderActions(item)}
                  </Group>
                </Table.Td>
              )}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Box>
  );
}
