import { useStore } from "zustand";

import { useSession } from "@/context/SessionContext";
import type { QueueItem } from "@shared/schemas/queue";

export function useOpenQueueItems(): QueueItem[] {
  const items = useStore(useSession().queue, (state) => state.items);
  return items.filter((item) => item.status === "open");
}
