import { listReceivedPhotos } from "@shared/rules/chargePhotos";
import {
  getPhotoEndpoint,
  MAX_PHOTO_BYTES,
  uploadPhotoEndpoint,
} from "@shared/schemas/chargePhotos";

import { sendPhoto } from "./sendPhoto";
import { getIds } from "../../db/rows";
import { defineRoute, getWriteStatus } from "../../http/defineRoute";
import { createFileUploadParser, withUploadedContent } from "../../http/fileUpload";
import { storeChargePhoto } from "../charges/chargePhotos";
import { getCharge, requireOwnCharge } from "../charges/queries";

export const photoRoutes = [
  defineRoute(
    uploadPhotoEndpoint,
    async ({ db, photoStorage, principal, params, body, request, response }) => {
      const charge = await requireOwnCharge(db, params.id, principal.userId);
      const { photo, isFirstWrite } = await withUploadedContent(db, request, (content) =>
        storeChargePhoto({ db, photoStorage }, charge, { ...body, content }),
      );
      response.status(getWriteStatus(isFirstWrite));
      return photo;
    },
    { bodyParser: createFileUploadParser(MAX_PHOTO_BYTES) },
  ),

  defineRoute(
    getPhotoEndpoint,
    async ({
      principal: { timeZone },
      params: { id, photoId },
      query: { variant },
      ...context
    }) => {
      const charge = await getCharge(context.db, id);
      await sendPhoto(context, getIds(listReceivedPhotos(charge)), {
        photoId,
        variant,
        timeZone,
        reference: charge.reference,
      });
    },
  ),
];
