import { assert, groupBy, omit, pick } from "es-toolkit";

import { fetchAllPages } from "@/lib/api/fetchAllPages";
import type { ReferenceCache } from "@/lib/authorisations/referenceCache";
import type { ServerList, ServerListState } from "@/lib/cache/serverList";
import type { ChargeStore } from "@/lib/charges/chargeStore";
import type { Dependencies } from "@/lib/dependencies";
import { createDerivedStore, reuseEqualArray } from "@/lib/derivedStore";
import { isFreshFix, type PositionStore } from "@/lib/locations/positionStore";
import { enqueueWithUndo } from "@/lib/outbox/enqueueWithUndo";
import { buildWrite, type OutboxWrite } from "@/lib/outbox/outboxEntity";
import { getInteriorPoint } from "@shared/rules/geometry";
import { isEndedByCharge } from "@shared/rules/observation";
import type { CapturedPhoto } from "@shared/schemas/chargePhotos";
import { MAX_PHOTO_COUNT } from "@shared/schemas/charges";
import {
  listObservationsEndpoint,
  type Observation,
  observationSchema,
  type ValvePositions,
} from "@shared/schemas/observations";

import {
  applyPendingObservations,
  observationEndEntity,
  observationEntity,
  observationPhotoEntity,
  valvesEntity,
} from "./observationEntities";

export type NewObservation = Pick<Observation, "plate" | "zoneId" | "violationCodeId"> & {
  /** By default, the operator's region. */
  region?: string;
};

/** Every agent's observations in the user's zones, without those of vehicles gone or charged. */
export interface ObservationStore extends ServerList<Observation> {
  startObservation: (observation: NewObservation, photos?: CapturedPhoto[]) => Promise<void>;
  /** For a vehicle that has moved: ends its observations in the zone, and starts this one again. */
  restartObservation: (observation: Observation, photos?: CapturedPhoto[]) => Promise<void>;
  /** Stores the end now, offers Undo in a toast, and sends it when that offer ends. */
  markGone: (observation: Observation) => Promise<void>;
  /** Returns those of `photos` that the observation has no room for, or all if it has ended. */
  addPhotos: (observationId: string | null, photos: CapturedPhoto[]) => Promise<CapturedPhoto[]>;
  recordValves: (observationId: string, valves: Omit<ValvePositions, "at">) => Promise<void>;
}

interface ObservationStoreDependencies extends Dependencies<
  "api" | "clock" | "openServerList" | "outbox" | "profile" | "reportError" | "services" | "toasts"
> {
  charges: ChargeStore;
  position: PositionStore;
  referenceCache: ReferenceCache;
}

export async function createObservationStore(
  dependencies: ObservationStoreDependencies,
): Promise<ObservationStore> {
  const { api, charges, clock, outbox, position, profile, referenceCache, services } = dependencies;
  const list = await dependencies.openServerList({
    name: "observations",
    itemSchema: observationSchema,
    migrations: [
      (observation: object) => ({ ...observation, version: 1, photos: [], valves: null }),
    ],
    fetchItems: () =>
      fetchAllPages((cursor) => api.callEndpoint(listObservationsEndpoint, { query: { cursor } })),
    applyPendingWrites: applyPendingObservations,
    mergeCopies: (current, received) => (current.version > received.version ? current : received),
  });
  const store = createDerivedStore(
    [list, charges],
    (previousState?: ServerListState<Observation>) => {
      const state = list.getState();
      const chargesByPlate = groupBy(charges.getState().items, ({ plate }) => plate);
      const items = state.items.filter(
        (observation) =>
          !chargesByPlate[observation.plate]?.some((charge) =>
            isEndedByCharge(observation, charge),
          ),
      );
      return { ...state, items: reuseEqualArray(previousState?.items, items) };
    },
  );

  /** Without a recent fix, as in a garage, the position is a point in the zone. */
  function getPosition(zoneId: string): Pick<Observation, "lat" | "lng" | "accuracyM"> {
    const { fix } = position.getState();
    if (isFreshFix(fix, clock.getEpochMs())) return omit(fix, ["at"]);
    const zone = referenceCache.getState().zones.find(({ id }) => id === zoneId);
    assert(zone, `Zone ${zoneId} is not cached`);
    return getInteriorPoint(zone.polygon);
  }

  function buildPhotoWrites(observationId: string, photos: CapturedPhoto[]): OutboxWrite[] {
    return photos.map((photo) => buildWrite(observationPhotoEntity, { ...photo, observationId }));
  }

  function buildStartWrites(
    observation: NewObservation,
    photos: CapturedPhoto[] = [],
  ): OutboxWrite[] {
    const payload = {
      ...pick(observation, ["plate", "zoneId", "violationCodeId"]),
      ...getPosition(observation.zoneId),
      id: services.generateUuid(),
      region: observation.region ?? profile.getState().operator.defaultRegion,
      startedAt: clock.getTimestamp(),
    };
    return [buildWrite(observationEntity, payload), ...buildPhotoWrites(payload.id, photos)];
  }

  function buildEndWrite({ id: observationId }: Observation): OutboxWrite {
    return buildWrite(observationEndEntity, {
      id: services.generateUuid(),
      observationId,
      endedAt: clock.getTimestamp(),
    });
  }

  return {
    ...list,
    ...store,
    startObservation: async (observation, photos) =>
      outbox.enqueueWrites(buildStartWrites(observation, photos)),
    restartObservation: async (observation, photos) =>
      outbox.enqueueWrites([buildEndWrite(observation), ...buildStartWrites(observation, photos)]),
    markGone: (observation) =>
      enqueueWithUndo(dependencies, [buildEndWrite(observation)], {
        message: `${observation.plate} marked as gone`,
        failureMessage: `Couldn't undo. ${observation.plate} stays marked as gone.`,
      }),
    addPhotos: async (observationId, photos) => {
      const observation = store.getState().items.find(({ id }) => id === observationId);
      if (!observation || photos.length === 0) return photos;
      const freeCount = Math.max(0, MAX_PHOTO_COUNT - observation.photos.length);
      await outbox.enqueueWrites(buildPhotoWrites(observation.id, photos.slice(0, freeCount)));
      return photos.slice(freeCount);
    },
    recordValves: (observationId, valves) => {
      const payload = {
        ...valves,
        id: services.generateUuid(),
        observationId,
        at: clock.getTimestamp(),
      };
      return outbox.enqueueWrites([buildWrite(valvesEntity, payload)]);
    },
  };
}
