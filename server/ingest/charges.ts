import { and, eq, isNull } from "drizzle-orm";
import { omit } from "es-toolkit";

import { listReceivedPhotos } from "@shared/rules/chargePhotos";
import { getPhotoEndpoint } from "@shared/schemas/chargePhotos";
import type { Charge } from "@shared/schemas/charges";
import { buildPath, getCallerEndpoint } from "@shared/schemas/endpoint";
import {
  type IngestChargePayment,
  ingestChargePaymentsEndpoint,
  listChargeChangesEndpoint,
} from "@shared/schemas/ingest";

import { type BatchContext, type BatchEntry, defineBatchRoute } from "./batch";
import { storeOnce } from "./replays";
import { countRows } from "../db/rows";
import { chargePayments, charges } from "../db/schema";
import { isUnerasedCharge } from "../features/charges/conditions";
import { applyPayments } from "../features/charges/payments";
import { findChargeId, selectCharges } from "../features/charges/queries";
import type { CachedList } from "../features/sync/cachedLists/lists";
import { listChanges } from "../features/sync/cachedLists/queries";
import { defineRoute } from "../http/defineRoute";

const CHARGE_LIST: CachedList<Charge> = {
  table: charges,
  isListed: isUnerasedCharge,
  pageSize: 200,
  selectItems: selectCharges,
};

/** Returns the entries that it stored. */
async function insertPayments(
  { db, rejectItem }: BatchContext,
  entries: BatchEntry<IngestChargePayment>[],
): Promise<BatchEntry<IngestChargePayment>[]> {
  const storedEntries = [];
  for (const { index, item } of entries) {
    const chargeId = await findChargeId(db, item);
    if (!chargeId) {
      rejectItem({
        index,
        field: item.chargeId ? "chargeId" : "reference",
        message: "No charge matches; it may not have synced yet",
      });
      continue;
    }
    // An import may have stored the same transaction.
    const isImported = and(
      eq(chargePayments.chargeId, chargeId),
      eq(chargePayments.externalId, item.externalId),
      eq(chargePayments.amountMinor, item.amountMinor),
      isNull(chargePayments.archivedAt),
    );
    if ((await countRows(db, chargePayments, isImported)) === 0) {
      await db.insert(chargePayments, { ...item, chargeId });
    }
    storedEntries.push({ index, item, chargeId });
  }
  await applyPayments(
    db,
    storedEntries.map(({ chargeId }) => chargeId),
  );
  return storedEntries;
}

/** The routes for a back office. */
export const ingestChargeRoutes = [
  defineBatchRoute(ingestChargePaymentsEndpoint, "charge_payment", (context, entries) =>
    storeOnce(context, entries, (newEntries) => insertPayments(context, newEntries)),
  ),

  defineRoute(listChargeChangesEndpoint, async ({ db, config, query }) => {
    const page = await listChanges(db, CHARGE_LIST, query.cursor);
    const photoEndpoint = getCallerEndpoint(getPhotoEndpoint, "apiKey");
    const items = page.items.map((charge) => ({
      ...charge,
      photoUrls: listReceivedPhotos(charge).map(
        (photo) =>
          config.PUBLIC_URL + buildPath(photoEndpoint, { id: charge.id, photoId: photo.id }),
      ),
    }));
    return { ...omit(page, ["scopeZoneIds"]), items };
  }),
];
