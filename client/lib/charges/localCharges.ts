import { unionBy } from "es-toolkit";

import { type OutboxItem, selectPayloads } from "@/lib/outbox/outboxItem";
import { getChargeReference } from "@shared/rules/chargeReference";
import type { User } from "@shared/schemas/accounts";
import type { ChargeReview } from "@shared/schemas/chargeReviews";
import type { Charge, ChargeNotice } from "@shared/schemas/charges";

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

/** The review that a void request in the outbox will open. A refused request opens none. */
function toPendingReviews(item: OutboxItem): ChargeReview[] {
  if (item.entity !== "voidRequest" || item.refusalCode !== null) return [];
  return [
    {
      id: item.id,
      chargeId: item.payload.chargeId,
      reason: "void_request",
      detail: item.payload.reason,
      status: "open",
      openedAt: item.createdAt,
      decisionId: null,
      decidedBy: null,
      decidedByName: null,
      decidedAt: null,
      note: null,
    },
  ];
}

/**
 * Joins the server's charges with the charges, prints and void requests in the outbox, newest
 * first. Of two `serverCharges` with one id, the first is kept.
 */
export function mergePendingCharges(
  serverCharges: Charge[],
  outboxItems: OutboxItem[],
  user: User,
): Charge[] {
  const queuedCharges = selectPayloads(outboxItems, "charge").map((notice) =>
    toQueuedCharge(notice, user),
  );
  const pendingPrints = selectPayloads(outboxItems, "print");
  const pendingReviews = outboxItems.flatMap(toPendingReviews);

  return unionBy(serverCharges, queuedCharges, getId)
    .map((charge) => {
      const prints = pendingPrints.filter((print) => print.chargeId === charge.id);
      const reviews = pendingReviews.filter((review) => review.chargeId === charge.id);
      const hasPendingRecords = prints.length > 0 || reviews.length > 0;
      return hasPendingRecords ? addChargeRecords(charge, { prints, reviews }) : charge;
    })
    .sort((first, second) => Date.parse(second.issuedAt) - Date.parse(first.issuedAt));
}
