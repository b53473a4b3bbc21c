import { compact, groupBy, uniq } from "es-toolkit";

import type { ChargeDraft } from "@/lib/issue/chargeDraft";
import type { OutboxState } from "@/lib/outbox/outbox";
import { listPendingEntries, type PendingEntry } from "@/lib/outbox/pendingEntries";

const MAX_LISTED_PLATE_COUNT = 3;

/** One kind of work that exists only on this phone. */
export interface UnsyncedWork {
  title: string;
  count: number;
  detail?: string;
}

/** `KL68XRT, YE19KPD, RV22OLM and 2 more`, or the contents of entries without a plate. */
function formatDetail(entries: PendingEntry[]): string | undefined {
  const plates = uniq(compact(entries.map((entry) => entry.plate)));
  if (plates.length === 0) {
    return entries.length === 1 ? entries[0]?.contents || undefined : undefined;
  }
  const listedPlates = plates.slice(0, MAX_LISTED_PLATE_COUNT).join(", ");
  const otherCount = plates.length - MAX_LISTED_PLATE_COUNT;
  return otherCount > 0 ? `${listedPlates} and ${otherCount} more` : listedPlates;
}

export function listUnsyncedWork(
  outboxState: OutboxState,
  draft: ChargeDraft | null,
): UnsyncedWork[] {
  const entriesByTitle = groupBy(listPendingEntries(outboxState), (entry) => entry.title);
  return [
    ...Object.entries(entriesByTitle).map(([title, entries]) => ({
      title,
      count: entries.length,
      detail: formatDetail(entries),
    })),
    { title: "Saved item that can't be read", count: outboxState.unreadableItemCount },
    { title: "Unfinished charge", count: draft ? 1 : 0, detail: draft?.plate || undefined },
  ].filter(({ count }) => count > 0);
}
