import { type ReactNode, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { v4 as generateUuid } from "uuid";

import type { CollectionEndpoints } from "@shared/schemas/console/collection";

import { callEndpoint } from "../../lib/api";
import { createItem } from "../../lib/collection";
import { showSuccess } from "../../lib/notifications";
import { FormDrawer } from "../form/FormDrawer";

export interface ItemFormProps<Item, Values> {
  endpoints: CollectionEndpoints<Item, Values>;
  addLabel: string;
  /** Returns a sentence to append to the confirmation of a save. */
  describeSideEffect?: (savedItem: Item, previousItem: Item | undefined) => string | undefined;
  /** Names the item after a verb, as in "Edit the permit for AB12CDE". */
  describeItem: (item: Item) => string;
  getNewValues: () => NoInfer<Partial<Values>>;
  /** `item` is undefined in the form for a new item. */
  renderFields: (item: Item | undefined, closeForm: () => void) => ReactNode;
}

interface ItemDrawerProps<Item, Values> extends ItemFormProps<Item, Values> {
  item: Item | undefined;
  onClose: () => void;
}

export function ItemDrawer<Item extends Values & { id: string }, Values extends FieldValues>({
  endpoints,
  addLabel,
  describeSideEffect,
  describeItem,
  getNewValues,
  renderFields,
  item,
  onClose,
}: ItemDrawerProps<Item, Values>): ReactNode {
  const [newItemId] = useState(() => generateUuid());

  function saveValues(values: Values, changedValues: Partial<Values>): Promise<Item> {
    if (!item) return createItem(endpoints, newItemId, values);
    return callEndpoint(endpoints.update, { params: { id: item.id }, body: changedValues });
  }

  return (
    <FormDrawer
      title={item ? `Edit ${describeItem(item)}` : addLabel}
      submitLabel={item ? "Save" : addLabel}
      schema={endpoints.valuesSchema}
      defaultValues={item ?? getNewValues()}
      saveValues={saveValues}
      onSaved={(savedItem) => {
        const confirmation = `${item ? "Saved" : "Added"} ${describeItem(savedItem)}`;
        const sideEffect = describeSideEffect?.(savedItem, item);
        showSuccess(sideEffect ? `${confirmation}. ${sideEffect}` : confirmation);
        onClose();
      }}
      onClose={onClose}
    >
      {renderFields(item, onClose)}
    </FormDrawer>
  );
}
