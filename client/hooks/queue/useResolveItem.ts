import { useSession } from "@/context/SessionContext";
import { useStartCharge } from "@/hooks/issue/useStartCharge";
import { useDuty } from "@/hooks/shifts/useDuty";
import { useAction } from "@/hooks/ui/useAction";
import type { OneTapOutcome } from "@/lib/queue/queueStore";
import { playSuccessHaptic } from "@/services/haptics";
import type { Flag, QueueOutcome } from "@shared/schemas/queue";

/** Returns the handler of an outcome. "charged" only opens the issue flow, which resolves `item`. */
export function useResolveItem(
  item: Flag,
  onResolved?: () => void,
): (outcome: QueueOutcome) => void {
  const { queue } = useSession();
  const { ensureOffBreak } = useDuty();
  const startCharge = useStartCharge();

  const [resolveNow] = useAction(async (outcome: OneTapOutcome) => {
    if (!(await ensureOffBreak())) return;
    await queue.resolveItem(item, outcome);
    playSuccessHaptic();
    onResolved?.();
  }, `Couldn't save that. ${item.plate} is still in the queue.`);

  return (outcome) => {
    if (outcome !== "charged") return resolveNow(outcome);
    startCharge({ plate: item.plate, zoneId: item.zoneId, queueItemId: item.id });
  };
}
