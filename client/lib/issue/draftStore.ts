import { differenceBy } from "es-toolkit";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { ChargeStore } from "@/lib/charges/chargeStore";
import type { Dependencies } from "@/lib/dependencies";
import type { ObservationStore } from "@/lib/observations/observationStore";
import { deletePhotoFiles } from "@/lib/photos/photoFiles";
import { createStoredValue } from "@/lib/storage/storedValue";
import type { CapturedPhoto } from "@shared/schemas/chargePhotos";

import {
  type ChargeDraft,
  chargeDraftSchema,
  createEmptyDraft,
  DRAFT_MIGRATIONS,
  type DraftChanges,
  hasContent,
} from "./chargeDraft";

interface DraftState {
  draft: ChargeDraft | null;
  /** The draft was issued or discarded. It stays in memory during its screen's exit transition. */
  isClosed: boolean;
}

/** The one charge in progress. It is stored on every change, so that it survives a restart. */
export interface DraftStore extends StoreApi<DraftState> {
  /** Discards the current draft and opens a new one. */
  startDraft: (initialValues?: DraftChanges) => Promise<void>;
  /** Also deletes the files of removed photos. Does nothing unless `draft` is the open draft. */
  saveDraft: (draft: ChargeDraft) => Promise<void>;
  /** Removes the draft. Its photos pass to its observation, or are deleted. */
  discardDraft: () => Promise<void>;
  /** Removes the draft if its charge has been issued. The charge then owns its photos. */
  closeIssuedDraft: () => Promise<void>;
}

function selectOpenDraft({ draft, isClosed }: DraftState): ChargeDraft | null {
  return isClosed ? null : draft;
}

export function selectUnfinishedDraft(state: DraftState): ChargeDraft | null {
  const draft = selectOpenDraft(state);
  return draft && hasContent(draft) ? draft : null;
}

interface DraftDependencies extends Dependencies<
  "profile" | "reportError" | "services" | "storage" | "userId"
> {
  charges: ChargeStore;
  observations: ObservationStore;
}

export async function createDraftStore(dependencies: DraftDependencies): Promise<DraftStore> {
  const { charges, observations, profile, reportError, services, storage } = dependencies;
  const storedDraft = createStoredValue(
    storage,
    "chargeDraft",
    chargeDraftSchema,
    DRAFT_MIGRATIONS,
  );
  const initialDraft = await storedDraft.readValue();
  const store = createStore<DraftState>(() => ({ draft: initialDraft, isClosed: false }));
  const getOpenDraft = (): ChargeDraft | null => selectOpenDraft(store.getState());

  async function releasePhotos(
    photos: CapturedPhoto[],
    observationId: string | null,
  ): Promise<void> {
    // A correction's draft shares the photos of its original.
    const issuedIds = new Set(charges.getState().items.flatMap(({ photoIds }) => photoIds));
    const ownPhotos = photos.filter(({ id }) => !issuedIds.has(id));
    await deletePhotoFiles(dependencies, await observations.addPhotos(observationId, ownPhotos));
  }

  async function closeIssuedDraft(): Promise<void> {
    const draftId = getOpenDraft()?.id;
    if (!charges.getState().items.some((charge) => charge.id === draftId)) return;
    store.setState({ isClosed: true });
    await storedDraft.removeValue().catch(reportError);
  }

  async function discardDraft(): Promise<void> {
    await closeIssuedDraft();
    const draft = getOpenDraft();
    if (!draft) return;
    store.setState({ isClosed: true });
    await storedDraft.removeValue();
    await releasePhotos(draft.photos, draft.observationId);
  }

  // The app can be killed between Issue and the draft's removal.
  await closeIssuedDraft();

  return {
    ...store,
    discardDraft,
    closeIssuedDraft,

    startDraft: async (initialValues) => {
      await discardDraft();
      const { defaultRegion } = profile.getState().operator;
      const emptyDraft = createEmptyDraft(services.generateUuid(), defaultRegion);
      store.setState({ draft: { ...emptyDraft, ...initialValues }, isClosed: false });
    },

    saveDraft: async (draft) => {
      const previousDraft = getOpenDraft();
      if (previousDraft?.id !== draft.id) return;
      store.setState({ draft });
      await storedDraft.writeValue(draft);
      const removedPhotos = differenceBy(previousDraft.photos, draft.photos, (photo) => photo.id);
      const isOtherVehicle = draft.detailsPlate !== previousDraft.detailsPlate;
      await releasePhotos(removedPhotos, isOtherVehicle ? previousDraft.observationId : null);
    },
  };
}
