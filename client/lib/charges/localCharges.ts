import { groupBy, keyBy, unionBy } from "es-toolkit";

import { type OutboxItem, selectItems, selectPayloads } from "@/lib/outbox/outboxEntity";
import { getChargeReference } from "@shared/rules/chargeReference";
import { getChargeKind, isActive } from "@shared/rules/chargeState";
import { needsApproval } from "@shared/rules/correction";
import type { User } from "@shared/schemas/accounts";
import type { ChargeReview } from "@shared/schemas/chargeReviews";
import type { Charge, ChargeNotice } from "@shared/schemas/charges";

import { chargeEntity } from "./chargeEntity";
import { addChargeRecords, NO_LATER_RECORDS } from "./chargeRecords";
import { noteEntity } from "./noteEntity";
import { printEntity } from "./printEntity";
import { serviceEntity } from "./serviceEntity";
import { voidRequestEntity } from "./voidRequestEntity";

/** The charge as the phone knows it until the server confirms it. */
export function toQueuedCharge(
  notice: ChargeNotice,
  issuer: Pick<User, "id" | "name" | "operatorId">,
): Charge {
  return {
    // A literal that starts with a spread and then adds keys takes several times longer to build.
    version: 0,
    ...notice,
    ...NO_LATER_RECORDS,
    kind: getChargeKind(notice),
    operatorId: issuer.operatorId,
    agentId: issuer.id,
    agentName: issuer.name,
    reference: getChargeReference(notice.id),
    status: "queued_offline",
    balanceMinor: notice.amountMinor,
    receivedAt: null,
  };
}

/** Every change of the outbox lists the queued charges again, and each is built only once. */
const queuedChargesByNotice = new WeakMap<ChargeNotice, Charge>();

function listQueuedCharges(outboxItems: OutboxItem[], user: User): Charge[] {
  return selectPayloads(outboxItems, chargeEntity).map((notice) => {
    const charge = queuedChargesByNotice.get(notice) ?? toQueuedCharge(notice, user);
    queuedChargesByNotice.set(notice, charge);
    return charge;
  });
}

/** The reviews that the void requests in the outbox will open. A refused request opens none. */
function listPendingReviews(outboxItems: OutboxItem[]): ChargeReview[] {
  return selectItems(outboxItems, voidRequestEntity)
    .filter((item) => item.refusalCode === null)
    .map(({ id, payload, createdAt }) => ({
      id,
      chargeId: payload.chargeId,
      reason: "void_request",
      detail: payload.reason,
      status: "open",
      openedAt: createdAt,
      decisionId: null,
      decidedBy: null,
      decidedByName: null,
      decidedAt: null,
      note: null,
    }));
}

function applyCorrection(original: Charge, correction: Charge | undefined): Charge {
  if (!correction || original.replacedByChargeId !== null || !isActive(original)) return original;
  const replacedCharge = { ...original, replacedByChargeId: correction.id };
  return needsApproval(original, correction)
    ? { ...replacedCharge, isSuspended: true }
    : { ...replacedCharge, status: "cancelled" };
}

/**
 * Joins the server's charges with the charges and their records in the outbox, newest
 * first. Of two `serverCharges` with one id, the first is kept.
 */
export function applyPendingCharges(
  serverCharges: Charge[],
  outboxItems: OutboxItem[],
  user: User,
): Charge[] {
  const getChargeId = ({ chargeId }: { chargeId: string }): string => chargeId;
  const printsByChargeId = groupBy(selectPayloads(outboxItems, printEntity), getChargeId);
  const reviewsByChargeId = groupBy(listPendingReviews(outboxItems), getChargeId);

  const servicesByChargeId = keyBy(selectPayloads(outboxItems, serviceEntity), getChargeId);
  const notesByChargeId = groupBy(
    selectPayloads(outboxItems, noteEntity).map((note) => ({ ...note, userName: user.name })),
    getChargeId,
  );
  const queuedCharges = listQueuedCharges(outboxItems, user);
  const correctionsByOriginalId = keyBy(
    queuedCharges,
    ({ replacesChargeId }) => replacesChargeId ?? "",
  );

  return unionBy(serverCharges, queuedCharges, ({ id }) => id)
    .filter(({ erasedAt }) => erasedAt === null)
    .map((charge) => {
      const [prints, reviews] = [printsByChargeId[charge.id], reviewsByChargeId[charge.id]];
      const [service, addedNotes] = [servicesByChargeId[charge.id], notesByChargeId[charge.id]];
      const hasRecords = prints ?? reviews ?? service ?? addedNotes;
      return applyCorrection(
        hasRecords ? addChargeRecords(charge, { prints, reviews, service, addedNotes }) : charge,
        correctionsByOriginalId[charge.id],
      );
    })
    .sort(
      (first, second) =>
        Number(first.issuedAt < second.issuedAt) - Number(first.issuedAt > second.issuedAt),
    );
}
