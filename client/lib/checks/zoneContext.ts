import { pick } from "es-toolkit";

import type { ReferenceCache } from "@/lib/authorisations/referenceCache";
import type { Dependencies } from "@/lib/dependencies";
import { createDerivedStore, type ReadonlyStore } from "@/lib/derivedStore";
import type { ObservationStore } from "@/lib/observations/observationStore";
import type { SuspensionList } from "@/lib/zones/suspensionList";
import type { Observation } from "@shared/schemas/observations";
import type { Suspension } from "@shared/schemas/suspensions";
import type { ViolationCode } from "@shared/schemas/violationCodes";
import type { Zone } from "@shared/schemas/zones";

/** What a check needs to know about the user's zones, whatever the plate. */
export interface ZoneContext {
  zones: Zone[];
  violationCodes: ViolationCode[];
  suspensions: Suspension[];
  observations: Observation[];
  timeZone: string;
}

export type ZoneContextStore = ReadonlyStore<ZoneContext>;

export function createZoneContext({
  observations,
  profile,
  referenceCache,
  suspensions,
}: Dependencies<"profile"> & {
  observations: ObservationStore;
  referenceCache: ReferenceCache;
  suspensions: SuspensionList;
}): ZoneContextStore {
  return createDerivedStore([observations, profile, referenceCache, suspensions], () => ({
    ...pick(referenceCache.getState(), ["zones", "violationCodes"]),
    suspensions: suspensions.getState().items,
    observations: observations.getState().items,
    timeZone: profile.getState().operator.timeZone,
  }));
}
