import { sql } from "drizzle-orm";

import { getOverdueTime } from "@shared/rules/balance";
import { getChargeReference } from "@shared/rules/chargeReference";
import { getChargeKind } from "@shared/rules/chargeState";
import { getDefaultTerms } from "@shared/rules/noticeTerms";
import type { CreateCharge } from "@shared/schemas/charges";
import type { NoticeTerms } from "@shared/schemas/noticeFormat";
import { RECORD_SCHEMAS } from "@shared/schemas/sync";

import { findOriginal, replaceOriginal } from "./corrections";
import { hashPayload, insertIfNew, insertOnce } from "../../db/insertOnce";
import { requireRow } from "../../db/requireRow";
import { activityEvents, charges, noticeTerms, operators, violationCodes } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { defineStatement, type Placeholders, scopeOperatorId } from "../../db/statements";
import { lockPlate } from "../cases/reviews/locks";
import { openNewChargeReviews } from "../cases/reviews/newChargeReviews";
import { updateObservationEnds } from "../observations/service";
import { lockFlagsOfCharge, resolveFlagsByCharge } from "../queue/chargedFlags";
import { publishListChange, publishRecords } from "../sync/events/publish";
import { requireWritableZone } from "../zones/assignments";

const insertTerms = defineStatement(
  "insert_notice_terms",
  ({ termsHash, terms }: Placeholders<{ termsHash: string; terms: NoticeTerms }>) =>
    sql`insert into ${noticeTerms} values (${scopeOperatorId}, ${termsHash}, ${terms}) on conflict do nothing`,
);

/**
 * Stores `charge` with its activity event and reviews, and resolves its vehicle's flags. Returns
 * whether this was its first write.
 *
 * The ticket may already be on a windscreen. Anything that changed while the phone was offline
 * therefore opens a review at most, and never refuses the charge.
 */
export async function createCharge(
  db: ScopedDatabase,
  agentId: string,
  charge: CreateCharge,
): Promise<boolean> {
  const { zone, wasUnassigned } = await requireWritableZone(db, charge.zoneId, charge.issuedAt);
  const violationCode = await requireRow(db, violationCodes, charge.violationCodeId);
  const operator = await requireRow(db, operators, db.scope.operatorId);

  const defaults = {
    violationCode: violationCode.code,
    violationDescription: violationCode.description,
    currency: violationCode.currency,
    zoneName: zone.name,
    discountPercent: operator.discountPercent,
    discountDays: operator.discountDays,
    advisories: [],
  };
  const payload = { ...charge, agentId };
  const terms = charge.terms ?? getDefaultTerms(operator);
  const row = {
    ...defaults,
    ...payload,
    reference: getChargeReference(charge.id),
    kind: getChargeKind(charge),
    termsHash: hashPayload(terms),
    overdueAt: getOverdueTime({ ...defaults, ...charge, dispute: null }, operator.timeZone),
  };
  const original = await findOriginal(db, charge, agentId);

  // The officer may have lost access to the zone's records since issuing the charge.
  return db.widenToOperator().runTransaction(async (transaction) => {
    const isFirstWrite = await insertOnce(transaction, charges, row, payload);
    if (!isFirstWrite) return false;

    await insertIfNew(transaction, activityEvents, {
      agentId,
      type: "charge",
      refId: charge.id,
      at: charge.issuedAt,
    });
    await transaction.execute(insertTerms, { ...row, terms });
    await lockPlate(transaction, charge.plate, original?.plate);
    if (original) await replaceOriginal(transaction, original.id, row, operator.timeZone);
    const flags = await lockFlagsOfCharge(transaction, charge);
    await resolveFlagsByCharge(transaction, flags, row);
    const reviewCount = await openNewChargeReviews(transaction, charge, {
      timeZone: operator.timeZone,
      violationCode,
      zone,
      wasZoneUnassigned: wasUnassigned,
      flags,
    });

    await publishRecords(transaction, "charges", [RECORD_SCHEMAS.charges.parse(row)]);
    await updateObservationEnds(transaction, charge.plate, charge.issuedAt);
    if (reviewCount > 0) await publishListChange(transaction, "cases", "supervisors");
    return true;
  });
}
