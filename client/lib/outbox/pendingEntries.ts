import { countBy, groupBy } from "es-toolkit";

import { formatCount, joinDetails } from "@shared/format/text";

import type { BatchState } from "./batchQueue";
import type { OutboxState } from "./outbox";
import {
  getDependencyId,
  type ItemDescription,
  MISSING_FILE_CODE,
  type OutboxItem,
} from "./outboxEntity";

const REFUSAL_REASONS: Record<string, string> = {
  forbidden: "This zone or record isn't assigned to you.",
  not_found: "The server no longer has what this refers to.",
  id_conflict: "The server already holds a different version of this.",
  payload_too_large: "A photo is too large.",
  [MISSING_FILE_CODE]: "A photo's file is missing.",
};

/** One pending item as the user sees it: a record with its attachments, or a batch. */
export interface PendingEntry extends ItemDescription {
  id: string;
  /** Such as `2 photos · 1 print`, or empty. */
  contents: string;
  createdAt: string;
  attempts: number;
  /** Set when the entry is no longer retried automatically. */
  refusalReason?: string;
  isDiscardable?: boolean;
  /** The record has synced, and the file of its next photo no longer exists. */
  isPhotoMissing?: boolean;
}

function getGroupId(item: OutboxItem): string {
  if (!item.entity.attachmentNoun) return item.id;
  return item.entity.describePayload(item.payload).chargeId ?? getDependencyId(item) ?? item.id;
}

function buildGroupEntries(items: OutboxItem[]): PendingEntry[] {
  const [firstItem] = items;
  if (!firstItem) return [];
  const { id, entity, payload, createdAt, attempts } = firstItem;
  const refusalCode = items.find((item) => item.refusalCode !== null)?.refusalCode;
  const isPhotoMissing = firstItem.refusalCode === MISSING_FILE_CODE;
  const nouns = items.flatMap((item) => item.entity.attachmentNoun ?? []);
  const nounCounts = Object.entries(countBy(nouns, (noun) => noun));

  return [
    {
      ...entity.describePayload(payload),
      id,
      contents: joinDetails(...nounCounts.map(([noun, count]) => formatCount(count, noun))),
      createdAt,
      attempts,
      refusalReason: refusalCode
        ? (REFUSAL_REASONS[refusalCode] ?? "The server couldn't accept its details.")
        : undefined,
      isDiscardable: !entity.isEvidence || isPhotoMissing,
      isPhotoMissing,
    },
  ];
}

function buildBatchEntries({ entity, records, attempts }: BatchState): PendingEntry[] {
  const createdAt = records[0]?.at;
  const contents = formatCount(records.length, entity.recordNoun);
  return createdAt ? [{ id: entity.name, title: entity.title, contents, createdAt, attempts }] : [];
}

/** Returns the records oldest first, and then the batches. */
export function listPendingEntries({ items, batches }: OutboxState): PendingEntry[] {
  return [
    ...Object.values(groupBy(items, getGroupId)).flatMap(buildGroupEntries),
    ...batches.flatMap(buildBatchEntries),
  ];
}

/** Counts the entries that are not batches, and the unreadable items. */
export function selectPendingItemCount({ items, unreadableItemCount }: OutboxState): number {
  return new Set(items.map(getGroupId)).size + unreadableItemCount;
}
