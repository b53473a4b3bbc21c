import { Group, Image } from "@mantine/core";
import type { ReactNode } from "react";

import type { PhotoVariant } from "@shared/schemas/chargePhotos";

import { buildUrl } from "../../lib/api";
import type { chargeEndpoints } from "../../lib/charges";
interface PhotoGridProps {
  endpoint: typeof chargeEndpoints.getPhoto | typeof chargeEndpoints.getDisputePhoto;
  /** The id of the charge or the dispute. */
  ownerId: string;
  photoIds: string[];
}

/** Thumbnails, each of which opens its stamped photo in a new tab. */
export function PhotoGrid({ endpoint, ownerId, photoIds }: PhotoGridProps): ReactNode {
  const getPhotoUrl = (photoId: string, variant: PhotoVariant): string =>
    buildUrl(endpoint, { params: { id: ownerId, photoId }, query: { variant } });

  return (
    <Group gap="xs">
      {photoIds.map((photoId, index) => (
        <a key={photoId} href={getPhotoUrl(photoId, "stamped")} target="_blank" rel="noreferrer">
          <Image
            src={getPhotoUrl(photoId, "thumbnail")}
            alt={`Photo ${index + 1}`}
            w={132}
            h={100}
            radius="md"
          />
        </a>
      ))}
    </Group>
  );
}
