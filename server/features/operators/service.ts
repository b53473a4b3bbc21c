import { randomUUID } from "node:crypto";

import type { Database } from "../../db/database";
import { operators, users } from "../../db/schema";

export const DEFAULT_NOTICE_WORDING =
  "The vehicle was parked in breach of the terms displayed at this location. " +
  "The driver must pay this charge, which is unpaid.";

type NewOperator = Omit<typeof operators.$inferInsert, "id" | "noticeWording">;

/** Creates an operator with its first administrator, and returns the operator's id. */
export async function createOperator(
  database: Database,
  operator: NewOperator,
  administrator: { name: string; email: string },
): Promise<string> {
  const operatorId = randomUUID();
  await database.transaction(async (transaction) => {
    await transaction
      .insert(operators)
      .values({ ...operator, id: operatorId, noticeWording: DEFAULT_NOTICE_WORDING });
    const { rowCount } = await transaction
      .insert(users)
      .values({ ...administrator, operatorId, isAdministrator: true })
      .onConflictDoNothing();
    if (rowCount === 0) throw new Error(`An account with email ${administrator.email} exists`);
  });
  return operatorId;
}
