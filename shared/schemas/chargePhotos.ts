import { z } from "zod";

import { idParamsSchema, idSchema, timestampSchema } from "./common";
import { defineEndpoint } from "./endpoint";

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

export const photoVariantSchema = z.enum(["original", "stamped", "thumbnail"]);
export type PhotoVariant = z.infer<typeof photoVariantSchema>;

export const capturedPhotoSchema = z.object({ id: idSchema, takenAt: timestampSchema });
export type CapturedPhoto = z.infer<typeof capturedPhotoSchema>;

export const chargePhotoSchema = capturedPhotoSchema.extend({
  chargeId: idSchema,
  remoteKey: z.string(),
  /** The hexadecimal SHA-256 digest of the original file. */
  sha256: z.string(),
});
export type ChargePhoto = z.infer<typeof chargePhotoSchema>;

export const uploadPhotoEndpoint = defineEndpoint({
  method: "post",
  path: "/charges/:id/photos",
  summary: "Upload one of the photos that a charge declared",
  access: "agent",
  params: idParamsSchema,
  body: capturedPhotoSchema,
  isMultipart: true,
  response: chargePhotoSchema,
});

export const getPhotoEndpoint = defineEndpoint({
  method: "get",
  path: "/charges/:id/photos/:photoId",
  summary: "Download a photo",
  access: "agent",
  additionalAccess: ["administrator", "apiKey"],
  apiKeyScope: "charges",
  params: idParamsSchema.extend({ photoId: idSchema }),
  query: z.object({ variant: photoVariantSchema.default("original") }),
  responseMediaType: "image/*",
});
