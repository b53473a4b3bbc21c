import type { Charge } from "@shared/schemas/charges";
import { disputeFormSchema } from "@shared/schemas/portal";

import { buildChargeView } from "./chargeView";
import { EMPTY_FORM, parseForm } from "./forms";
import { MESSAGES } from "./messages";
import type { PageContext } from "./pageContext";
import { admitSubmission, DISPUTE_LIMIT } from "./rateLimits";
import { sendMessagePage, sendPage } from "./sendPage";
import { submitDispute } from "../features/cases/disputes/submitDispute";
import { getChargePath } from "../features/operators/portalPaths";

export function showDisputeForm(context: PageContext, charge: Charge): void {
  const view = buildChargeView(context, charge);
  if (!view.isDisputable) return context.response.redirect(303, view.path);

  sendPage(context, 200, "dispute", { charge: view, form: EMPTY_FORM });
}

export async function submitDisputeForm(context: PageContext, charge: Charge): Promise<void> {
  const { db, request, response } = context;
  const view = buildChargeView(context, charge);
  const { form, data } = parseForm(disputeFormSchema, request.body);
  if (!data) return sendPage(context, 400, "dispute", { charge: view, form });

  if (!(await admitSubmission(context, DISPUTE_LIMIT))) {
    return sendPage(context, 429, "dispute", { charge: view, form, banner: MESSAGES.rateLimited });
  }

  const isAccepted = await submitDispute(db, { ...data, chargeId: charge.id });
  if (isAccepted) return response.redirect(303, `${view.path}/dispute/sent`);

  const links = [{ label: "View the decision", path: view.path }];
  sendMessagePage(context, 409, MESSAGES.disputeClosed, links);
}

export function showDisputeConfirmation(context: PageContext, charge: Charge): void {
  const path = getChargePath(context.slug, charge.id);
  if (charge.status !== "disputed") return context.response.redirect(303, path);

  sendMessagePage(context, 200, MESSAGES.disputeReceived, [{ label: "Back to the charge", path }]);
}
