import { useStore } from "zustand";

import { useSession } from "@/context/SessionContext";
import type { OutboxItem } from "@/lib/outbox/outboxEntity";

export function useOutboxItems(): OutboxItem[] {
  return useStore(useSession().outbox, (state) => state.items);
}
