import { groupBy } from "es-toolkit";

import type { OutboxItem } from "@/lib/outbox/outboxEntity";
import { isFlagOfCharge } from "@shared/rules/chargeSources";
import type { Charge } from "@shared/schemas/charges";
import type { Flag } from "@shared/schemas/queue";

/**
 * Resolves the flags that the user's `charges` resolve on the server. That covers an unsent charge,
 * and a flag whose open copy reaches the phone after the charge was sent.
 */
export function applyOwnCharges(
  flags: Flag[],
  charges: Charge[],
  outboxItems: OutboxItem[],
): Flag[] {
  const chargesByPlate = groupBy(charges, ({ plate }) => plate);
  const chargesByFlagId = groupBy(charges, ({ queueItemId }) => queueItemId ?? "");

  function resolvesFlag(charge: Charge, flag: Flag): boolean {
    if (!isFlagOfCharge(flag, charge)) return false;
    return charge.receivedAt === null
      ? outboxItems.some(({ id, refusalCode }) => id === charge.id && refusalCode === null)
      : flag.flaggedAt <= charge.receivedAt;
  }

  return flags.map((flag) => {
    if (flag.status !== "open") return flag;
    const candidates = [...(chargesByPlate[flag.plate] ?? []), ...(chargesByFlagId[flag.id] ?? [])];
    const charge = candidates.find((candidate) => resolvesFlag(candidate, flag));
    if (!charge) return flag;
    return {
      ...flag,
      status: "resolved",
      resolutionId: charge.id,
      resolvedBy: charge.agentId,
      resolvedByName: charge.agentName,
      resolvedAt: charge.issuedAt,
      outcome: "charged",
      chargeId: charge.id,
    };
  });
}
