import type { ShiftStore } from "@/stores/shiftStore";

import type { SessionCore } from "../session/sessionCore";

export type IdleShiftMonitor = object;

export function startIdleShiftMonitor(
  _core: SessionCore,
  _shift: ShiftStore,
): Promise<IdleShiftMonitor> {
  return Promise.resolve({});
}
