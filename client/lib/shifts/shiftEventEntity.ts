import type { ApiClient } from "@/lib/api/apiClient";
import { defineOutboxEntity, requireRecordId } from "@/lib/outbox/outboxEntity";
import { createShiftEventEndpoint, shiftEventSchema } from "@shared/schemas/shifts";

export const shiftEventEntity = defineOutboxEntity({
  name: "shiftEvent",
  payloadSchema: shiftEventSchema,
  describePayload: ({ type }) => ({ title: type === "shift_start" ? "Shift start" : "Shift end" }),
  async deliverPayload(body, { api }: { api: ApiClient }) {
    requireRecordId(body.id, await api.callEndpoint(createShiftEventEndpoint, { body }));
  },
});
