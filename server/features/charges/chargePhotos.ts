import type { ChargePhoto } from "@shared/schemas/chargePhotos";
import type { ChargeNotice } from "@shared/schemas/charges";

import { publishCharges } from "./publishCharges";
import { createFieldError } from "../../http/HttpError";
import { type PhotoContext, type PhotoUpload, storePhoto } from "../photos/service";

/** Stores one of the photos that `charge` declared. */
export async function storeChargePhoto(
  context: PhotoContext,
  { id: chargeId, photoIds }: Pick<ChargeNotice, "id" | "photoIds">,
  upload: PhotoUpload,
): Promise<{ photo: ChargePhoto; isFirstWrite: boolean }> {
  if (!photoIds.includes(upload.id)) {
    throw createFieldError({ id: `Expected one of the photoIds of charge ${chargeId}` });
  }
  const { photo, isFirstWrite } = await storePhoto(context, { chargeId }, upload, (transaction) =>
    publishCharges(transaction, [chargeId]),
  );
  return { photo: { ...photo, chargeId }, isFirstWrite };
}
