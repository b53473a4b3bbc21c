import { useState } from "react";

import { useReferenceData } from "@/hooks/authorisations/useReferenceData";
import { usePosition } from "@/hooks/locations/usePosition";
import { useNow } from "@/hooks/ui/useNow";
import { isFreshFix } from "@/lib/locations/positionStore";
import { createDistanceMeasure, type MeasureDistance } from "@/lib/queue/queueOrder";
import { getDistanceMetres } from "@shared/rules/geometry";
import type { Coordinates } from "@shared/schemas/common";

/** Following every fix would reorder the cards while the officer is about to press one. */
const MIN_ORIGIN_MOVEMENT_METRES = 50;

/** Returns the user's position, or null when the last fix is too old to measure from. */
export function useFreshPosition(): Coordinates | null {
  const fix = usePosition();
  return isFreshFix(fix, useNow()) ? fix : null;
}

/** Measures from a position that changes only when the user has clearly moved. */
export function useQueueDistances(): MeasureDistance {
  const { zones } = useReferenceData();
  const position = useFreshPosition();
  const [origin, setOrigin] = useState(position);

  if (position && (!origin || getDistanceMetres(origin, position) >= MIN_ORIGIN_MOVEMENT_METRES)) {
    setOrigin(position);
  }
  return createDistanceMeasure(origin, zones);
}
