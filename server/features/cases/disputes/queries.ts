import { eq, sql } from "drizzle-orm";
import { pick } from "es-toolkit";

import type { Page } from "@shared/schemas/common";
import type { CaseListQuery } from "@shared/schemas/decisions";
import type { DisputeDetail, DisputeStatement, DisputeSummary } from "@shared/schemas/disputes";

import { getMissingRowError } from "../../../db/requireRow";
import { disputes, disputeStatements } from "../../../db/schema";
import type { ScopedDatabase } from "../../../db/ScopedDatabase";
import { chargeDisputeFields } from "../../charges/fields";
import { getCaseEvidence } from "../evidence";
import { createCaseKeyset, selectChargeSummary } from "../queries";

const statementFields = pick(disputeStatements, ["id", "statement", "submittedAt", "photoIds"]);
const statementOrder = sql`${disputeStatements.submittedAt}, ${disputeStatements.id}`;
const fromStatements = sql`from ${disputeStatements}
  where ${eq(disputeStatements.disputeId, disputes.id)}`;

const disputeFields = {
  ...chargeDisputeFields,
  statement: sql<string>`(select ${disputeStatements.statement} ${fromStatements}
    order by ${statementOrder} limit 1)`,
};

export async function listDisputes(
  db: ScopedDatabase,
  query: CaseListQuery,
): Promise<Page<DisputeSummary>> {
  const keyset = createCaseKeyset(disputes, disputes.submittedAt, query);
  const rows = await db
    .select({ ...disputeFields, charge: selectChargeSummary(disputes) }, disputes, keyset.condition)
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return keyset.toPage(rows, (dispute) => dispute.submittedAt);
}

export async function listStatements(
  db: ScopedDatabase,
  disputeId: string,
): Promise<DisputeStatement[]> {
  return db
    .select(statementFields, disputeStatements, eq(disputeStatements.disputeId, disputeId))
    .orderBy(statementOrder);
}

/** Returns the dispute `id`, or throws 404. */
export async function getDisputeDetail(db: ScopedDatabase, id: string): Promise<DisputeDetail> {
  const [dispute] = await db.select(disputeFields, disputes, eq(disputes.id, id));
  if (!dispute) throw await getMissingRowError(db, disputes, id);
  return {
    ...dispute,
    statements: await listStatements(db, id),
    ...(await getCaseEvidence(db, dispute.chargeId)),
  };
}
