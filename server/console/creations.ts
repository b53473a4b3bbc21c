import { randomUUID } from "node:crypto";

import type { AuditEntity } from "@shared/schemas/console/auditEntries";

import { insertOnce } from "../db/insertOnce";
import { creationRequests } from "../db/schema";
import { type ConsoleContext, runChange } from "../features/changeLog/changes";

/**
 * Runs `createRecord` in a transaction, unless `payload` repeats an earlier request. A `payload.id`
 * that was used with other values is 409.
 */
export function createOnce(
  context: ConsoleContext,
  payload: { entity: AuditEntity; id?: string },
  createRecord: (context: ConsoleContext, id: string) => Promise<void>,
): Promise<{ id: string; isFirstWrite: boolean }> {
  const id = payload.id ?? randomUUID();
  return runChange(context, async (changeContext) => {
    const isFirstWrite = await insertOnce(changeContext.db, creationRequests, { id }, payload);
    if (isFirstWrite) await createRecord(changeContext, id);
    return { id, isFirstWrite };
  });
}
