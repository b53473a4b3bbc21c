import { eq, getTableColumns, sql } from "drizzle-orm";
import { omit, pick } from "es-toolkit";

import type { Page } from "@shared/schemas/common";
import type { CaseListQuery } from "@shared/schemas/decisions";
import type { DisputeDetail, DisputeStatement, DisputeSummary } from "@shared/schemas/disputes";

import { aggregateJson } from "../../../db/json";
import { getMissingRowError } from "../../../db/requireRow";
import { disputes, disputeStatements } from "../../../db/schema";
import type { ScopedDatabase } from "../../../db/ScopedDatabase";
import { selectUserName } from "../../accounts/userFields";
import { getCaseEvidence } from "../evidence";
import { createCaseKeyset, selectChargeSummary } from "../queries";

const statementFields = pick(disputeStatements, ["id", "statement", "submittedAt"]);
const statementOrder = sql`${disputeStatements.submittedAt}, ${disputeStatements.id}`;
const fromStatements = sql`from ${disputeStatements}
  where ${eq(disputeStatements.disputeId, disputes.id)}`;

const disputeFields = {
  ...omit(getTableColumns(disputes), ["operatorId"]),
  decidedByName: selectUserName(disputes.decidedBy),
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

/** Returns the dispute `id`, or throws 404. */
export async function getDisputeDetail(db: ScopedDatabase, id: string): Promise<DisputeDetail> {
  const statementsJson = aggregateJson(statementFields, statementOrder);
  const statements = sql<DisputeStatement[]>`(select ${statementsJson} ${fromStatements})`;
  const [dispute] = await db.select(
    { ...disputeFields, statements },
    disputes,
    eq(disputes.id, id),
  );
  if (!dispute) throw await getMissingRowError(db, disputes, id);
  return { ...dispute, ...(await getCaseEvidence(db, dispute.chargeId)) };
}
