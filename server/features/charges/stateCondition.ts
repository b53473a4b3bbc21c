import { inArray, type SQL } from "drizzle-orm";

import type { ChargeState } from "@shared/rules/chargeState";
import { STORED_CHARGE_STATUSES } from "@shared/schemas/charges";

import { charges } from "../../db/schema";

/** Selects the charges that satisfy `rule`, which is a function of `chargeState.ts`. */
export function matchChargeState(rule: (charge: ChargeState) => boolean): SQL {
  const statuses = STORED_CHARGE_STATUSES.filter((status) => rule({ status }));
  return inArray(charges.status, statuses);
}
