import { defineOutboxEntity, requireRecordId } from "@/lib/outbox/outboxEntity";
import { chargePrintSchema, createPrintEndpoint } from "@shared/schemas/chargePrints";

import { type ChargeDependencies, persistChargeRecords } from "./chargeRecords";

export const printEntity = defineOutboxEntity({
  name: "print",
  payloadSchema: chargePrintSchema,
  isEvidence: true,
  attachmentNoun: "print",
  getDependencyId: ({ chargeId }) => chargeId,
  describePayload: ({ chargeId }) => ({ title: "Charge", chargeId }),
  async deliverPayload({ chargeId, ...body }, dependencies: ChargeDependencies) {
    const input = { params: { id: chargeId }, body };
    const print = await dependencies.api.callEndpoint(createPrintEndpoint, input);
    await persistChargeRecords(dependencies, chargeId, {
      prints: [requireRecordId(body.id, print)],
    });
  },
});
