import {
  getPhotoEndpoint,
  MAX_PHOTO_BYTES,
  uploadPhotoEndpoint,
} from "@shared/schemas/chargePhotos";

import { sendPhoto } from "./sendPhoto";
import { readPhotoVariant, storePhoto } from "./service";
import { requireRow } from "../../db/requireRow";
import { charges } from "../../db/schema";
import { defineRoute, getWriteStatus } from "../../http/defineRoute";
import { createFileUploadParser, requireUploadedFile } from "../../http/fileUpload";
import { requireOwnCharge } from "../charges/queries";

export const photoRoutes = [
  defineRoute(
    uploadPhotoEndpoint,
    async ({ db, photoStorage, principal, params, body, request, response }) => {
      const charge = await requireOwnCharge(db, params.id, principal.userId);
      const upload = { ...body, content: requireUploadedFile(request) };
      const { photo, isFirstWrite } = await storePhoto(db, photoStorage, charge, upload);
      response.status(getWriteStatus(isFirstWrite));
      return photo;
    },
    { bodyParser: createFileUploadParser(MAX_PHOTO_BYTES) },
  ),

  defineRoute(
    getPhotoEndpoint,
    async ({ db, photoStorage, principal, params, query, response }) => {
      await requireRow(db, charges, params.id);
      const file = await readPhotoVariant(db, photoStorage, {
        chargeId: params.id,
        photoId: params.photoId,
        variant: query.variant,
        timeZone: principal.timeZone,
      });
      sendPhoto(response, file);
    },
  ),
];
