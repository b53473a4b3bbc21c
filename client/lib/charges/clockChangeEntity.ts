import { z } from "zod";

import { defineOutboxEntity, requireRecordId } from "@/lib/outbox/outboxEntity";
import { reportClockChangeEndpoint } from "@shared/schemas/charges";
import { idSchema } from "@shared/schemas/common";

import type { ChargeDependencies } from "./chargeRecords";

/** A separate write, because the change can be found after the charge's payload was queued. */
export const clockChangeEntity = defineOutboxEntity({
  name: "clockChange",
  payloadSchema: z.object({ id: idSchema, chargeId: idSchema }),
  attachmentNoun: "clock change",
  getDependencyId: ({ chargeId }) => chargeId,
  describePayload: ({ chargeId }) => ({ title: "Clock change", chargeId }),
  async deliverPayload({ chargeId }, { api, charges }: ChargeDependencies) {
    const charge = await api.callEndpoint(reportClockChangeEndpoint, { params: { id: chargeId } });
    await charges.persistItem(requireRecordId(chargeId, charge));
  },
});
