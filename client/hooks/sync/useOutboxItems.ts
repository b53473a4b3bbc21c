import { useStore } from "zustand";

import { useSession } from "@/context/SessionContext";
import type { OutboxItem } from "@/lib/outbox/outboxItem";
import { selectPendingItemCount } from "@/lib/outbox/outboxStore";

export function useOutboxItems(): OutboxItem[] {
  return useStore(useSession().outbox, (state) => state.items);
}

export function usePendingItemCount(): number {
  return useStore(useSession().outbox, selectPendingItemCount);
}
