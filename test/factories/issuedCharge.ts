import { randomUUID } from "node:crypto";

import { range } from "es-toolkit";

import { getPhotoPath } from "@/lib/photos/photoPaths";
import type { Session } from "@/lib/session/session";
import type { ChargeNotice } from "@shared/schemas/charges";

import { buildChargeNotice } from "./entities";

export async function savePhotoFiles(session: Session, photoIds: string[]): Promise<void> {
  for (const photoId of photoIds) {
    await session.services.photoFiles.savePhoto(
      `file:///cache/${photoId}.jpg`,
      getPhotoPath(session.userId, photoId),
    );
  }
}

/** Saves photo files and puts a charge in the session's outbox, as the issue flow does. */
export async function issueTestCharge(
  session: Session,
  { photoCount = 1, ...overrides }: Partial<ChargeNotice> & { photoCount?: number } = {},
): Promise<ChargeNotice> {
  const notice = buildChargeNotice({
    photoIds: range(photoCount).map(() => randomUUID()),
    ...overrides,
  });
  await savePhotoFiles(session, notice.photoIds);
  await session.charges.issueCharge(
    notice,
    notice.photoIds.map((id) => ({ id, takenAt: notice.issuedAt })),
  );
  return notice;
}
