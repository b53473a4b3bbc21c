import { unionBy } from "es-toolkit";

import type { ServerListActions } from "@/lib/cache/serverList";
import type { Dependencies } from "@/lib/dependencies";
import type { Charge } from "@shared/schemas/charges";

/** Every TanStack Query that returns charges has a key that starts with this. */
export const CHARGES_QUERY_KEY = "charges";

/** What is added to a charge after it is issued. */
type ChargeRecords = Partial<
  Pick<Charge, "photos" | "prints" | "reviews" | "service" | "servicePhotos" | "addedNotes">
>;

export const NO_LATER_RECORDS = {
  isSuspended: false,
  replacedByChargeId: null,
  printCount: 0,
  prints: [],
  photos: [],
  observationPhotos: [],
  service: null,
  servicePhotos: [],
  addedNotes: [],
  reviews: [],
  dispute: null,
  cancelledAt: null,
  cancelledBy: null,
  cancelledByName: null,
  cancellationNote: null,
  payments: [],
  refundDueMinor: 0,
  paidAt: null,
  arrears: null,
  erasedAt: null,
} satisfies Partial<Charge>;

/** What the outbox entities of a charge use. */
export interface ChargeDependencies extends Dependencies<"api" | "queryClient"> {
  charges: ServerListActions<Charge>;
}

function addRecords<Item extends { id: string }>(
  items: Item[],
  newItems: Item[] | undefined,
): Item[] {
  return newItems ? unionBy(items, newItems, ({ id }) => id) : items;
}

export function isLaterService(
  service: Charge["service"] | undefined,
  otherService: Charge["service"] | undefined,
): service is NonNullable<Charge["service"]> {
  if (!service) return false;
  return !otherService || Date.parse(service.at) > Date.parse(otherService.at);
}

/** Adds records to `charge`. A record that the charge already has counts once. */
export function addChargeRecords(charge: Charge, records: ChargeRecords): Charge {
  const prints = addRecords(charge.prints, records.prints);
  return {
    ...charge,
    photos: addRecords(charge.photos, records.photos),
    reviews: addRecords(charge.reviews, records.reviews),
    service: isLaterService(records.service, charge.service) ? records.service : charge.service,
    servicePhotos: addRecords(charge.servicePhotos, records.servicePhotos),
    addedNotes: addRecords(charge.addedNotes, records.addedNotes),
    prints,
    printCount: prints.length,
  };
}

/** Returns the newer copy of a charge, with the records of both unless it has been erased. */
export function mergeChargeCopies(currentCharge: Charge, receivedCharge: Charge): Charge {
  const [newerCopy, olderCopy] =
    receivedCharge.version < currentCharge.version
      ? [currentCharge, receivedCharge]
      : [receivedCharge, currentCharge];
  return newerCopy.erasedAt ? newerCopy : addChargeRecords(newerCopy, olderCopy);
}

/** Adds confirmed records to a recent charge. Any other charge is fetched again. */
export async function persistChargeRecords(
  { charges, queryClient }: ChargeDependencies,
  chargeId: string,
  records: ChargeRecords,
): Promise<void> {
  const charge = charges.findServerItem(chargeId);
  if (charge) await charges.persistItem(addChargeRecords(charge, records));
  else await queryClient.invalidateQueries({ queryKey: [CHARGES_QUERY_KEY] });
}
