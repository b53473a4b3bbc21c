import type { Dependencies } from "@/lib/dependencies";
import { formatReference } from "@shared/rules/chargeReference";
import { isActive } from "@shared/rules/chargeState";
import type { Charge } from "@shared/schemas/charges";

import type { ChargeStore } from "./chargeStore";

/** Tells the user when someone else cancels one of their recent charges. */
export function watchCancellations({
  charges,
  onClose,
  reportError,
  syncNotices,
  userId,
}: Dependencies<"onClose" | "reportError" | "syncNotices" | "userId"> & {
  charges: ChargeStore;
}): void {
  function addNotice({ id, plate, reference, cancelledBy, cancelledByName }: Charge): void {
    if (cancelledBy === userId) return;
    syncNotices
      .addNotice({
        id: `cancellation:${id}`,
        tone: "warning",
        message: `${cancelledByName ?? "A supervisor"} cancelled your charge for ${plate}`,
        detail: `There is nothing to pay on ticket ${formatReference(reference)}`,
        chargeId: id,
      })
      .catch(reportError);
  }

  const unsubscribe = charges.subscribe(({ items }, previousState) => {
    for (const charge of items.filter(
      (item) => !isActive(item) && item.replacedByChargeId === null,
    )) {
      const previousCopy = previousState.items.find(({ id }) => id === charge.id);
      if (previousCopy && isActive(previousCopy)) addNotice(charge);
    }
  });
  onClose(unsubscribe);
}
