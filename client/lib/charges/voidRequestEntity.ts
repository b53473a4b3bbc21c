import { defineOutboxEntity, requireRecordId } from "@/lib/outbox/outboxEntity";
import { createVoidRequestEndpoint, voidRequestSchema } from "@shared/schemas/chargeReviews";
import { idSchema } from "@shared/schemas/common";

import { type ChargeDependencies, persistChargeRecords } from "./chargeRecords";

export const voidRequestEntity = defineOutboxEntity({
  name: "voidRequest",
  payloadSchema: voidRequestSchema.extend({ chargeId: idSchema }),
  getDependencyId: ({ chargeId }) => chargeId,
  describePayload: ({ chargeId }) => ({ title: "Void request", chargeId }),
  async deliverPayload({ chargeId, ...body }, dependencies: ChargeDependencies) {
    const input = { params: { id: chargeId }, body };
    const review = await dependencies.api.callEndpoint(createVoidRequestEndpoint, input);
    await persistChargeRecords(dependencies, chargeId, {
      reviews: [requireRecordId(body.id, review)],
    });
  },
});
