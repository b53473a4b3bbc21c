import { unionBy } from "es-toolkit";

import type { ApiClient } from "@/lib/api/apiClient";
import type { ServerListActions } from "@/lib/cache/serverList";
import {
  defineOutboxEntity,
  type OutboxItem,
  requireRecordId,
  selectPayloads,
} from "@/lib/outbox/outboxEntity";
import type { User } from "@shared/schemas/accounts";
import { createPinEndpoint, createPinSchema, type SweepPin } from "@shared/schemas/pins";

export const pinEntity = defineOutboxEntity({
  name: "pin",
  payloadSchema: createPinSchema,
  describePayload: () => ({ title: "Sweep pin" }),
  async deliverPayload(body, { api, pins }: { api: ApiClient; pins: ServerListActions<SweepPin> }) {
    const pin = await api.callEndpoint(createPinEndpoint, { body });
    await pins.persistItem(requireRecordId(body.id, pin));
  },
});

export function applyPendingPins(
  pins: SweepPin[],
  outboxItems: OutboxItem[],
  user: User,
): SweepPin[] {
  const pendingPins = selectPayloads(outboxItems, pinEntity).map((pin) => ({
    ...pin,
    agentId: user.id,
    agentName: user.name,
  }));
  return unionBy(pins, pendingPins, ({ id }) => id);
}
