import type { Outbox } from "@/lib/outbox/outbox";
import type { IdleShiftMonitor } from "@/lib/shifts/idleShiftMonitor";
import type { PhoneShift } from "@/lib/shifts/shiftStore";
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

/** The system can deliver a fix from before the shift, or from a break that has ended. */
function isWorkingTime({ startedAt, breaks }: PhoneShift, at: string): boolean {
  return at >= startedAt && !breaks.some(({ start, end }) => at >= start && (!end || at < end));
}

/** Shares the position on duty. Fixes also drive the work whose timers pause in the background. */
export function startLocationSharing(dependencies: LocationSharingDependencies): LocationSharing {
  const { idleShiftMonitor, onClose, outbox, position, reportError, services, shift } =
    dependencies;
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

  async function sendOutbox(): Promise<void> {
    const isServerReachable = await outbox.sendBatches();
    await (isServerReachable ? outbox.flushOutbox() : outbox.sendDueItems());
  }

  async function handleFixes(deviceFixes: DeviceFix[]): Promise<void> {
    await idleShiftMonitor.checkIdleTime();
    const currentShift = shift.getState().shift;
    // The updates are stopping, so no later fix will send the end event in the background.
    if (!currentShift) return outbox.flushOutbox();

    const fixes = deviceFixes.map(position.recordFix);
    const dueFixes = takeDueFixes(fixes.filter(({ at }) => isWorkingTime(currentShift, at)));
    if (dueFixes.length === 0) return;

    const shiftFixes = dueFixes.map((fix) => ({ ...fix, shiftId: currentShift.id }));
    await outbox.enqueueRecords(fixEntity, shiftFixes);
    // Not awaited: Android 16 counts the task's runtime against a quota, and then drops fixes.
    sendOutbox().catch(reportError);
  }

  shift.subscribe(() => {
    lastSharedFix = null;
  });
  onClose(services.location.onBackgroundFixes(handleFixes));
  return manageBackgroundUpdates(dependencies);
}
