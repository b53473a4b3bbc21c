import { type ChargeStore, createChargeStore } from "@/stores/chargeStore";
import { createDraftStore, type DraftStore } from "@/stores/draftStore";
import { createObservationStore, type ObservationStore } from "@/stores/observationStore";
import { createPinStore, type PinStore } from "@/stores/pinStore";
import { createPositionStore, type PositionStore } from "@/stores/positionStore";
import { createPrinterStore, type PrinterStore } from "@/stores/printerStore";
import { createQueueStore, type QueueStore } from "@/stores/queueStore";
import { createShiftStore, type ShiftStore } from "@/stores/shiftStore";

import type { SessionCore } from "./sessionCore";
import { createReferenceCache, type ReferenceCache } from "../cache/referenceCache";
import { type IdleShiftMonitor, startIdleShiftMonitor } from "../location/idleShiftMonitor";
import { type LocationSharing, startLocationSharing } from "../location/locationSharing";
import { type FlagAlerts, startFlagAlerts } from "../push/flagAlerts";

/** The stores and background work of the signed-in user. Each sign-in builds a new session. */
export interface Session extends SessionCore {
  shift: ShiftStore;
  position: PositionStore;
  queue: QueueStore;
  flagAlerts: FlagAlerts;
  referenceCache: ReferenceCache;
  charges: ChargeStore;
  draft: DraftStore;
  observations: ObservationStore;
  pins: PinStore;
  printer: PrinterStore;
  idleShiftMonitor: IdleShiftMonitor;
  locationSharing: LocationSharing;
}

export async function createSession(core: SessionCore): Promise<Session> {
  const shift = await createShiftStore(core);
  const position = await createPositionStore(core);
  const queue = await createQueueStore(core);
  const flagAlerts = await startFlagAlerts(core, queue);

  return {
    ...core,
    shift,
    position,
    queue,
    flagAlerts,
    referenceCache: await createReferenceCache(core),
    charges: await createChargeStore(core),
    draft: await createDraftStore(core),
    observations: await createObservationStore(core),
    pins: await createPinStore(core),
    printer: await createPrinterStore(core),
    idleShiftMonitor: await startIdleShiftMonitor(core, shift),
    locationSharing: await startLocationSharing(core, { shift, position, flagAlerts }),
  };
}
