import { defineOutboxEntity, requireRecordId } from "@/lib/outbox/outboxEntity";
import { chargeNoticeSchema, createChargeEndpoint } from "@shared/schemas/charges";

import type { ChargeDependencies } from "./chargeRecords";

export const chargeEntity = defineOutboxEntity({
  name: "charge",
  payloadSchema: chargeNoticeSchema,
  isEvidence: true,
  getDependencyId: ({ replacesChargeId }) => replacesChargeId ?? undefined,
  describePayload: ({ kind, plate }) => ({
    title: kind === "warning" ? "Warning" : "Charge",
    plate,
  }),
  async deliverPayload(body, { api, charges }: ChargeDependencies) {
    const charge = await api.callEndpoint(createChargeEndpoint, { body });
    await charges.persistItem(requireRecordId(body.id, charge));
  },
});
