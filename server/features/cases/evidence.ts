import { and, eq, gte, lt, ne } from "drizzle-orm";

import { DAY_MS, toTimestamp } from "@shared/rules/time";
import type { Charge } from "@shared/schemas/charges";
import type { CaseEvidence, ChargeSummary } from "@shared/schemas/decisions";

import { chargeSummaryFields } from "./queries";
import { charges } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { listEvidenceRecords } from "../authorisations/evidence";
import { getCharge } from "../charges/queries";

function listOtherCharges(db: ScopedDatabase, charge: Charge): Promise<ChargeSummary[]> {
  const issuedAtMs = Date.parse(charge.issuedAt);
  const condition = and(
    eq(charges.plate, charge.plate),
    ne(charges.id, charge.id),
    gte(charges.issuedAt, toTimestamp(issuedAtMs - DAY_MS)),
    lt(charges.issuedAt, toTimestamp(issuedAtMs + DAY_MS)),
  );
  return db.select(chargeSummaryFields, charges, condition).orderBy(charges.issuedAt);
}

export async function getCaseEvidence(db: ScopedDatabase, chargeId: string): Promise<CaseEvidence> {
  const charge = await getCharge(db, chargeId);
  return {
    charge,
    records: await listEvidenceRecords(db, charge),
    otherCharges: await listOtherCharges(db, charge),
  };
}
