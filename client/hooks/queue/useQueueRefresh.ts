import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { useSession } from "@/context/SessionContext";
import { usePolling } from "@/hooks/ui/usePolling";
import { getLiveQueryKey } from "@/lib/checks/vehicleSources";
import { MINUTE_MS } from "@shared/rules/time";

export const VERDICT_POLL_INTERVAL_MS = MINUTE_MS;

/**
 * Refreshes the queue and its verdicts when the screen gains focus. The verdicts are also polled,
 * because the server pushes flags but not payments.
 */
export function useQueueRefresh(): void {
  const { queue, queryClient } = useSession();
  const isFocused = useIsFocused();

  /** Only the queries of mounted cards send a request. */
  function refreshVerdicts(): Promise<unknown> {
    const queryKeys = queue.getState().openItems.map((item) => getLiveQueryKey(item));
    return Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
  }

  const handleFocus = useEffectEvent(() => {
    void queue.refreshItems();
    void refreshVerdicts();
  });

  useEffect(() => {
    if (isFocused) handleFocus();
  }, [isFocused]);
  usePolling(refreshVerdicts, VERDICT_POLL_INTERVAL_MS);
}
