import { Button } from "@mantine/core";
import { type ReactNode, useState } from "react";
import { Archive, Edit2, type Icon, Plus } from "react-feather";
import type { FieldValues } from "react-hook-form";

import type { ImportEntity } from "@shared/schemas/console/importFields";

import { ArchiveModal } from "./ArchiveModal";
import { ItemDrawer, type ItemFormProps } from "./ItemDrawer";
import { useSession } from "../../hooks/useSession";
import { callEndpoint } from "../../lib/api";
import { ImportButton } from "../imports/ImportButton";
import { PageLayout } from "../layout/PageLayout";
import { ServerTable, type ServerTableProps } from "../table/ServerTable";
import { IconButton } from "../ui/IconButton";
import { NoZonesNotice } from "../zones/NoZonesNotice";

interface CollectionPageProps<Item, Values>
  extends
    ItemFormProps<Item, Values>,
    Pick<ServerTableProps<Item>, "columns" | "searchLabel" | "emptyState"> {
  title: string;
  description: string;
  importEntity?: ImportEntity;
  /** Whether an item cannot exist without a zone. */
  isZoneRequired?: boolean;
  archiveAction: { consequence: string; verb?: string; icon?: Icon };
  canEdit?: (item: Item) => boolean;
  canArchive?: (item: Item) => boolean;
}

type OpenDialog<Item> = { type: "form"; item?: Item } | { type: "archive"; item: Item };

/** A page that lists a collection, and adds, edits, archives and imports its items. */
export function CollectionPage<Item extends Values & { id: string }, Values extends FieldValues>({
  title,
  description,
  columns,
  searchLabel,
  emptyState,
  importEntity,
  isZoneRequired = false,
  archiveAction: { consequence, verb = "Archive", icon = Archive },
  canEdit = () => true,
  canArchive = () => true,
  ...formProps
}: CollectionPageProps<Item, Values>): ReactNode {
  const { endpoints, addLabel, describeItem } = formProps;
  const [dialog, setDialog] = useState<OpenDialog<Item> | null>(null);
  const closeDialog = (): void => setDialog(null);
  const { zones } = useSession();

  if (isZoneRequired && zones.length === 0) {
    return (
      <PageLayout title={title} description={description}>
        <NoZonesNotice />
      </PageLayout>
    );
  }

  function renderActions(item: Item): ReactNode {
    return (
      <>
        {canEdit(item) && (
          <IconButton
            icon={Edit2}
            label={`Edit ${describeItem(item)}`}
            onClick={() => setDialog({ type: "form", item })}
          />
        )}
        {canArchive(item) && (
          <IconButton
            icon={icon}
            label={`${verb} ${describeItem(item)}`}
            onClick={() => setDialog({ type: "archive", item })}
          />
        )}
      </>
    );
  }

  return (
    <PageLayout
      title={title}
      description={description}
      actions={
        <>
          {importEntity && <ImportButton entity={importEntity} />}
          <Button
            leftSection={<Plus size={18} aria-hidden />}
            onClick={() => setDialog({ type: "form" })}
          >
            {addLabel}
          </Button>
        </>
      }
    >
      <ServerTable
        label={title}
        endpoint={endpoints.list}
        columns={columns}
        searchLabel={searchLabel}
        emptyState={emptyState}
        renderActions={renderActions}
      />
      {dialog?.type === "form" && (
        <ItemDrawer {...formProps} item={dialog.item} onClose={closeDialog} />
      )}
      {dialog?.type === "archive" && (
        <ArchiveModal
          verb={verb}
          itemName={describeItem(dialog.item)}
          consequence={consequence}
          archiveItem={() => callEndpoint(endpoints.archive, { params: { id: dialog.item.id } })}
          onClose={closeDialog}
        />
      )}
    </PageLayout>
  );
}
