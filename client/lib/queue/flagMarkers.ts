import { sortBy } from "es-toolkit";

import type { MapMarker, MapZone } from "@/services/map";
import { joinDetails } from "@shared/format/text";
import { isFlagOverdue } from "@shared/rules/flagClaim";
import { getBounds, getCoordinates } from "@shared/rules/geometry";
import type { Flag } from "@shared/schemas/queue";

/** Each marker is a native view. */
const MAX_MARKER_COUNT = 50;

/** The oldest of `flags`. One without a position is drawn at the centre of its zone. */
export function buildFlagMarkers(flags: Flag[], zones: MapZone[], nowMs: number): MapMarker[] {
  return sortBy(flags, ["flaggedAt"])
    .slice(0, MAX_MARKER_COUNT)
    .flatMap((flag): MapMarker[] => {
      const position = getCoordinates(flag);
      const bounds = position
        ? getBounds([], [position])
        : getBounds(zones.filter(({ id }) => id === flag.zoneId).map(({ polygon }) => polygon));
      if (!bounds) return [];

      const [west, south, east, north] = bounds;
      const isOverdue = isFlagOverdue(flag, nowMs);
      return [
        {
          id: flag.id,
          position: { lat: (south + north) / 2, lng: (west + east) / 2 },
          shape: "badge",
          icon: isOverdue ? "alert-triangle" : "flag",
          tone: isOverdue ? "danger" : "warning",
          accessibilityLabel: joinDetails(`Flag for ${flag.plate}`, isOverdue && "Overdue"),
        },
      ];
    });
}
