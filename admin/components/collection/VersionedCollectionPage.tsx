import { type ReactNode, useState } from "react";
import { Clock } from "react-feather";
import type { FieldValues } from "react-hook-form";

import type { AuthorisationList } from "@shared/schemas/authorisations";
import { versionsEndpoints } from "@shared/schemas/console/authorisations";

import { CollectionPage, type CollectionPageProps } from "./CollectionPage";
import { RecordHistory } from "./RecordHistory";
import { Dialog } from "../ui/Dialog";
import { IconButton } from "../ui/IconButton";

/** A `CollectionPage` whose rows open their history. */
export function VersionedCollectionPage<
  Item extends Values & { id: string },
  Values extends FieldValues,
>({
  list,
  ...pageProps
}: CollectionPageProps<Item, Values> & { list: AuthorisationList }): ReactNode {
  const [openItem, setOpenItem] = useState<Item | null>(null);
  const formatTitle = (item: Item): string => `History of ${pageProps.describeItem(item)}`;

  return (
    <>
      <CollectionPage
        {...pageProps}
        renderExtraActions={(item) => (
          <IconButton icon={Clock} label={formatTitle(item)} onClick={() => setOpenItem(item)} />
        )}
      />
      {openItem && (
        <Dialog title={formatTitle(openItem)} size="lg" onClose={() => setOpenItem(null)}>
          <RecordHistory endpoint={versionsEndpoints[list]} id={openItem.id} />
        </Dialog>
      )}
    </>
  );
}
