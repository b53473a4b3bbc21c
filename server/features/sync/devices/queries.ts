import { and, eq } from "drizzle-orm";

import type { Device } from "@shared/schemas/devices";

import { devices } from "../../../db/schema";
import type { ScopedDatabase } from "../../../db/ScopedDatabase";
import { HttpError } from "../../../http/HttpError";

/** Inserts or updates the user's device, and returns whether this was its first registration. */
export async function saveDevice(
  db: ScopedDatabase,
  device: Device & { userId: string; sessionId: string },
): Promise<boolean> {
  const insertion = await db.insert(devices, device).onConflictDoNothing();
  if (insertion.rowCount === 1) return true;

  const isOwnDevice = and(eq(devices.id, device.id), eq(devices.userId, device.userId));
  const update = await db.update(devices, device, isOwnDevice);
  if (update.rowCount === 1) return false;
  throw new HttpError(409, "id_conflict", `id ${device.id} is another user's device`);
}
