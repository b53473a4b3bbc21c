import { createReferenceCache, type ReferenceCache } from "@/lib/authorisations/referenceCache";
import { type ChargeStore, createChargeStore } from "@/lib/charges/chargeStore";
import { createDiagnosticsStore, type DiagnosticsStore } from "@/lib/diagnostics/diagnosticsStore";
import { createDraftStore, type DraftStore } from "@/lib/issue/draftStore";
import { type LocationSharing, startLocationSharing } from "@/lib/locations/locationSharing";
import { createPositionStore, type PositionStore } from "@/lib/locations/positionStore";
import { createObservationStore, type ObservationStore } from "@/lib/observations/observationStore";
import { deleteOrphanedPhotos } from "@/lib/photos/orphanedPhotos";
import { createPrinterStore, type PrinterStore } from "@/lib/printer/printerStore";
import { type FlagAlerts, startFlagAlerts } from "@/lib/queue/flagAlerts";
import { createQueueStore, type QueueStore } from "@/lib/queue/queueStore";
import { type IdleShiftMonitor, startIdleShiftMonitor } from "@/lib/shifts/idleShiftMonitor";
import { createShiftActionStore, type ShiftActionStore } from "@/lib/shifts/shiftActionStore";
import { createShiftStore, type ShiftStore } from "@/lib/shifts/shiftStore";
import { createPinStore, type PinStore } from "@/lib/sweep/pinStore";

import type { SessionCore } from "./sessionCore";

/** The stores and background work of the signed-in user. Each sign-in builds a new session. */
export interface Session extends SessionCore {
  shift: ShiftStore;
  shiftActions: ShiftActionStore;
  position: PositionStore;
  queue: QueueStore;
  flagAlerts: FlagAlerts;
  referenceCache: ReferenceCache;
  charges: ChargeStore;
  draft: DraftStore;
  observations: ObservationStore;
  pins: PinStore;
  printer: PrinterStore;
  diagnostics: DiagnosticsStore;
  idleShiftMonitor: IdleShiftMonitor;
  locationSharing: LocationSharing;
}

export async function createSession(core: SessionCore): Promise<Session> {
  const stores = {
    shift: await createShiftStore(core),
    shiftActions: await createShiftActionStore(core),
    position: await createPositionStore(core),
    queue: await createQueueStore(core),
    referenceCache: await createReferenceCache(core),
    charges: await createChargeStore(core),
    draft: await createDraftStore(core),
    observations: await createObservationStore(core),
    pins: await createPinStore(core),
    printer: await createPrinterStore(core),
    diagnostics: await createDiagnosticsStore(core),
  };
  await deleteOrphanedPhotos(core, stores).catch(core.reportError);

  // Background work can send the outbox, so it starts once every store listens for confirmations.
  const flagAlerts = await startFlagAlerts(core, stores.queue);
  const idleShiftMonitor = await startIdleShiftMonitor(core, stores.shift);
  const locationSharing = await startLocationSharing(core, {
    ...stores,
    flagAlerts,
    idleShiftMonitor,
  });

  return { ...core, ...stores, flagAlerts, idleShiftMonitor, locationSharing };
}
