import type { FlagAlerts } from "@/lib/queue/flagAlerts";
import type { SessionCore } from "@/lib/session/sessionCore";
import type { IdleShiftMonitor } from "@/lib/shifts/idleShiftMonitor";
import type { ShiftStore } from "@/lib/shifts/shiftStore";
import type { DeviceFix } from "@/services/location";
import { getElapsedMs } from "@shared/rules/agentRoute";
import { getDistanceMetres } from "@shared/rules/geometry";
import { SECOND_MS } from "@shared/rules/time";
import type { AgentLocation } from "@shared/schemas/locations";

import { manageBackgroundUpdates, type SharingStatus } from "./backgroundUpdates";
import { createFixBuffer } from "./fixBuffer";
import { startFixSender } from "./fixSender";
import type { PositionStore } from "./positionStore";

const SHARING_INTERVAL_MS = 30 * SECOND_MS;
const SHARING_DISTANCE_M = 50;

export type LocationSharing = SharingStatus;

interface LocationSharingStores {
  shift: ShiftStore;
  position: PositionStore;
  flagAlerts: FlagAlerts;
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
export async function startLocationSharing(
  core: SessionCore,
  { shift, position, flagAlerts, idleShiftMonitor }: LocationSharingStores,
): Promise<LocationSharing> {
  const buffer = await createFixBuffer(core);
  const sender = startFixSender(core, buffer, flagAlerts);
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
    // The updates are stopping, so this is the last chance to send the end event in the background.
    if (!currentShift) return core.outbox.flushOutbox();

    const fixes = deviceFixes.map(position.recordFix);
    const dueFixes = takeDueFixes(fixes.filter((fix) => fix.at >= currentShift.startedAt));
    if (dueFixes.length === 0) return;

    await buffer.addFixes(dueFixes);
    const isServerReachable = await sender.sendFixes();
    await (isServerReachable ? core.outbox.flushOutbox() : core.outbox.sendDueItems());
  }

  shift.subscribe(() => {
    lastSharedFix = null;
  });
  core.onClose(core.services.location.onBackgroundFixes(handleFixes));
  return manageBackgroundUpdates(core, shift);
}
