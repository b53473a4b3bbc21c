import { unionBy } from "es-toolkit";

import { getChargeReference } from "@shared/rules/chargeReference";
import type { User } from "@shared/schemas/accounts";
import type { Charge, ChargeNotice } from "@shared/schemas/charges";

import { type OutboxItem, selectPayloads } from "../outbox/outboxItem";

export type ChargeRecords = Partial<Pick<Charge, "photos" | "prints" | "reviews">>;

function getId(record: { id: string }): string {
  return record.id;
}

/** Adds records to `charge`. A record that the charge already has counts once. */
export function addChargeRecords(
  charge: Charge,
  { photos = [], prints = [], reviews = [] }: ChargeRecords,
): Charge {
  const allPrints = unionBy(charge.prints, prints, getId);
  return {
    ...charge,
    photos: unionBy(charge.photos, photos, getId),
    reviews: unionBy(charge.reviews, reviews, getId),
    prints: allPrints,
    printCount: allPrints.length,
  };
}

/** The charge as the phone knows it until the server confirms it. */
export function toQueuedCharge(
  notice: ChargeNotice,
  issuer: Pick<User, "id" | "name" | "operatorId">,
): Charge {
  return {
    ...notice,
    operatorId: issuer.operatorId,
    agentId: issuer.id,
    agentName: issuer.name,
    reference: getChargeReference(notice.id),
    status: "queued_offline",
    receivedAt: null,
    printCount: 0,
    prints: [],
    photos: [],
    reviews: [],
  };
}

/** Joins the server's charges with the charges and prints in the outbox, newest first. */
export function mergePendingCharges(
  serverCharges: Charge[],
  outboxItems: OutboxItem[],
  user: User,
): Charge[] {
  const queuedCharges = selectPayloads(outboxItems, "charge").map((notice) =>
    toQueuedCharge(notice, user),
  );
  const pendingPrints = selectPayloads(outboxItems, "print");

  return unionBy(serverCharges, queuedCharges, getId)
    .map((charge) => {
      const prints = pendingPrints.filter((print) => print.chargeId === charge.id);
      return prints.length > 0 ? addChargeRecords(charge, { prints }) : charge;
    })
    .sort((first, second) => Date.parse(second.issuedAt) - Date.parse(first.issuedAt));
}
