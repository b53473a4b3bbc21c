import { and, eq, gte, lt, ne } from "drizzle-orm";

import { isAuthorised } from "@shared/rules/authorisation";
import { getLocalDayRange, type TimeRange, toTimestamp } from "@shared/rules/time";
import type { CreateCharge } from "@shared/schemas/charges";

import { lockPlate } from "./locks";
import { charges, reviews } from "../../../db/schema";
import type { NewRow, ScopedDatabase } from "../../../db/ScopedDatabase";
import { defineStatement, type Placeholders, selectScoped } from "../../../db/statements";
import {
  loadAuthorisationHistory,
  wasAuthorisedAtIssue,
} from "../../authorisations/authorisationHistory";

/** What the server knows when it receives a charge. */
interface ReceiptContext {
  timeZone: string;
  currentAmountMinor: number;
  wasZoneUnassigned: boolean;
}

async function hasAuthorisation(db: ScopedDatabase, charge: CreateCharge): Promise<boolean> {
  const nowMs = Date.now();
  const receivedCharge = { ...charge, receivedAt: toTimestamp(nowMs) };
  const history = await loadAuthorisationHistory(db, [receivedCharge]);

  // Paying after the ticket was issued does not excuse it.
  const currentRecords = { ...history.getRecords(charge.plate, nowMs), paymentSessions: [] };
  return (
    wasAuthorisedAtIssue(history, receivedCharge) ||
    isAuthorised(currentRecords, charge.zoneId, nowMs)
  );
}

const selectDuplicates = defineStatement(
  "select_duplicate_charges",
  (values: Placeholders<CreateCharge & TimeRange>) =>
    selectScoped(
      { id: charges.id },
      charges,
      and(
        ne(charges.id, values.id),
        ne(charges.status, "cancelled"),
        eq(charges.plate, values.plate),
        eq(charges.zoneId, values.zoneId),
        eq(charges.violationCodeId, values.violationCodeId),
        gte(charges.issuedAt, values.start),
        lt(charges.issuedAt, values.end),
      ),
    ),
);

async function hasDuplicate(
  db: ScopedDatabase,
  charge: CreateCharge,
  timeZone: string,
): Promise<boolean> {
  const dayRange = getLocalDayRange(charge.issuedAt, timeZone);
  const duplicates = await db.execute(selectDuplicates, { ...charge, ...dayRange });
  return duplicates.length > 0;
}

/** Opens the reviews that `charge` needs, in the transaction that inserts it. */
export async function openReceiptReviews(
  transaction: ScopedDatabase,
  charge: CreateCharge,
  { timeZone, currentAmountMinor, wasZoneUnassigned }: ReceiptContext,
): Promise<void> {
  // The officer may have lost access to the zone's records since issuing the charge.
  const db = transaction.widenToOperator();
  await lockPlate(db, charge.plate);

  const chargeId = charge.id;
  const newReviews: NewRow<typeof reviews>[] = [];
  if (charge.overrideReason) {
    newReviews.push({ chargeId, reason: "override", detail: charge.overrideReason });
  } else if (await hasAuthorisation(db, charge)) {
    newReviews.push({ chargeId, reason: "late_authorisation" });
  }
  if (await hasDuplicate(db, charge, timeZone)) {
    newReviews.push({ chargeId, reason: "duplicate_charge" });
  }
  if (charge.amountMinor !== currentAmountMinor) {
    newReviews.push({ chargeId, reason: "amount_mismatch" });
  }
  if (wasZoneUnassigned) {
    newReviews.push({ chargeId, reason: "zone_unassigned" });
  }

  if (newReviews.length > 0) await db.insert(reviews, newReviews);
}
