import { isNull } from "drizzle-orm";

import {
  getOperatorEndpoint,
  type OperatorDetails,
  type OperatorSettings,
  operatorSettingsSchema,
  updateOperatorEndpoint,
} from "@shared/schemas/console/operator";

import { operators, violationCodes } from "../../../db/schema";
import type { ScopedDatabase } from "../../../db/ScopedDatabase";
import { defineRoute } from "../../../http/defineRoute";
import { createFieldError } from "../../../http/HttpError";
import { parseInput } from "../../../http/parseInput";
import { getDefaultPortalUrl, getOperator } from "../../operators/queries";
import { knownCurrencySchema, timeZoneSchema } from "../../operators/validation";
import { getChangedFields, recordChange } from "../auditLog";
import { type ConsoleContext, runChange } from "../changes";
import { lockCollection } from "../locks";
import { countRows } from "../tables";

const supportedSettingsSchema = operatorSettingsSchema.safeExtend({
  timeZone: timeZoneSchema,
  currency: knownCurrencySchema,
});

async function getOperatorDetails({ db, config }: ConsoleContext): Promise<OperatorDetails> {
  const operator = await getOperator(db, config.PUBLIC_URL);
  return { ...operator, defaultPortalUrl: getDefaultPortalUrl(config.PUBLIC_URL, operator.id) };
}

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
  const { db } = context;
  await lockCollection(db, "operator");
  const stored = await getOperatorDetails(context);
  const settings = parseInput(supportedSettingsSchema, { ...stored, ...changes }, "body");
  if (settings.currency !== stored.currency) await requireNoViolationCodes(db);

  const portalUrl = settings.portalUrl === stored.defaultPortalUrl ? null : settings.portalUrl;
  await db.update(operators, { ...settings, portalUrl }, undefined);

  const operator = await getOperatorDetails(context);
  await recordChange(context, {
    entity: "operator",
    entityId: operator.id,
    action: "updated",
    summary: operator.name,
    changedFields: getChangedFields(stored, operator),
  });
  return operator;
}

export const operatorRoutes = [
  defineRoute(getOperatorEndpoint, getOperatorDetails),

  defineRoute(updateOperatorEndpoint, ({ body, ...context }) =>
    runChange(context, (changeContext) => updateOperator(changeContext, body)),
  ),
];
