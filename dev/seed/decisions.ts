import { randomUUID } from "node:crypto";

import { and, desc, eq, getTableColumns, inArray, lt } from "drizzle-orm";

import {
  charges,
  disputes,
  disputeStatements,
  emails,
  paymentSessions,
  permits,
  reviews,
} from "@server/db/schema";
import type { ScopedDatabase } from "@server/db/ScopedDatabase";
import { saveAuthorisations } from "@server/features/authorisations/save";
import { formatReference } from "@shared/rules/chargeReference";
import { DAY_MS, HOUR_MS, MINUTE_MS, toTimestamp } from "@shared/rules/time";
import type { ReviewReason } from "@shared/schemas/chargeReviews";

import { ADMINISTRATOR, getUserId, SUPERVISOR } from "./staff";

type ChargeRow = typeof charges.$inferSelect;

interface DisputeCase {
  statement: string;
  /** The motorist paid, but keyed the plate's last character wrongly. */
  hasMistypedPayment?: true;
  /** The permit had lapsed at the time of issue, and has been extended since. */
  hasRenewedPermit?: true;
  decision?: { status: "upheld" | "cancelled"; note: string };
}

interface ReviewCase {
  reason: ReviewReason;
  detail?: string;
  hasPayment?: true;
  decision?: { status: "confirmed" | "cancelled"; note: string };
}

const DISPUTE_CASES: DisputeCase[] = [
  {
    statement:
      "I paid at the machine before I left the car and still have the receipt. I may have mistyped one letter of the registration.",
    hasMistypedPayment: true,
  },
  {
    statement:
      "I have held a resident permit for years. The reminder never arrived, and I renewed it as soon as I saw the ticket.",
    hasRenewedPermit: true,
  },
  {
    statement: "I did not see any signs.",
    decision: { status: "upheld", note: "A sign stands beside the bay." },
  },
  {
    statement: "Both machines were out of order.",
    decision: { status: "cancelled", note: "The fault log confirms it." },
  },
];

const REVIEW_CASES: ReviewCase[] = [
  { reason: "late_authorisation", hasPayment: true },
  { reason: "override", detail: "Paid, but parked across the fire exit.", hasPayment: true },
  { reason: "clock_changed" },
  { reason: "void_request", detail: "The driver returned and showed a delivery note." },
  {
    reason: "void_request",
    detail: "I chose the wrong violation.",
    decision: { status: "cancelled", note: "Voided as requested." },
  },
];

function getTimeAfterIssue(charge: ChargeRow, offsetMs: number): string {
  return toTimestamp(Date.parse(charge.issuedAt) + offsetMs);
}

function buildDecisionFields(charge: ChargeRow): {
  decisionId: string;
  decidedBy: string;
  decidedAt: string;
} {
  return {
    decisionId: randomUUID(),
    decidedBy: getUserId(SUPERVISOR),
    decidedAt: getTimeAfterIssue(charge, 3 * HOUR_MS),
  };
}

async function markCancelled(
  db: ScopedDatabase,
  charge: ChargeRow,
  cancellationNote: string,
): Promise<void> {
  const { decidedAt: cancelledAt, decidedBy: cancelledBy } = buildDecisionFields(charge);
  await db.update(
    charges,
    { status: "cancelled", cancelledAt, cancelledBy, cancellationNote },
    eq(charges.id, charge.id),
  );
}

async function insertPayment(
  db: ScopedDatabase,
  charge: ChargeRow,
  plate: string,
  isLate = false,
): Promise<void> {
  await db.insert(paymentSessions, {
    plate,
    zoneId: charge.zoneId,
    startedAt: getTimeAfterIssue(charge, -25 * MINUTE_MS),
    paidUntil: getTimeAfterIssue(charge, 95 * MINUTE_MS),
    createdAt: getTimeAfterIssue(charge, (isLate ? 5 : -25) * MINUTE_MS),
  });
}

