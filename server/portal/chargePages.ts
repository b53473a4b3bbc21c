import { listReceivedPhotos } from "@shared/rules/chargePhotos";
import type { Charge } from "@shared/schemas/charges";

import { buildChargeView } from "./chargeView";
import { MESSAGES } from "./messages";
import { type PageContext, requirePathId } from "./pageContext";
import { sendMessagePage, sendPage } from "./sendPage";
import { getIds } from "../db/rows";
import { findCharge, getCharge } from "../features/charges/queries";
import { getChargePath, getPortalPath } from "../features/operators/portalPaths";
import { sendPhoto } from "../features/photos/sendPhoto";

/** Passes the charge in the path to `handlePage`. A ticket can be scanned before its charge syncs. */
export function withCharge(
  handlePage: (context: PageContext, charge: Charge) => Promise<void> | void,
): (context: PageContext) => Promise<void> {
  return async (context) => {
    const { db, request, slug } = context;
    const chargeId = requirePathId(request, "chargeId");
    const charge = await findCharge(db, chargeId);
    if (charge?.erasedAt) return sendMessagePage(context, 410, MESSAGES.chargeErased);
    if (charge) return handlePage(context, charge);

    sendMessagePage(context, 404, MESSAGES.chargeNotSynced, [
      { label: "Try again", path: getChargePath(slug, chargeId) },
      { label: "Find another charge", path: getPortalPath(slug) },
    ]);
  };
}

export function showCharge(context: PageContext, charge: Charge): void {
  sendPage(context, 200, "charge", { charge: buildChargeView(context, charge) });
}

/** The original is never public, because its metadata can identify the officer's phone. */
export async function showStampedPhoto(context: PageContext): Promise<void> {
  const { db, operator, request } = context;
  const charge = await getCharge(db, requirePathId(request, "chargeId"));
  await sendPhoto(context, getIds(listReceivedPhotos(charge)), {
    photoId: requirePathId(request, "photoId"),
    variant: "stamped",
    timeZone: operator.timeZone,
    reference: charge.reference,
  });
}
