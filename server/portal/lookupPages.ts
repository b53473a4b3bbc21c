import { and, eq, isNotNull } from "drizzle-orm";

import { lookupFormSchema } from "@shared/schemas/portal";

import { EMPTY_FORM, parseForm } from "./forms";
import { MESSAGES } from "./messages";
import type { PageContext } from "./pageContext";
import { admitSubmission, LOOKUP_LIMIT } from "./rateLimits";
import { sendMessagePage, sendPage } from "./sendPage";
import { countRows } from "../db/rows";
import { charges } from "../db/schema";
import { findChargeId } from "../features/charges/queries";
import { getChargePath } from "../features/operators/portalPaths";

export function showLookupForm(context: PageContext): void {
  sendPage(context, 200, "lookup", { form: EMPTY_FORM });
}

export async function submitLookupForm(context: PageContext): Promise<void> {
  const { db, request, response, slug } = context;
  const { form, data } = parseForm(lookupFormSchema, request.body);
  if (!data) return sendPage(context, 400, "lookup", { form });

  if (!(await admitSubmission(context, LOOKUP_LIMIT))) {
    return sendPage(context, 429, "lookup", { form, banner: MESSAGES.rateLimited });
  }

  const chargeId = await findChargeId(db, data);
  const isErased = and(eq(charges.reference, data.reference), isNotNull(charges.erasedAt));
  if (!chargeId && (await countRows(db, charges, isErased)) > 0) {
    return sendMessagePage(context, 410, MESSAGES.chargeErased);
  }
  if (!chargeId) return sendPage(context, 404, "lookup", { form, banner: MESSAGES.lookupFailed });

  response.redirect(303, getChargePath(slug, chargeId));
}
