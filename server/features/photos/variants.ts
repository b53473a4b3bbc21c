import type { Readable } from "node:stream";

import { compact } from "es-toolkit";

import { joinDetails } from "@shared/format/text";
import { formatInstant } from "@shared/format/time";
import { formatReference } from "@shared/rules/chargeReference";
import type { PhotoVariant } from "@shared/schemas/chargePhotos";

import type { PhotoStorage } from "./photoStorage";
import { renderStampedPhoto, renderThumbnail } from "./rendering";
import type { PhotoRow } from "./service";
import { limitDecoding } from "./validation";

export interface VariantRequest {
  variant: PhotoVariant;
  timeZone: string;
  /** The reference of the charge for which the photo is shown. */
  reference?: string;
}

/** Concurrent first views of a photo share one rendering. */
const renderingsByKey = new Map<string, Promise<void>>();

/** `7 Jan 2027, 11:42:07 · 7QK4M-2XD9B` */
export function formatStampCaption(
  takenAt: string,
  { timeZone, reference }: Omit<VariantRequest, "variant">,
): string {
  return joinDetails(
    formatInstant(takenAt, timeZone, "d MMM yyyy, HH:mm:ss"),
    reference && formatReference(reference),
  );
}

async function readOriginal(photoStorage: PhotoStorage, remoteKey: string): Promise<Buffer> {
  const content = await photoStorage.readPhoto(remoteKey);
  if (!content) throw new Error(`Photo storage has no file with key ${remoteKey}`);
  return content;
}

/** A derived copy is rendered once, on first request. */
export async function openPhotoVariant(
  photoStorage: PhotoStorage,
  { remoteKey, takenAt }: PhotoRow,
  request: VariantRequest,
): Promise<Readable> {
  const { variant, reference } = request;
  if (variant === "original") return photoStorage.openPhoto(remoteKey);

  const key = compact([remoteKey, variant === "stamped" && reference, variant, "jpg"]).join(".");

  async function ensureCopy(): Promise<void> {
    if (await photoStorage.readPhoto(key)) return;
    const copy = await limitDecoding(async () => {
      const original = await readOriginal(photoStorage, remoteKey);
      return variant === "thumbnail"
        ? renderThumbnail(original)
        : renderStampedPhoto(original, formatStampCaption(takenAt, request));
    });
    await photoStorage.writePhoto(key, copy);
  }

  const rendering =
    renderingsByKey.get(key) ?? ensureCopy().finally(() => renderingsByKey.delete(key));
  renderingsByKey.set(key, rendering);
  await rendering;
  return photoStorage.openPhoto(key);
}
