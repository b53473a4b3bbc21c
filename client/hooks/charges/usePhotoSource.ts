import type { ImageSource } from "expo-image";
import { useState } from "react";
import { useStore } from "zustand";

import { useSession } from "@/context/SessionContext";
import type { EvidencePhoto } from "@/lib/charges/chargeSync";
import { getPhotoPath } from "@/lib/photos/photoPaths";
import { getPhotoEndpoint, type PhotoVariant } from "@shared/schemas/chargePhotos";
import { getDisputePhotoEndpoint } from "@shared/schemas/disputes";
import { getObservationPhotoEndpoint } from "@shared/schemas/observations";

import { useRecentCharges } from "./useCharges";

const ENDPOINTS = {
  charge: getPhotoEndpoint,
  observation: getObservationPhotoEndpoint,
  dispute: getDisputePhotoEndpoint,
};

interface PhotoSource {
  /** Null when neither the phone nor the server can supply the photo. */
  source: ImageSource | null;
  handleLoadError: () => void;
  retryDownload: () => void;
}

/**
 * Returns the phone's file for a photo of an observation or a recent charge, and otherwise the server's
 * `variant`. The file is absent if another phone took the photo, which shows as a load error.
 */
export function usePhotoSource(photo: EvidencePhoto, variant: PhotoVariant): PhotoSource {
  const { api, charges, services, userId } = useSession();
  const { owner } = photo;
  const isRecent =
    useRecentCharges().some(({ id }) => id === owner.id) || owner.type === "observation";
  const refreshedAt = useStore(charges, (state) => state.refreshedAt);
  const [isFileAbsent, setIsFileAbsent] = useState(false);
  // A failed download is tried again after the next successful refresh.
  const [refreshedAtOnFailure, setRefreshedAtOnFailure] = useState<string | null>();
  const retryDownload = (): void => setRefreshedAtOnFailure(undefined);

  if (isRecent && !isFileAbsent) {
    const uri = services.photoFiles.getPhotoUri(getPhotoPath(userId, photo.id));
    return { source: { uri }, handleLoadError: () => setIsFileAbsent(true), retryDownload };
  }

  const canDownload = photo.uploadState === "uploaded" && refreshedAtOnFailure !== refreshedAt;
  const input = { params: { id: owner.id, photoId: photo.id }, query: { variant } };
  return {
    source: canDownload ? api.getDownloadSource(ENDPOINTS[owner.type], input) : null,
    handleLoadError: () => setRefreshedAtOnFailure(refreshedAt),
    retryDownload,
  };
}
