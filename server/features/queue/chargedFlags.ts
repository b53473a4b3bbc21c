import { randomUUID } from "node:crypto";

import { and, eq, or, sql } from "drizzle-orm";
import { partition } from "es-toolkit";

import { isFlagOfCharge } from "@shared/rules/chargeSources";
import type { CreateCharge } from "@shared/schemas/charges";
import type { Flag } from "@shared/schemas/queue";

import { flagFields, isOpenFlag, saveResolution, updateFlags } from "./queries";
import { activityEvents, flags } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { defineStatement, type Placeholders, selectScoped } from "../../db/statements";

const lockCandidateFlags = defineStatement(
  "lock_flags_of_charge",
  (values: Placeholders<{ plate: string; sourceFlagId: string | null }>) => {
    const isCandidate = or(
      eq(flags.id, values.sourceFlagId),
      and(isOpenFlag, eq(flags.plate, values.plate)),
    );
    return sql<Flag>`${selectScoped(flagFields, flags, isCandidate)} order by ${flags.id} for update`;
  },
);

/**
 * Returns the source flag of `charge` and its vehicle's open flags, locked until commit. The
 * vehicle's flags in other zones only record the time of the charge.
 */
export async function lockFlagsOfCharge(
  transaction: ScopedDatabase,
  charge: CreateCharge,
): Promise<Flag[]> {
  const sourceFlagId = charge.queueItemId ?? null;
  const candidates = await transaction.execute(lockCandidateFlags, { ...charge, sourceFlagId });
  const [ownFlags, otherFlags] = partition(candidates, (flag) => isFlagOfCharge(flag, charge));
  for (const { id, plate, flaggedAt } of otherFlags) {
    if (plate === charge.plate && flaggedAt <= charge.issuedAt) {
      await updateFlags(transaction, { chargedAt: charge.issuedAt }, eq(flags.id, id));
    }
  }
  return ownFlags;
}

/** Resolves the open ones of `lockedFlags` as charged, each with its activity event. */
export async function resolveFlagsByCharge(
  transaction: ScopedDatabase,
  lockedFlags: Flag[],
  { id: chargeId, agentId, issuedAt }: CreateCharge & { agentId: string },
): Promise<void> {
  for (const flag of lockedFlags.filter(({ status }) => status === "open")) {
    const id = randomUUID();
    await transaction.insert(activityEvents, {
      id,
      agentId,
      type: "resolve",
      refId: flag.id,
      at: issuedAt,
    });
    await saveResolution(transaction, flag.id, {
      id,
      outcome: "charged",
      chargeId,
      resolvedBy: agentId,
      resolvedAt: issuedAt,
    });
  }
}
