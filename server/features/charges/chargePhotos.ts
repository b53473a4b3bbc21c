import { and, arrayContains, eq } from "drizzle-orm";

import type { ChargePhoto } from "@shared/schemas/chargePhotos";
import type { ChargeNotice } from "@shared/schemas/charges";

import { publishCharges } from "./publishCharges";
import { requireRow } from "../../db/requireRow";
import { countRows } from "../../db/rows";
import { charges, serviceRecords } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { createFieldError } from "../../http/HttpError";
import { type PhotoContext, type PhotoUpload, storePhoto } from "../photos/service";

/** Returns the id of the charge `id`, and those of its successive corrections. */
export async function listWithCorrections(
  db: ScopedDatabase,
  id: string | null,
): Promise<string[]> {
  if (id === null) return [];
  const { replacedByChargeId } = await requireRow(db, charges, id);
  return [id, ...(await listWithCorrections(db, replacedByChargeId))];
}

async function isServicePhoto(
  db: ScopedDatabase,
  chargeId: string,
  photoId: string,
): Promise<boolean> {
  const declaresPhoto = and(
    eq(serviceRecords.chargeId, chargeId),
    arrayContains(serviceRecords.photoIds, [photoId]),
  );
  return (await countRows(db.widenToOperator(), serviceRecords, declaresPhoto)) > 0;
}

/** Stores a photo that `charge`, or one of its service records, declared. */
export async function storeChargePhoto(
  context: PhotoContext,
  { id: chargeId, photoIds }: Pick<ChargeNotice, "id" | "photoIds">,
  upload: PhotoUpload,
): Promise<{ photo: ChargePhoto; isFirstWrite: boolean }> {
  if (!photoIds.includes(upload.id) && !(await isServicePhoto(context.db, chargeId, upload.id))) {
    throw createFieldError({ id: `Expected one of the photoIds of charge ${chargeId}` });
  }
  const { photo, isFirstWrite } = await storePhoto(
    context,
    { chargeId },
    upload,
    async (transaction) =>
      publishCharges(transaction, await listWithCorrections(transaction, chargeId)),
  );
  return { photo: { ...photo, chargeId }, isFirstWrite };
}
