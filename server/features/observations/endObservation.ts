import { and, eq, gte, sql } from "drizzle-orm";

import type { Observation } from "@shared/schemas/observations";

import { observationFields } from "./queries";
import { getMissingRowError } from "../../db/requireRow";
import { charges, observations } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { lockPlate } from "../cases/reviews/locks";
import { openReview } from "../cases/reviews/openReview";
import { publishRecords } from "../sync/events/publish";

/**
 * Marks the vehicle as gone, and opens a review of each later charge that cites the observation.
 * The first `endedAt` is kept, so a replay or a second agent's request does not change it.
 */
export function endObservation(
  db: ScopedDatabase,
  { id, plate }: Pick<Observation, "id" | "plate">,
  endedAt: string,
): Promise<Observation> {
  return db.runTransaction(async (transaction) => {
    await lockPlate(transaction, plate);
    const firstEndedAt = sql`coalesce(${observations.endedAt}, ${endedAt})`;
    const [observation] = await transaction
      .update(observations, { endedAt: firstEndedAt }, eq(observations.id, id))
      .returning(observationFields);
    if (!observation) throw await getMissingRowError(transaction, observations, id);

    const laterCharges = await transaction.select(
      { id: charges.id },
      charges,
      and(eq(charges.plate, plate), eq(charges.observationId, id), gte(charges.issuedAt, endedAt)),
    );
    for (const charge of laterCharges) {
      await openReview(transaction, charge.id, "observation_ended");
    }

    await publishRecords(transaction, "observations", [observation]);
    return observation;
  });
}
