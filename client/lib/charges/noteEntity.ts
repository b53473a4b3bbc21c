import { defineOutboxEntity, requireRecordId } from "@/lib/outbox/outboxEntity";
import { addNoteEndpoint, noteRequestSchema } from "@shared/schemas/chargeNotes";
import { idSchema } from "@shared/schemas/common";

import { type ChargeDependencies, persistChargeRecords } from "./chargeRecords";

export const noteEntity = defineOutboxEntity({
  name: "note",
  payloadSchema: noteRequestSchema.extend({ chargeId: idSchema }),
  attachmentNoun: "note",
  getDependencyId: ({ chargeId }) => chargeId,
  describePayload: ({ chargeId }) => ({ title: "Charge", chargeId }),

  async deliverPayload({ chargeId, ...body }, dependencies: ChargeDependencies) {
    const note = await dependencies.api.callEndpoint(addNoteEndpoint, {
      params: { id: chargeId },
      body,
    });
    await persistChargeRecords(dependencies, chargeId, {
      addedNotes: [requireRecordId(body.id, note)],
    });
  },
});
