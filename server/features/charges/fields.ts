import { eq, getTableColumns, type SQL, sql } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { omit, pick } from "es-toolkit";

import { aggregateJson } from "../../db/json";
import { chargePrints, charges, photos, reviews } from "../../db/schema";
import { selectUserName } from "../accounts/userFields";
import { reviewFields } from "../cases/reviews/fields";
import { selectCapturedPhotos } from "../photos/fields";

const photoFields = {
  ...pick(photos, ["id", "takenAt", "remoteKey", "sha256"]),
  chargeId: charges.id,
};
const printFields = pick(chargePrints, ["id", "chargeId", "printedAt"]);

const photoOrder = sql`array_position(${charges.photoIds}, ${photos.id})`;
const printOrder = sql`${chargePrints.printedAt}, ${chargePrints.id}`;
const reviewOrder = sql`${reviews.openedAt}, ${reviews.reason}`;

/** A subquery that applies `aggregate` to the rows of `table` that belong to the selected charge. */
function aggregateChargeRows<Result>(
  table: PgTable & { chargeId: PgColumn },
  aggregate: SQL<Result>,
): SQL<Result> {
  return sql<Result>`(select ${aggregate} from ${table} where ${eq(table.chargeId, charges.id)})`;
}

/** Selects a `Charge` from `charges`. */
export const chargeFields = {
  ...omit(getTableColumns(charges), ["payloadHash"]),
  agentName: selectUserName(charges.agentId),
  printCount: aggregateChargeRows(chargePrints, sql<number>`count(*)::int`),
  prints: aggregateChargeRows(chargePrints, aggregateJson(printFields, printOrder)),
  photos: aggregateChargeRows(photos, aggregateJson(photoFields, photoOrder)),
  observationPhotos: selectCapturedPhotos(eq(photos.observationId, charges.observationId)),
  reviews: aggregateChargeRows(reviews, aggregateJson(reviewFields, reviewOrder)),
};
