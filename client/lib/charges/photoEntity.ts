import type { Dependencies } from "@/lib/dependencies";
import { defineOutboxEntity, requireRecordId } from "@/lib/outbox/outboxEntity";
import { appendPhotoFile } from "@/lib/photos/photoFiles";
import { capturedPhotoSchema, uploadPhotoEndpoint } from "@shared/schemas/chargePhotos";
import { idSchema } from "@shared/schemas/common";

import { type ChargeDependencies, persistChargeRecords } from "./chargeRecords";

export const photoEntity = defineOutboxEntity({
  name: "photo",
  payloadSchema: capturedPhotoSchema.extend({ chargeId: idSchema, serviceId: idSchema.optional() }),
  isEvidence: true,
  isUpload: true,
  attachmentNoun: "photo",
  getDependencyId: ({ chargeId, serviceId }) => serviceId ?? chargeId,
  describePayload: ({ chargeId }) => ({ title: "Charge", chargeId }),
  async deliverPayload(
    { chargeId, serviceId, ...body },
    dependencies: ChargeDependencies & Dependencies<"services" | "userId">,
  ) {
    const photo = await dependencies.api.callEndpoint(
      uploadPhotoEndpoint,
      { params: { id: chargeId }, body },
      { appendFile: (form) => appendPhotoFile(dependencies, form, body.id) },
    );
    const photos = [requireRecordId(body.id, photo)];
    await persistChargeRecords(
      dependencies,
      chargeId,
      serviceId ? { servicePhotos: photos } : { photos },
    );
  },
});
