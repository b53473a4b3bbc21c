import { and, eq, getTableColumns, inArray, or, sql } from "drizzle-orm";
import type { PgColumn, SelectedFieldsFlat } from "drizzle-orm/pg-core";
import { mapAsync } from "es-toolkit";

import { formatCount } from "@shared/format/text";
import { listReceivedPhotos } from "@shared/rules/chargePhotos";
import { AUTHORISATION_LISTS } from "@shared/schemas/authorisations";
import { getPhotoEndpoint } from "@shared/schemas/chargePhotos";
import type { Charge } from "@shared/schemas/charges";
import type { VehicleDataKind } from "@shared/schemas/console/dataRequests";
import { getDisputePhotoEndpoint } from "@shared/schemas/disputes";
import { buildPath, type Endpoint, getCallerEndpoint } from "@shared/schemas/endpoint";

import { eraseCharges, eraseFlags, eraseObservations } from "./eraseCharges";
import type { OperatorTable } from "../../db/accessScope";
import { getIds } from "../../db/rows";
import {
  auditEntries,
  authorisationVersions,
  charges,
  checks,
  flags,
  importBatches,
  observations,
  paymentSessions,
  permits,
  rejectedItems,
  whitelistEntries,
} from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { AUTHORISATION_KINDS } from "../authorisations/kinds";
import { saveAuthorisations } from "../authorisations/save";
import { listRecipients } from "../cases/disputes/decisionEmail";
import { listStatements } from "../cases/disputes/queries";
import { lockAllPlates } from "../cases/reviews/locks";
import { recordChange } from "../changeLog/auditLog";
import type { ConsoleContext } from "../changeLog/changes";
import { ERASED_PLATE, isUnerasedCharge } from "../charges/conditions";
import { selectCharges } from "../charges/queries";
import { observationFields } from "../observations/queries";
import type { PhotoContext } from "../photos/service";
import { flagFields, withdrawFlags } from "../queue/queries";
import {
  paymentSessionFields,
  permitFields,
  whitelistEntryFields,
} from "../sync/cachedLists/fields";

function selectPlateRows(
  db: ScopedDatabase,
  table: OperatorTable & { plate: PgColumn },
  fields: SelectedFieldsFlat,
  plate: string,
): Promise<unknown[]> {
  return db.select(fields, table, eq(table.plate, plate));
}

/** Each charge has the console's address for each of its photos. */
export async function exportVehicleData(
  db: ScopedDatabase,
  plate: string,
  publicUrl: string,
): Promise<Record<VehicleDataKind, unknown[]>> {
  const getPhotoUrl = (endpoint: Endpoint, id: string, photoId: string): string =>
    publicUrl + buildPath(getCallerEndpoint(endpoint, "administrator"), { id, photoId });

  async function exportCharge(charge: Charge): Promise<object> {
    const { dispute } = charge;
    const statements = dispute
      ? (await listStatements(db, dispute.id)).map(({ photoIds, ...statement }) => ({
          ...statement,
          photoUrls: photoIds.map((photoId) =>
            getPhotoUrl(getDisputePhotoEndpoint, dispute.id, photoId),
          ),
        }))
      : [];
    return {
      ...charge,
      statements,
      emailAddresses: await listRecipients(db, charge.id),
      photoUrls: listReceivedPhotos(charge).map(({ id }) =>
        getPhotoUrl(getPhotoEndpoint, charge.id, id),
      ),
    };
  }

  return {
    charges: await mapAsync(
      await selectCharges(db, and(eq(charges.plate, plate), isUnerasedCharge)),
      exportCharge,
      { concurrency: 1 },
    ),
    permits: await selectPlateRows(db, permits, permitFields, plate),
    whitelistEntries: await selectPlateRows(db, whitelistEntries, whitelistEntryFields, plate),
    paymentSessions: await selectPlateRows(db, paymentSessions, paymentSessionFields, plate),
    earlierVersions: await selectPlateRows(
      db,
      authorisationVersions,
      getTableColumns(authorisationVersions),
      plate,
    ),
    flags: await selectPlateRows(db, flags, flagFields, plate),
    observations: await selectPlateRows(db, observations, observationFields, plate),
    checks: await selectPlateRows(db, checks, getTableColumns(checks), plate),
  };
}

