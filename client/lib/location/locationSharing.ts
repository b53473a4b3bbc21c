import type { PositionStore } from "@/stores/positionStore";
import type { ShiftStore } from "@/stores/shiftStore";

import type { FlagAlerts } from "../push/flagAlerts";
import type { SessionCore } from "../session/sessionCore";

export type LocationSharing = object;

export function startLocationSharing(
  _core: SessionCore,
  _stores: { shift: ShiftStore; position: PositionStore; flagAlerts: FlagAlerts },
): Promise<LocationSharing> {
  return Promise.resolve({});
}
