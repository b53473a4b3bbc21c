import { and, eq, inArray, or, type SQL, sql } from "drizzle-orm";

import type { ChargeState } from "@shared/rules/chargeState";
import { CHARGE_KINDS, STORED_CHARGE_STATUSES } from "@shared/schemas/charges";

import { charges } from "../../db/schema";

/** Selects the charges that satisfy `rule`, which is a function of `chargeState.ts`. */
export function matchChargeState(rule: (charge: ChargeState) => boolean): SQL {
  const conditions = CHARGE_KINDS.flatMap((kind) =>
    [false, true].flatMap((isSuspended) => {
      const statuses = STORED_CHARGE_STATUSES.filter((status) =>
        rule({ status, kind, isSuspended }),
      );
      if (statuses.length === 0) return [];
      return and(
        eq(charges.kind, kind),
        eq(charges.isSuspended, isSuspended),
        inArray(charges.status, statuses),
      );
    }),
  );
  // With parameters, PostgreSQL would plan a prepared statement again on every call.
  return (or(...conditions) ?? sql`false`).inlineParams();
}
