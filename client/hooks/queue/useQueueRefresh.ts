import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { useSession } from "@/context/SessionContext";

/** Refreshes the queue when the screen gains focus. */
export function useQueueRefresh(): void {
  const { refreshItems } = useSession().queue;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) void refreshItems();
  }, [isFocused, refreshItems]);
}
