import { randomUUID } from "node:crypto";

import { eq } from "drizzle-orm";

import { disputes, reviews } from "@server/db/schema";
import type { ScopedDatabase } from "@server/db/ScopedDatabase";
import { submitDispute } from "@server/features/cases/disputes/submitDispute";
import type { Decision, DecisionRequest, EvidenceRecord } from "@shared/schemas/decisions";
import type { DisputeDetail } from "@shared/schemas/disputes";

import { buildCharge, getTimestampFromNow, TEST_PLATE } from "./entities";

export const TEST_STATEMENT = "I paid at the machine.";

/** Disputes the charge, and returns the dispute's id. */
export async function openDispute(
  db: ScopedDatabase,
  chargeId: string,
  email: string | null = null,
  photoIds: string[] = [],
): Promise<string> {
  await submitDispute(db, { chargeId, statement: TEST_STATEMENT, email, photoIds });
  const [dispute] = await db.select({ id: disputes.id }, disputes, eq(disputes.chargeId, chargeId));
  if (!dispute) throw new Error(`Charge ${chargeId} is not disputable`);
  return dispute.id;
}

/** Requests a void of the charge, and returns the review's id. */
export async function openReview(db: ScopedDatabase, chargeId: string): Promise<string> {
  const id = randomUUID();
  await db.insert(reviews, { id, chargeId, reason: "void_request", detail: "Wrong vehicle" });
  return id;
}

export function buildDecision(decision: Decision): DecisionRequest {
  return { id: randomUUID(), decision, note: "The receipt was checked." };
}

export function buildEvidenceRecord(overrides: Partial<EvidenceRecord> = {}): EvidenceRecord {
  return {
    id: randomUUID(),
    kind: "payment",
    plate: TEST_PLATE,
    description: "",
    zoneIds: [randomUUID()],
    startsAt: "2026-07-01T09:00:00.000Z",
    endsAt: "2026-07-01T11:00:00.000Z",
    createdAt: "2026-07-01T09:00:00.000Z",
    archivedAt: null,
    coverage: "covered",
    laterVersion: null,
    ...overrides,
  };
}

export function buildDisputeDetail(overrides: Partial<DisputeDetail> = {}): DisputeDetail {
  const charge = buildCharge({ status: "disputed" });
  const statement = { statement: TEST_STATEMENT, submittedAt: getTimestampFromNow(0) };
  return {
    ...statement,
    id: randomUUID(),
    chargeId: charge.id,
    status: "open",
    decisionId: null,
    decidedBy: null,
    decidedByName: null,
    decidedAt: null,
    note: null,
    holdsDiscount: false,
    reply: null,
    appealCode: null,
    statements: [{ ...statement, id: randomUUID(), photoIds: [] }],
    charge,
    records: [],
    otherCharges: [],
    ...overrides,
  };
}
