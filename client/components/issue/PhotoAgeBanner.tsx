import { maxBy } from "es-toolkit";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { useNow } from "@/hooks/ui/useNow";
import { formatAge } from "@shared/format/time";
import { MINUTE_MS } from "@shared/rules/time";
import type { CapturedPhoto } from "@shared/schemas/chargePhotos";

const MAX_PHOTO_AGE_MS = 30 * MINUTE_MS;

/** Warns when a resumed draft has no recent photo. */
export function PhotoAgeBanner({ photos }: { photos: CapturedPhoto[] }): ReactNode {
  const nowMs = useNow();
  const newestPhoto = maxBy(photos, ({ takenAt }) => Date.parse(takenAt));
  if (!newestPhoto || nowMs - Date.parse(newestPhoto.takenAt) <= MAX_PHOTO_AGE_MS) return null;

  return (
    <Banner
      tone="warning"
      icon="camera"
      title={`The last photo was taken ${formatAge(newestPhoto.takenAt, nowMs)}`}
      message="Add a new one to show that the vehicle is still here."
    />
  );
}
