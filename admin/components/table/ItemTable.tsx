import { Box, Group, Table, VisuallyHidden } from "@mantine/core";
import type { ReactNode } from "react";

import classes from "./ItemTable.module.css";

export interface Column<Item> {
  header: string;
  renderCell: (item: Item) => ReactNode;
  align?: "right";
  width?: number | string;
}

export interface ItemTableProps<Item> {
  label: string;
  columns: Column<Item>[];
  items: Item[];
  renderActions?: (item: Item) => ReactNode;
}

export function ItemTable<Item extends { id: string }>({
  label,
  columns,
  items,
  renderActions,
}: ItemTableProps<Item>): ReactNode {
  return (
    <Box role="region" aria-label={label} tabIndex={0} pos="relative" style={{ overflowX: "auto" }}>
      <Table horizontalSpacing="md" verticalSpacing="sm" className={classes.table} tabularNums>
        <Table.Thead>
          <Table.Tr>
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
