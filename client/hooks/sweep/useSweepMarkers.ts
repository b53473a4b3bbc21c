import { useMemo, useState } from "react";

import { useSession } from "@/context/SessionContext";
import { useNow } from "@/hooks/ui/useNow";
import { MAX_FITTED_ZOOM } from "@/lib/map/clusterIndex";
import { buildSweepMarkers, expandBounds } from "@/lib/sweep/sweepMarkers";
import type { SweepVehicle } from "@/lib/sweep/sweepVehicles";
import {
  buildVehicleLayers,
  type ClusterContents,
  getClusterContents,
  listClusters,
} from "@/lib/sweep/vehicleClusters";
import type { MapMarker, MapViewport } from "@/services/map";
import type { AgentLocation } from "@shared/schemas/locations";
import type { SweepPin } from "@shared/schemas/pins";
import type { Zone } from "@shared/schemas/zones";

interface SweepMapContent {
  zones: Zone[];
  vehicles: SweepVehicle[];
  pins: SweepPin[];
  fix: AgentLocation | null;
}

interface SweepMarkers {
  /** Empty until the map has reported its viewport. */
  markers: MapMarker[];
  setViewport: (viewport: MapViewport) => void;
  /** Returns undefined for a marker that is not a vehicle or a cluster. */
  findClusterContents: (markerId: string) => ClusterContents | undefined;
}

export function useSweepMarkers({ zones, vehicles, pins, fix }: SweepMapContent): SweepMarkers {
  const { userId } = useSession();
  const nowMs = useNow();
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const layers = useMemo(() => buildVehicleLayers(vehicles, zones), [vehicles, zones]);
  const clusters = useMemo(
    () => (viewport ? listClusters(layers, viewport) : []),
    [layers, viewport],
  );

  return {
    markers: viewport
      ? buildSweepMarkers({ clusters, pins, fix, userId, nowMs }, viewport.bounds)
      : [],
    setViewport: ({ bounds, zoom }) => setViewport({ bounds: expandBounds(bounds), zoom }),
    findClusterContents: (markerId) => {
      const cluster = clusters.find(({ id }) => id === markerId);
      if (!cluster || !viewport) return undefined;
      const contents = getClusterContents(cluster);
      return viewport.zoom < MAX_FITTED_ZOOM ? contents : { ...contents, splitBounds: null };
    },
  };
}