async function insertRenewedPermit(db: ScopedDatabase, charge: ChargeRow): Promise<void> {
  const id = randomUUID();
  const source = { userId: getUserId(ADMINISTRATOR) };
  const validFrom = getTimeAfterIssue(charge, -368 * DAY_MS);
  await db.insert(permits, {
    id,
    plate: charge.plate,
    region: charge.region,
    zoneIds: [charge.zoneId],
    type: "Resident",
    validFrom,
    validTo: getTimeAfterIssue(charge, -3 * DAY_MS),
    createdAt: validFrom,
    source,
  });
  const updated = [{ id, validTo: getTimeAfterIssue(charge, 362 * DAY_MS) }];
  await saveAuthorisations(db, "permits", { updated }, source);
}

async function insertRefusedEmail(db: ScopedDatabase, charge: ChargeRow): Promise<void> {
  await db.insert(emails, {
    kind: "decision",
    chargeId: charge.id,
    recipient: "j.whitfield@motorist.test",
    subject: `Parking charge ${formatReference(charge.reference)} has been cancelled`,
    body: { paragraphs: ["We have cancelled this charge. You have nothing to pay."] },
    status: "failed",
    lastError: "The address was refused",
    createdAt: getTimeAfterIssue(charge, 3 * HOUR_MS),
  });
}

async function insertDispute(
  db: ScopedDatabase,
  charge: ChargeRow,
  { statement, hasMistypedPayment, hasRenewedPermit, decision }: DisputeCase,
): Promise<void> {
  const disputeId = randomUUID();
  const submittedAt = getTimeAfterIssue(charge, 2 * HOUR_MS);
  await db.insert(disputes, {
    id: disputeId,
    chargeId: charge.id,
    submittedAt,
    ...(decision && { ...decision, ...buildDecisionFields(charge) }),
  });
  await db.insert(disputeStatements, { disputeId, statement, submittedAt });
  await db.update(charges, { status: decision?.status ?? "disputed" }, eq(charges.id, charge.id));
  if (decision?.status === "cancelled") {
    await markCancelled(db, charge, decision.note);
    await insertRefusedEmail(db, charge);
  }
  if (hasRenewedPermit) await insertRenewedPermit(db, charge);
  if (hasMistypedPayment) await insertPayment(db, charge, `${charge.plate.slice(0, -1)}Q`);
}

async function insertReview(
  db: ScopedDatabase,
  charge: ChargeRow,
  { reason, detail, hasPayment, decision }: ReviewCase,
): Promise<void> {
  const openedAt = getTimeAfterIssue(charge, 5 * MINUTE_MS);
  await db.insert(reviews, {
    chargeId: charge.id,
    reason,
    detail,
    openedAt,
    ...(decision && { ...decision, ...buildDecisionFields(charge) }),
  });
  if (hasPayment) await insertPayment(db, charge, charge.plate, reason === "late_authorisation");
  if (reason === "override") {
    await db.update(charges, { overrideReason: detail }, eq(charges.id, charge.id));
  }
  if (decision?.status === "cancelled") await markCancelled(db, charge, decision.note);
}

/** Adds disputes and reviews to recent charges, unless the operator has a dispute. */
export async function seedDecisions(db: ScopedDatabase): Promise<void> {
  const [existingDispute] = await db.select({ id: disputes.id }, disputes).limit(1);
  if (existingDispute) return;

  const isOldEnough = lt(charges.issuedAt, toTimestamp(Date.now() - 5 * HOUR_MS));
  const concernsPayment = inArray(charges.violationCode, ["05", "06"]);
  const recentCharges = await db
    .select(
      getTableColumns(charges),
      charges,
      and(isOldEnough, concernsPayment, eq(charges.kind, "charge")),
    )
    .orderBy(desc(charges.issuedAt))
    .limit(REVIEW_CASES.length + DISPUTE_CASES.length);

  for (const reviewCase of REVIEW_CASES) {
    const charge = recentCharges.shift();
    if (charge) await insertReview(db, charge, reviewCase);
  }
  for (const disputeCase of DISPUTE_CASES) {
    const charge = recentCharges.shift();
    if (charge) await insertDispute(db, charge, disputeCase);
  }
}
