import { z } from "zod";

import { chargePhotoSchema } from "@shared/schemas/chargePhotos";
import { chargePrintSchema } from "@shared/schemas/chargePrints";
import { voidRequestSchema } from "@shared/schemas/chargeReviews";
import { chargeNoticeSchema } from "@shared/schemas/charges";
import { idSchema, plateSchema, timestampSchema } from "@shared/schemas/common";
import { createObservationSchema } from "@shared/schemas/observations";
import { createPinSchema } from "@shared/schemas/pins";
import { resolutionSchema } from "@shared/schemas/queue";
import { shiftEventSchema } from "@shared/schemas/shifts";

/** A write for the server. The id of its payload is also the id of the outbox item. */
const outboxWriteSchema = z.discriminatedUnion("entity", [
  z.object({ entity: z.literal("charge"), payload: chargeNoticeSchema }),
  z.object({
    entity: z.literal("photo"),
    payload: chargePhotoSchema.pick({ id: true, chargeId: true, takenAt: true }),
  }),
  z.object({ entity: z.literal("print"), payload: chargePrintSchema }),
  z.object({
    entity: z.literal("voidRequest"),
    payload: voidRequestSchema.extend({ chargeId: idSchema }),
  }),
  z.object({ entity: z.literal("shiftEvent"), payload: shiftEventSchema }),
  z.object({ entity: z.literal("pin"), payload: createPinSchema }),
  z.object({ entity: z.literal("observation"), payload: createObservationSchema }),
  z.object({
    entity: z.literal("observationEnd"),
    payload: z.object({ id: idSchema, observationId: idSchema, endedAt: timestampSchema }),
  }),
  z.object({
    entity: z.literal("resolution"),
    payload: resolutionSchema.safeExtend({ queueItemId: idSchema, plate: plateSchema }),
  }),
]);
export type OutboxWrite = z.infer<typeof outboxWriteSchema>;
export type OutboxEntity = OutboxWrite["entity"];
export type OutboxPayloads = { [Write in OutboxWrite as Write["entity"]]: Write["payload"] };

const deliveryStateSchema = z.object({
  id: idSchema,
  /** The sending order. `createdAt` cannot give it, because the clock can move backwards. */
  sequence: z.int(),
  createdAt: timestampSchema,
  attempts: z.int(),
  lastError: z.string().nullable(),
  /** The error code of a failure that would repeat. Only the user retries such an item. */
  refusalCode: z.string().nullable(),
});

export const outboxItemSchema = z.intersection(outboxWriteSchema, deliveryStateSchema);
export type OutboxItem = z.infer<typeof outboxItemSchema>;

/** Returns the id of the record that the server must have before it can accept `item`. */
export function getDependencyId({ payload }: OutboxItem): string | undefined {
  if ("endedAt" in payload) return payload.observationId;
  return "chargeId" in payload ? payload.chargeId : undefined;
}

/** A charge with its photos and prints is one group, which users see as one pending item. */
export function getGroupId(item: OutboxItem): string {
  return item.entity === "photo" || item.entity === "print" ? item.payload.chargeId : item.id;
}

/** Returns the payloads of the items of one entity, oldest first. */
export function selectPayloads<Entity extends OutboxEntity>(
  items: OutboxItem[],
  entity: Entity,
): OutboxPayloads[Entity][] {
  return items
    .filter((item) => item.entity === entity)
    .map((item) => item.payload as OutboxPayloads[Entity]);
}
