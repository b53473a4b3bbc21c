import { Button } from "@mantine/core";
import { type ReactNode, useState } from "react";
import { Edit2, Plus } from "react-feather";
import type { FieldValues } from "react-hook-form";

import type { ImportEntity } from "@shared/schemas/console/importFields";

import { CollectionTable, type CollectionTableProps } from "./CollectionTable";
import { ItemDrawer, type ItemFormProps } from "./ItemDrawer";
import { useSession } from "../../hooks/useSession";
import { ImportButton } from "../imports/ImportButton";
import { PageLayout } from "../layout/PageLayout";
import { IconButton } from "../ui/IconButton";
import { NoZonesNotice } from "../zones/NoZonesNotice";

export interface CollectionPageProps<Item, Values>
  extends
    ItemFormProps<Item, Values>,
    Omit<CollectionTableProps<Item>, "label" | "endpoints" | "renderActions"> {
  title: string;
  description: string;
  importEntity?: ImportEntity;
  /** Whether an item cannot exist without a zone. */
  isZoneRequired?: boolean;
  canEditArchived?: boolean;
  renderExtraActions?: (item: Item) => ReactNode;
}

/** A page that lists a collection, and adds, edits, archives and imports its items. */
export function CollectionPage<Item extends Values & { id: string }, Values extends FieldValues>({
  title,
  description,
  importEntity,
  isZoneRequired = false,
  canEditArchived = false,
  renderExtraActions,
  ...collectionProps
}: CollectionPageProps<Item, Values>): ReactNode {
  const { addLabel, describeItem } = collectionProps;
  const [openForm, setOpenForm] = useState<{ item?: Item } | null>(null);
  const { zones } = useSession();

  if (isZoneRequired && zones.length === 0) {
    return (
      <PageLayout title={title} description={description}>
        <NoZonesNotice />
      </PageLayout>
    );
  }

  function renderActions(item: Item, isArchived: boolean): ReactNode {
    return (
      <>
        {renderExtraActions?.(item)}
        {(canEditArchived || !isArchived) && (
          <IconButton
            icon={Edit2}
            label={`Edit ${describeItem(item)}`}
            onClick={() => setOpenForm({ item })}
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
          <Button leftSection={<Plus size={18} aria-hidden />} onClick={() => setOpenForm({})}>
            {addLabel}
          </Button>
        </>
      }
    >
      <CollectionTable {...collectionProps} label={title} renderActions={renderActions} />
      {openForm && (
        <ItemDrawer {...collectionProps} item={openForm.item} onClose={() => setOpenForm(null)} />
      )}
    </PageLayout>
  );
}
