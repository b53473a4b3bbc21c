import { type SQL, sql } from "drizzle-orm";
import { pick } from "es-toolkit";

import type { CapturedPhoto } from "@shared/schemas/chargePhotos";

import { aggregateJson } from "../../db/json";
import { photos } from "../../db/schema";

const capturedPhotoFields = pick(photos, ["id", "takenAt"]);

/** A subquery for the photos that satisfy `condition`, oldest first. */
export function selectCapturedPhotos(condition: SQL): SQL<CapturedPhoto[]> {
  const photoList = aggregateJson(capturedPhotoFields, sql`${photos.takenAt}, ${photos.id}`);
  return sql`(select ${photoList} from ${photos} where ${condition})`;
}
