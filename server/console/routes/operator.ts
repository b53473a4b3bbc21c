import { isNull } from "drizzle-orm";
import { pick } from "es-toolkit";

import type { LoggedValues } from "@shared/schemas/console/auditEntries";
import {
  getOperatorEndpoint,
  type OperatorDetails,
  type OperatorSettings,
  operatorSettingsSchema,
  updateOperatorEndpoint,
} from "@shared/schemas/console/operator";

import { countRows } from "../../db/rows";
import { operators, violationCodes } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { getChangedFields, recordChange } from "../../features/changeLog/auditLog";
import { type ConsoleContext, lockCollection, runChange } from "../../features/changeLog/changes";
import { getOperator, getOperatorDetails } from "../../features/operators/queries";
import { knownCurrencySchema, timeZoneSchema } from "../../features/operators/validation";
import { publishRecords } from "../../features/sync/events/publish";
import { defineRoute } from "../../http/defineRoute";
import { createFieldError } from "../../http/HttpError";
import { parseInput } from "../../http/parseInput";

const supportedSettingsSchema = operatorSettingsSchema.safeExtend({
  timeZone: timeZoneSchema,
  currency: knownCurrencySchema,
});

/** The amounts of existing codes would mean something else in another currency. */
async function requireNoViolationCodes(db: ScopedDatabase): Promise<void> {
  if ((await countRows(db, violationCodes, isNull(violationCodes.archivedAt))) > 0) {
    throw createFieldError({
      currency: "Archive all violation codes before changing the currency",
    });
  }
}

async function updateOperator(
  context: ConsoleContext,
  changes: Partial<OperatorSettings>,
): Promise<OperatorDetails> {
  const { db, config } = context;
  await lockCollection(db, "operator");
  const stored = await getOperatorDetails(db, config.PUBLIC_URL);
  const settings = parseInput(supportedSettingsSchema, { ...stored, ...changes }, "body");
  if (settings.currency !== stored.currency) await requireNoViolationCodes(db);

  const portalUrl = settings.portalUrl === stored.defaultPortalUrl ? null : settings.portalUrl;
  await db.update(operators, { ...settings, portalUrl }, undefined);
  await publishRecords(db, "operator", [await getOperator(db, config.PUBLIC_URL)]);

  const operator = await getOperatorDetails(db, config.PUBLIC_URL);
  const changedFields = getChangedFields(stored, operator, Object.keys(settings));
  await recordChange(context, {
    entity: "operator",
    entityId: operator.id,
    action: "updated",
    summary: operator.name,
    changedFields,
    oldValues: pick<LoggedValues, string>(stored, changedFields),
    newValues: pick<LoggedValues, string>(operator, changedFields),
  });
  return operator;
}

export const operatorRoutes = [
  defineRoute(getOperatorEndpoint, ({ db, config }) => getOperatorDetails(db, config.PUBLIC_URL)),

  defineRoute(updateOperatorEndpoint, ({ body, ...context }) =>
    runChange(context, (changeContext) => updateOperator(changeContext, body)),
  ),
];
