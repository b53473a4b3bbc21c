import { defineOutboxEntity, requireRecordId } from "@/lib/outbox/outboxEntity";
import { recordServiceEndpoint, serviceRequestSchema } from "@shared/schemas/chargeService";
import { idSchema } from "@shared/schemas/common";

import { type ChargeDependencies, persistChargeRecords } from "./chargeRecords";

export const serviceEntity = defineOutboxEntity({
  name: "service",
  payloadSchema: serviceRequestSchema.required().extend({ chargeId: idSchema }),
  isEvidence: true,
  attachmentNoun: "service record",
  getDependencyId: ({ chargeId }) => chargeId,
  describePayload: ({ chargeId }) => ({ title: "Charge", chargeId }),

  async deliverPayload({ chargeId, ...body }, dependencies: ChargeDependencies) {
    const service = await dependencies.api.callEndpoint(recordServiceEndpoint, {
      params: { id: chargeId },
      body,
    });
    await persistChargeRecords(dependencies, chargeId, {
      service: requireRecordId(body.id, service),
    });
  },
});
