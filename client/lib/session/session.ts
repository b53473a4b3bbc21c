import { createReferenceCache, type ReferenceCache } from "@/lib/cache/referenceCache";
import { type IdleShiftMonitor, startIdleShiftMonitor } from "@/lib/location/idleShiftMonitor";
import { type LocationSharing, startLocationSharing } from "@/lib/location/locationSharing";
import { type FlagAlerts, startFlagAlerts } from "@/lib/push/flagAlerts";
import { deleteOrphanedPhotos } from "@/lib/storage/orphanedPhotos";
import { type ChargeStore, createChargeStore } from "@/stores/chargeStore";
import { createDiagnosticsStore, type DiagnosticsStore } from "@/stores/diagnosticsStore";
import { createDraftStore, type DraftStore } from "@/stores/draftStore";
import { createObservationStore, type ObservationStore } from "@/stores/observationStore";
import { createPinStore, type PinStore } from "@/stores/pinStore";
import { createPositionStore, type PositionStore } from "@/stores/positionStore";
import { createPrinterStore, type PrinterStore } from "@/stores/printerStore";
import { createQueueStore, type QueueStore } from "@/stores/queueStore";
import { createShiftActionStore, type ShiftActionStore } from "@/stores/shiftActionStore";
import { createShiftStore, type ShiftStore } from "@/stores/shiftStore";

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
