import { and, eq, gte, lt, ne } from "drizzle-orm";

import { findResolvedSourceFlag, hasEndedBy } from "@shared/rules/chargeSources";
import { getChargeKind, isCounted } from "@shared/rules/chargeState";
import { MAX_CLOCK_ERROR_MS } from "@shared/rules/clock";
import { findUncontrolledPeriod } from "@shared/rules/controlledHours";
import { getLocalDayRange, type TimeRange } from "@shared/rules/time";
import { REVIEW_REASONS, type ReviewReason } from "@shared/schemas/chargeReviews";
import type { Charge, CreateCharge } from "@shared/schemas/charges";
import type { Flag } from "@shared/schemas/queue";
import type { Zone } from "@shared/schemas/zones";

import { insertIfNew } from "../../../db/insertOnce";
import { getIds } from "../../../db/rows";
import { charges, observations, reviews, type violationCodes } from "../../../db/schema";
import type { ScopedDatabase } from "../../../db/ScopedDatabase";
import { defineStatement, type Placeholders, selectScoped } from "../../../db/statements";
import { hasAuthorisation } from "../../authorisations/history";
import { matchChargeState } from "../../charges/stateCondition";
import { listSuspensions } from "../../zones/suspensions";

/** What the server knows when it receives a charge. */
interface ChargeContext {
  timeZone: string;
  violationCode: typeof violationCodes.$inferSelect;
  zone: Zone;
  wasZoneUnassigned: boolean;
  /** The source flag and the vehicle's open flags, before the charge resolves any. */
  flags: Flag[];
}

type DuplicateKey = Pick<Charge, "id" | "plate" | "zoneId" | "violationCodeId" | "issuedAt">;

const selectDuplicates = defineStatement(
  "select_duplicate_charges",
  (values: Placeholders<DuplicateKey & TimeRange>) =>
    selectScoped(
      { id: charges.id },
      charges,
      and(
        ne(charges.id, values.id),
        matchChargeState(isCounted),
        eq(charges.plate, values.plate),
        eq(charges.zoneId, values.zoneId),
        eq(charges.violationCodeId, values.violationCodeId),
        gte(charges.issuedAt, values.start),
        lt(charges.issuedAt, values.end),
      ),
    ),
);

/** Returns the other counted charges of the same plate, zone, code and day. */
export async function listDuplicateIds(
  db: ScopedDatabase,
  charge: DuplicateKey,
  timeZone: string,
): Promise<string[]> {
  return getIds(
    await db.execute(selectDuplicates, {
      ...charge,
      ...getLocalDayRange(charge.issuedAt, timeZone),
    }),
  );
}

async function citesEndedObservation(
  db: ScopedDatabase,
  { observationId, issuedAt }: CreateCharge,
): Promise<boolean> {
  if (!observationId) return false;
  const [observation] = await db.select(
    { endedAt: observations.endedAt },
    observations,
    eq(observations.id, observationId),
  );
  return observation !== undefined && hasEndedBy(observation, issuedAt);
}

async function wasParkingFree(
  db: ScopedDatabase,
  { advisories, issuedAt }: CreateCharge,
  { zone, violationCode, timeZone }: ChargeContext,
): Promise<boolean> {
  if (violationCode.appliesAtAllTimes || advisories?.includes("free_parking")) return false;
  const rules = { zone, timeZone, suspensions: await listSuspensions(db, issuedAt) };
  return findUncontrolledPeriod(rules, Date.parse(issuedAt)) !== null;
}

/** Opens the reviews that `charge` needs, and returns their number. The caller holds `lockPlate`. */
export async function openNewChargeReviews(
  transaction: ScopedDatabase,
  charge: CreateCharge,
  context: ChargeContext,
): Promise<number> {
  const { timeZone, violationCode, wasZoneUnassigned, flags } = context;
  const { overrideReason, issuedAt } = charge;
  if (getChargeKind(charge) === "warning") return 0;

  const isExcusable = !violationCode.appliesWhenAuthorised;
  const isNeeded: Partial<Record<ReviewReason, boolean>> = {
    late_authorisation:
      isExcusable && !overrideReason && (await hasAuthorisation(transaction, charge)),
    override: isExcusable && Boolean(overrideReason),
    duplicate_charge: (await listDuplicateIds(transaction, charge, timeZone)).length > 0,
    amount_mismatch: charge.amountMinor !== violationCode.amountMinor,
    zone_unassigned: wasZoneUnassigned,
    flag_resolved: findResolvedSourceFlag(flags, charge) !== undefined,
    observation_ended: await citesEndedObservation(transaction, charge),
    code_archived: violationCode.archivedAt !== null && violationCode.archivedAt <= issuedAt,
    clock_changed: Date.parse(issuedAt) > Date.now() + MAX_CLOCK_ERROR_MS,
    free_parking: await wasParkingFree(transaction, charge, context),
  };

  const newReviews = REVIEW_REASONS.filter((reason) => isNeeded[reason]).map((reason) => ({
    chargeId: charge.id,
    reason,
    detail: reason === "override" ? overrideReason : null,
  }));
  for (const review of newReviews) await insertIfNew(transaction, reviews, review);
  return newReviews.length;
}
