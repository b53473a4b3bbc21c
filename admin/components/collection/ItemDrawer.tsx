import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import type { CollectionEndpoints } from "@shared/schemas/console/collection";

import { callEndpoint } from "../../lib/api";
import { showSuccess } from "../../lib/notifications";
import { FormDrawer } from "../form/FormDrawer";

export interface ItemFormProps<Item, Values> {
  endpoints: CollectionEndpoints<Item, Values>;
  addLabel: string;
  /** Precedes the item's name in the confirmation of a new item. */
  addedVerb?: string;
  /** Names the item after a verb, as in "Edit the permit for AB12CDE". */
  describeItem: (item: Item) => string;
  getNewValues: () => NoInfer<Partial<Values>>;
  /** `item` is undefined in the form for a new item. */
  renderFields: (item: Item | undefined) => ReactNode;
}

interface ItemDrawerProps<Item, Values> extends ItemFormProps<Item, Values> {
  item: Item | undefined;
  onClose: () => void;
}

export function ItemDrawer<Item extends Values & { id: string }, Values extends FieldValues>({
  endpoints,
  addLabel,
  addedVerb = "Added",
  describeItem,
  getNewValues,
  renderFields,
  item,
  onClose,
}: ItemDrawerProps<Item, Values>): ReactNode {
  function saveValues(values: Values, changedValues: Partial<Values>): Promise<Item> {
    if (!item) return callEndpoint(endpoints.create, { body: values });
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
        showSuccess(`${item ? "Saved" : addedVerb} ${describeItem(savedItem)}`);
        onClose();
      }}
      onClose={onClose}
    >
      {renderFields(item)}
    </FormDrawer>
  );
}
