import { type ScopedDatabase, scopeToOperator } from "@server/db/ScopedDatabase";
import type { Dependencies } from "@server/dependencies";
import { refreshVisits } from "@server/features/visits/storedVisits";

import { seedAuthorisations } from "./authorisations";
import { seedChargePayments } from "./chargePayments";
import { seedDecisions } from "./decisions";
import { seedOpenFlags } from "./flags";
import { seedObservations } from "./observations";
import { OPERATOR_ID, seedOperators } from "./operators";
import { seedShifts } from "./shifts";

/**
 * Brings the invented data up to the present, and keeps whatever a developer has entered.
 * Returns the database of the main operator.
 */
export async function seedDatabase(
  { database, photoStorage }: Dependencies,
  historyDayCount: number,
): Promise<ScopedDatabase> {
  await seedOperators(database);
  const db = scopeToOperator(database, OPERATOR_ID);
  await seedAuthorisations(db);
  await seedShifts(db, photoStorage, historyDayCount);
  await seedDecisions(db);
  await seedChargePayments(db);
  await seedOpenFlags(db);
  await seedObservations({ db, photoStorage });
  await refreshVisits(db, 1000);
  return db;
}