/** Archives the plate's records, which removes them from phones, and then erases them and their history. */
async function eraseAuthorisations(
  { db, principal: { userId } }: ConsoleContext,
  plate: string,
): Promise<void> {
  for (const list of AUTHORISATION_LISTS) {
    const { table } = AUTHORISATION_KINDS[list];
    const ids = getIds(await db.select({ id: table.id }, table, eq(table.plate, plate)));
    await saveAuthorisations(
      db,
      list,
      { updated: ids.map((id) => ({ id, isArchived: true })) },
      { userId },
    );
    await db.delete(
      authorisationVersions,
      or(
        eq(authorisationVersions.plate, plate),
        sql`${authorisationVersions.recordId} = any(${sql.param(ids)})`,
      ),
    );
  }
  await db.update(
    permits,
    { plate: ERASED_PLATE, number: null, lat: null, lng: null },
    eq(permits.plate, plate),
  );
  await db.update(
    whitelistEntries,
    { plate: ERASED_PLATE, reason: "Erased" },
    eq(whitelistEntries.plate, plate),
  );
  await db.update(
    paymentSessions,
    { plate: ERASED_PLATE, lat: null, lng: null },
    eq(paymentSessions.plate, plate),
  );
}

/** Removes the plate from the logs that copy records' values. */
async function eraseLoggedValues(db: ScopedDatabase, plate: string): Promise<void> {
  const [plateJson, erasedJson] = [JSON.stringify(plate), JSON.stringify(ERASED_PLATE)];
  const isLogged = sql`${plate} in (${auditEntries.summary}, ${auditEntries.oldValues} ->> 'plate', ${auditEntries.newValues} ->> 'plate')`;
  const isAboutVehicle = inArray(auditEntries.entity, [
    "permit",
    "whitelist_entry",
    "payment_session",
    "flag",
  ]);
  await db.update(
    auditEntries,
    { summary: ERASED_PLATE, oldValues: null, newValues: null },
    and(isAboutVehicle, isLogged),
  );

  const previousValues = sql`${importBatches.previousValues}::text`;
  await db.update(
    importBatches,
    {
      previousValues: sql`replace(${previousValues}, ${`"plate":${plateJson}`}, ${`"plate":${erasedJson}`})::json`,
    },
    sql`strpos(${previousValues}, ${plateJson}) > 0`,
  );
  await db.delete(
    rejectedItems,
    sql`upper(regexp_replace(${rejectedItems.plate}, '[^[:alnum:]]', '', 'g')) = ${plate}`,
  );
}

/** Runs in a transaction. The change log records the erasure without the plate. */
export async function eraseVehicleData(
  context: ConsoleContext & PhotoContext,
  plate: string,
): Promise<void> {
  const { db, principal } = context;
  // `saveAuthorisations` also locks its rows before any plate.
  for (const { table } of Object.values(AUTHORISATION_KINDS)) {
    await db
      .select({ id: table.id }, table, eq(table.plate, plate))
      .orderBy(table.id)
      .for("update");
  }
  await lockAllPlates(db);
  await eraseAuthorisations(context, plate);

  const chargeIds = getIds(
    await db.select({ id: charges.id }, charges, and(eq(charges.plate, plate), isUnerasedCharge)),
  );
  await eraseCharges(context, inArray(charges.id, chargeIds));
  await eraseObservations(context, eq(observations.plate, plate));
  await withdrawFlags(db, eq(flags.plate, plate), principal.userId);
  await eraseFlags(db, eq(flags.plate, plate));
  await db.update(checks, { plate: null }, eq(checks.plate, plate));
  await eraseLoggedValues(db, plate);

  await recordChange(context, {
    entity: "vehicle",
    action: "erased",
    summary: formatCount(chargeIds.length, "charge"),
  });
}
