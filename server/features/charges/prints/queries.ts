import type { ChargePrint } from "@shared/schemas/chargePrints";

import { insertOnce } from "../../../db/insertOnce";
import { activityEvents, chargePrints } from "../../../db/schema";
import type { ScopedDatabase } from "../../../db/ScopedDatabase";
import { publishCharges } from "../publishCharges";

/** Stores the print with its activity event, and returns whether this was its first write. */
export function insertPrint(
  db: ScopedDatabase,
  agentId: string,
  print: ChargePrint,
): Promise<boolean> {
  // A replay must find the stored print after the officer has lost access to the charge.
  return db.widenToOperator().runTransaction(async (transaction) => {
    const isFirstWrite = await insertOnce(transaction, chargePrints, { ...print, agentId });
    if (isFirstWrite) {
      await transaction.insert(activityEvents, {
        agentId,
        type: "print",
        refId: print.id,
        at: print.printedAt,
      });
      await publishCharges(transaction, [print.chargeId]);
    }
    return isFirstWrite;
  });
}
