import { Button } from "@mantine/core";
import { type ReactNode, useState } from "react";
import { Archive, type Icon, RotateCcw } from "react-feather";

import { formatCount } from "@shared/format/text";
import type {
  BulkEndpoint,
  CollectionEndpoints,
  ItemState,
} from "@shared/schemas/console/collection";

import { ArchiveModal } from "./ArchiveModal";
import { callEndpoint } from "../../lib/api";
import { showSuccess } from "../../lib/notifications";
import type { Tone } from "../../theme/theme";
import { ServerTable, type ServerTableProps } from "../table/ServerTable";
import { IconButton } from "../ui/IconButton";

interface ActionWording<Item> {
  verb: string;
  pastVerb: string;
  icon: Icon;
  /** It follows a question about one item or many. */
  consequence: string;
  renderDetails?: (items: Item[]) => ReactNode;
}

interface StateAction<Item> extends ActionWording<Item> {
  endpoint: BulkEndpoint;
  tone: Tone;
  isApplicable: (item: Item) => boolean;
}

type ActionOptions<Item> = Partial<ActionWording<Item>> & { consequence: string };

const ARCHIVE_DEFAULTS = {
  verb: "Archive",
  pastVerb: "Archived",
  icon: Archive,
  tone: "danger",
} as const;
const RESTORE_DEFAULTS = {
  verb: "Restore",
  pastVerb: "Restored",
  icon: RotateCcw,
  tone: "primary",
  consequence: "A restored record applies again, with the values that it had.",
} as const;

export interface CollectionTableProps<Item> extends Pick<
  ServerTableProps<Item>,
  "label" | "columns" | "searchLabel" | "emptyState"
> {
  endpoints: Pick<CollectionEndpoints<Item, never>, "list" | "bulkArchive" | "restore">;
  describeItem: (item: Item) => string;
  archiveAction: ActionOptions<Item>;
  restoreAction?: ActionOptions<Item>;
  /** For a list that mixes current and archived items. Otherwise each state has its own view. */
  isArchived?: (item: Item) => boolean;
  /** The row's actions that precede Archive or Restore. */
  renderActions: (item: Item, isArchived: boolean) => ReactNode;
}

/** A table whose items can be archived and restored, singly or in bulk. */
export function CollectionTable<Item extends { id: string }>({
  endpoints,
  describeItem,
  archiveAction,
  restoreAction,
  isArchived,
  renderActions,
  ...tableProps
}: CollectionTableProps<Item>): ReactNode {
  const [state, setState] = useState<ItemState>("current");
  const [selectedItems, setSelectedItems] = useState<Item[]>([]);
  const [request, setRequest] = useState<{ action: StateAction<Item>; items: Item[] } | null>(null);

  const isArchivedItem = isArchived ?? (() => state === "archived");
  const actions: StateAction<Item>[] = [
    {
      ...ARCHIVE_DEFAULTS,
      ...archiveAction,
      endpoint: endpoints.bulkArchive,
      isApplicable: (item) => !isArchivedItem(item),
    },
  ];
  if (endpoints.restore) {
    actions.push({
      ...RESTORE_DEFAULTS,
      ...restoreAction,
      endpoint: endpoints.restore,
      isApplicable: isArchivedItem,
    });
  }

  function describeItems([firstItem, ...otherItems]: Item[]): string {
    if (firstItem && otherItems.length === 0) return describeItem(firstItem);
    return formatCount(otherItems.length + 1, "record");
  }

  async function applyAction(action: StateAction<Item>, items: Item[]): Promise<void> {
    const body = { ids: items.map(({ id }) => id) };
    const { changedCount } = await callEndpoint(action.endpoint, { body });
    setSelectedItems([]);
    showSuccess(
      changedCount === items.length
        ? `${action.pastVerb} ${describeItems(items)}`
        : `${action.pastVerb} ${formatCount(changedCount, "record")}; ${items.length - changedCount} had already been dealt with`,
    );
  }

  function renderRowAction(action: StateAction<Item>, item: Item): ReactNode {
    if (!action.isApplicable(item)) return null;
    return (
      <IconButton
        key={action.verb}
        icon={action.icon}
        label={`${action.verb} ${describeItem(item)}`}
        onClick={() => setRequest({ action, items: [item] })}
      />
    );
  }

  function renderBulkAction(action: StateAction<Item>): ReactNode {
    const items = selectedItems.filter(action.isApplicable);
    if (items.length === 0) return null;
    return (
      <Button
        key={action.verb}
        color={action.tone}
        leftSection={<action.icon size={18} aria-hidden />}
        onClick={() => setRequest({ action, items })}
      >
        {action.verb} {items.length.toLocaleString("en")}
      </Button>
    );
  }

  return (
    <>
      <ServerTable
        {...tableProps}
        endpoint={endpoints.list}
        stateFilter={isArchived ? undefined : { state, onChange: setState }}
        selection={{
          items: selectedItems,
          onChange: setSelectedItems,
          isSelectable: (item) => actions.some((action) => action.isApplicable(item)),
          describeItem,
          actions: actions.map(renderBulkAction),
        }}
        renderActions={(item) => (
          <>
            {renderActions(item, isArchivedItem(item))}
            {actions.map((action) => renderRowAction(action, item))}
          </>
        )}
      />
      {request && (
        <ArchiveModal
          verb={request.action.verb}
          tone={request.action.tone}
          itemName={describeItems(request.items)}
          consequence={request.action.consequence}
          archiveItem={() => applyAction(request.action, request.items)}
          onClose={() => setRequest(null)}
        >
          {request.action.renderDetails?.(request.items)}
        </ArchiveModal>
      )}
    </>
  );
}
