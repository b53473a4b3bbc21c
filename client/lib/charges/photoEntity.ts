import type { Dependencies } from "@/lib/dependencies";
import { defineOutboxEntity, requireRecordId } from "@/lib/outbox/outboxEntity";
import { appendPhotoFile } from "@/lib/photos/photoFiles";
import { chargePhotoSchema, uploadPhotoEndpoint } from "@shared/schemas/chargePhotos";

import { type ChargeDependencies, persistChargeRecords } from "./chargeRecords";

export const photoEntity = defineOutboxEntity({
  name: "photo",
  payloadSchema: chargePhotoSchema.pick({ id: true, chargeId: true, takenAt: true }),
  isEvidence: true,
  isUpload: true,
  attachmentNoun: "photo",
  getDependencyId: ({ chargeId }) => chargeId,
  describePayload: ({ chargeId }) => ({ title: "Charge", chargeId }),
  async deliverPayload(
    { chargeId, ...body },
    dependencies: ChargeDependencies & Dependencies<"services" | "userId">,
  ) {
    const photo = await dependencies.api.callEndpoint(
      uploadPhotoEndpoint,
      { params: { id: chargeId }, body },
      { appendFile: (form) => appendPhotoFile(dependencies, form, body.id) },
    );
    await persistChargeRecords(dependencies, chargeId, {
      photos: [requireRecordId(body.id, photo)],
    });
  },
});
