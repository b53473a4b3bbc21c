import type { z } from "zod";

import { NetworkError } from "@/lib/api/errors";

/** The id of a payload is also the id of its outbox item. */
export interface OutboxPayload {
  id: string;
}

/** How Sync status names a pending item. */
export interface ItemDescription {
  title: string;
  plate?: string;
  /** The charge that the item belongs to. */
  chargeId?: string;
}

/**
 * One kind of write, which `session/outboxEntities.ts` lists. Its functions are declared as methods
 * so that one array can hold entities with different payloads.
 */
export interface OutboxEntity<
  Payload extends OutboxPayload = OutboxPayload,
  Dependencies = unknown,
> {
  /** Stored with each item, so it never changes. */
  name: string;
  /** A stored payload is sent as it was queued, so a new field must be optional. */
  payloadSchema: z.ZodType<Payload>;
  /** The user cannot discard it, even when the server has refused it. */
  isEvidence?: true;
  /** It is sent after the records, so that it never delays one. */
  isUpload?: true;
  /** Sync status counts it as a part of its dependency, with this noun: `2 photos`. */
  attachmentNoun?: string;
  /** Returns the id of the record that the server must have before it can accept `payload`. */
  getDependencyId?(payload: Payload): string | undefined;
  describePayload(payload: Payload): ItemDescription;
  /** Sends `payload` and persists the server's answer. The item is removed when this resolves. */
  deliverPayload(payload: Payload, dependencies: Dependencies): Promise<void>;
}

/** Checks an entity's definition and infers its payload's type. */
export function defineOutboxEntity<Payload extends OutboxPayload, Dependencies>(
  entity: OutboxEntity<Payload, Dependencies>,
): OutboxEntity<Payload, Dependencies> {
  return entity;
}

export interface OutboxWrite<Payload extends OutboxPayload = OutboxPayload> {
  entity: OutboxEntity<Payload>;
  payload: Payload;
}

export function buildWrite<Payload extends OutboxPayload>(
  entity: OutboxEntity<Payload>,
  payload: NoInfer<Payload>,
): OutboxWrite {
  return { entity, payload };
}

export interface OutboxItem<
  Payload extends OutboxPayload = OutboxPayload,
> extends OutboxWrite<Payload> {
  id: string;
  /** The sending order. `createdAt` cannot give it, because the clock can move backwards. */
  sequence: number;
  createdAt: string;
  attempts: number;
  lastError: string | null;
  /** The error code of a failure that would repeat. Only the user retries such an item. */
  refusalCode: string | null;
}

export function getDependencyId({ entity, payload }: OutboxWrite): string | undefined {
  return entity.getDependencyId?.(payload);
}

/** Returns the items of `entity`, oldest first. */
export function selectItems<Payload extends OutboxPayload>(
  items: OutboxItem[],
  entity: OutboxEntity<Payload>,
): OutboxItem<Payload>[] {
  return items.filter((item): item is OutboxItem<Payload> => item.entity === entity);
}

export function selectPayloads<Payload extends OutboxPayload>(
  items: OutboxItem[],
  entity: OutboxEntity<Payload>,
): Payload[] {
  return selectItems(items, entity).map((item) => item.payload);
}

/** A response confirms a write only if it is about the record that was written. */
export function requireRecordId<ConfirmedRecord extends { id: string }>(
  expectedId: string,
  record: ConfirmedRecord,
): ConfirmedRecord {
  if (record.id === expectedId) return record;
  throw new NetworkError(`The response has id ${record.id}; expected ${expectedId}`);
}

/** The file of an upload cannot be read. Its item is refused with `MISSING_FILE_CODE`. */
export class MissingFileError extends Error {}
export const MISSING_FILE_CODE = "photo_missing";
