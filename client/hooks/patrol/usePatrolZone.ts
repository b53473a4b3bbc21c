import { useEffect, useRef, useState } from "react";

import { useSession } from "@/context/SessionContext";
import { useReferenceData } from "@/hooks/authorisations/useReferenceData";
import { usePosition } from "@/hooks/locations/usePosition";
import { useNow } from "@/hooks/ui/useNow";
import { detectZones, type ZoneDetection } from "@/lib/issue/zoneSelection";
import { followPosition, NO_PATROL_ZONE } from "@/lib/patrol/patrolZone";
import { playSelectionHaptic } from "@/services/haptics";
import type { Zone } from "@shared/schemas/zones";

interface PatrolZoneChoice {
  zone: Zone | undefined;
  detection: ZoneDetection;
  pickZone: (zoneId: string) => void;
}

/** Returns the zone being patrolled, and tells the officer when GPS changes it. */
export function usePatrolZone(): PatrolZoneChoice {
  const { toasts } = useSession();
  const { zones } = useReferenceData();
  const detection = detectZones(zones, usePosition(), useNow());
  const [storedChoice, setChoice] = useState(NO_PATROL_ZONE);
  const choice = followPosition(storedChoice, detection);
  if (choice !== storedChoice) setChoice(choice);

  const zone = zones.length === 1 ? zones[0] : zones.find(({ id }) => id === choice.zoneId);
  const previousZoneIdRef = useRef(zone?.id);
  useEffect(() => {
    const previousZoneId = previousZoneIdRef.current;
    previousZoneIdRef.current = zone?.id;
    if (!zone || !previousZoneId || zone.id === previousZoneId || choice.isPicked) return;
    playSelectionHaptic();
    toasts.showToast({ tone: "primary", message: `Now checking ${zone.name}` });
  }, [zone, choice.isPicked, toasts]);

  return {
    zone,
    detection,
    pickZone: (zoneId) => setChoice({ ...choice, zoneId, isPicked: true }),
  };
}
