import { randomUUID } from "node:crypto";

import { chargeEntity } from "@/lib/charges/chargeEntity";
import { photoEntity } from "@/lib/charges/photoEntity";
import { printEntity } from "@/lib/charges/printEntity";
import { voidRequestEntity } from "@/lib/charges/voidRequestEntity";
import type { OutboxItem, OutboxWrite } from "@/lib/outbox/outboxEntity";
import type { ChargeNotice } from "@shared/schemas/charges";

type DeliveryState = Partial<Pick<OutboxItem, "lastError" | "refusalCode">>;

/** Builds one outbox item of each entity that can belong to the charge of `notice`. */
export function buildChargeOutboxItems(notice: ChargeNotice, deliveryState: DeliveryState = {}) {
  const { id: chargeId, issuedAt, photoIds } = notice;
  const [photoId = randomUUID()] = photoIds;

  function buildItem<Write extends OutboxWrite>(write: Write) {
    const initialState = { sequence: 1, attempts: 0, lastError: null, refusalCode: null };
    return {
      ...write,
      id: write.payload.id,
      createdAt: issuedAt,
      ...initialState,
      ...deliveryState,
    };
  }

  return {
    charge: buildItem({ entity: chargeEntity, payload: notice }),
    photo: buildItem({
      entity: photoEntity,
      payload: { id: photoId, chargeId, takenAt: issuedAt },
    }),
    print: buildItem({
      entity: printEntity,
      payload: { id: randomUUID(), chargeId, printedAt: issuedAt },
    }),
    voidRequest: buildItem({
      entity: voidRequestEntity,
      payload: { id: randomUUID(), chargeId, reason: "Wrong plate" },
    }),
  };
}
