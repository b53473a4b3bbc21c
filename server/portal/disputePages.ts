import { asyncNoop, mapAsync } from "es-toolkit";
import type { z } from "zod";

import type { Charge } from "@shared/schemas/charges";
import { MAX_DISPUTE_PHOTO_COUNT } from "@shared/schemas/disputes";
import { disputeFormSchema } from "@shared/schemas/portal";

import { buildChargeView } from "./chargeView";
import { findPhotoError, receivePhotos, toUploads } from "./disputePhotos";
import { EMPTY_FORM, parseForm } from "./forms";
import { type Message, MESSAGES } from "./messages";
import type { PageContext } from "./pageContext";
import { admitSubmission, DISPUTE_LIMIT } from "./rateLimits";
import { sendMessagePage, sendPage } from "./sendPage";
import { getIds } from "../db/rows";
import { queueAcknowledgement } from "../features/cases/disputes/decisionEmail";
import { submitDispute } from "../features/cases/disputes/submitDispute";
import { getChargePath } from "../features/operators/portalPaths";
import { findPhoto, type PhotoUpload, storePhoto } from "../features/photos/service";
import { listUploadedFiles, runUploadTask } from "../http/fileUpload";

export function showDisputeForm(context: PageContext, charge: Charge): void {
  const view = buildChargeView(context, charge);
  if (!view.isDisputable) return context.response.redirect(303, view.path);

  sendPage(context, 200, "dispute", { charge: view, form: EMPTY_FORM });
}

function storeStatement(
  context: PageContext,
  chargeId: string,
  { statement, email }: z.output<typeof disputeFormSchema>,
  uploads: PhotoUpload[],
): ReturnType<typeof submitDispute> {
  return context.db.runTransaction(async (db) => {
    const result = await submitDispute(db, {
      chargeId,
      statement,
      email,
      photoIds: getIds(uploads),
    });
    if (result !== "accepted") return result;

    for (const upload of uploads) {
      if (!(await findPhoto(db, upload.id))) {
        await storePhoto({ ...context, db }, { chargeId }, upload, asyncNoop);
      }
    }
    if (email) await queueAcknowledgement({ ...context, db }, chargeId, email);
    return result;
  });
}

export async function submitDisputeForm(context: PageContext, charge: Charge): Promise<void> {
  const view = buildChargeView(context, charge);
  const isAdmitted = await admitSubmission(context, DISPUTE_LIMIT);
  const uploadError = await receivePhotos(context, isAdmitted ? MAX_DISPUTE_PHOTO_COUNT : 0);
  const { form, data } = parseForm(disputeFormSchema, { ...context.request.body });
  const sendForm = (status: number, banner?: Message): void =>
    sendPage(context, status, "dispute", { charge: view, form, banner });
  if (!isAdmitted) return sendForm(429, MESSAGES.rateLimited);

  const result = await runUploadTask(context.db, async () => {
    const uploads = toUploads(
      charge,
      await mapAsync(uploadError ? [] : listUploadedFiles(context.request), (file) =>
        file.readContent(),
      ),
    );
    const photoError = uploadError ?? (await findPhotoError(context.db, charge, uploads));
    if (photoError) form.errors.photos = photoError;
    else if (!data && uploads.length > 0) form.errors.photos = "Choose your photos again";
    return data && !photoError ? storeStatement(context, charge.id, data, uploads) : "invalid";
  });
  if (result === "invalid") return sendForm(400);
  if (result === "accepted") return context.response.redirect(303, `${view.path}/dispute/sent`);
  if (result === "limit_reached") return sendForm(409, MESSAGES.statementLimit);
  sendMessagePage(context, 409, MESSAGES.disputeClosed, [
    { label: "View the decision", path: view.path },
  ]);
}

export function showDisputeConfirmation(context: PageContext, charge: Charge): void {
  const path = getChargePath(context.slug, charge.id);
  if (charge.status !== "disputed") return context.response.redirect(303, path);

  sendMessagePage(context, 200, MESSAGES.disputeReceived, [{ label: "Back to the charge", path }]);
}
