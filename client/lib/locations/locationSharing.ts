import type { Outbox } from "@/lib/outbox/outbox";
import type { IdleShiftMonitor } from "@/lib/shifts/idleShiftMonitor";
import type { DeviceFix } from "@/services/location";
import { getElapsedMs } from "@shared/rules/agentRoute";
import { getDistanceMetres } from "@shared/rules/geometry";
import { SECOND_MS } from "@shared/rules/time";
import type { AgentLocation } from "@shared/schemas/locations";

import {
  type BackgroundUpdateDependencies,
  manageBackgroundUpdates,
  type SharingStatus,
} from "./backgroundUpdates";
import { fixEntity } from "./fixEntity";
import type { PositionStore } from "./positionStore";

const SHARING_INTERVAL_MS = 30 * SECOND_MS;
const SHARING_DISTANCE_M = 50;

export type LocationSharing = SharingStatus;

interface LocationSharingDependencies extends BackgroundUpdateDependencies {
  outbox: Outbox;
  position: PositionStore;
  idleShiftMonitor: IdleShiftMonitor;
}

/** Android's own options require the time and the distance, which omits a stationary officer. */
function isFixDue(fix: AgentLocation, lastSharedFix: AgentLocation | null): boolean {
  return (
    lastSharedFix === null ||
    Math.abs(getElapsedMs(lastSharedFix.at, fix.at)) >= SHARING_INTERVAL_MS ||
    getDistanceMetres(lastSharedFix, fix) >= SHARING_DISTANCE_M
  );
}

/** Shares the position on duty. Fixes also drive the work whose timers pause in the background. */
export function startLocationSharing(dependencies: LocationSharingDependencies): LocationSharing {
  const { idleShiftMonitor, onClose, outbox, position, services, shift } = dependencies;
  let lastSharedFix: AgentLocation | null = null;

  function takeDueFixes(fixes: AgentLocation[]): AgentLocation[] {
    const dueFixes: AgentLocation[] = [];
    for (const fix of fixes) {
      if (!isFixDue(fix, lastSharedFix)) continue;
      dueFixes.push(fix);
      lastSharedFix = fix;
    }
    return dueFixes;
  }

  async function handleFixes(deviceFixes: DeviceFix[]): Promise<void> {
    await idleShiftMonitor.checkIdleTime();
    const currentShift = shift.getState().shift;
    // The updates are stopping, so no later fix will send the end event in the background.
    if (!currentShift) return outbox.flushOutbox();

    const fixes = deviceFixes.map(position.recordFix);
    const dueFixes = takeDueFixes(fixes.filter((fix) => fix.at >= currentShift.startedAt));
    if (dueFixes.length === 0) return;

    await outbox.enqueueRecords(fixEntity, dueFixes);
    const isServerReachable = await outbox.sendBatches();
    await (isServerReachable ? outbox.flushOutbox() : outbox.sendDueItems());
  }

  shift.subscribe(() => {
    lastSharedFix = null;
  });
  onClose(services.location.onBackgroundFixes(handleFixes));
  return manageBackgroundUpdates(dependencies);
}
