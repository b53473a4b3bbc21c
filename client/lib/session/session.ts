import { createStore, type StoreApi } from "zustand/vanilla";

import { type ApiCredentials, REQUEST_TIMEOUT_MS } from "@/lib/api/apiClient";
import { refetchFailedQueries } from "@/lib/api/queryClient";
import { createReferenceCache, type ReferenceCache } from "@/lib/authorisations/referenceCache";
import { watchCancellations } from "@/lib/charges/cancellationNotices";
import { type ChargeStore, createChargeStore } from "@/lib/charges/chargeStore";
import { type CheckLog, createCheckLog } from "@/lib/checks/checkLog";
import { createZoneContext, type ZoneContextStore } from "@/lib/checks/zoneContext";
import type { AppCore, SessionCore } from "@/lib/dependencies";
import { createDiagnosticsStore, type DiagnosticsStore } from "@/lib/diagnostics/diagnosticsStore";
import { type ClockMonitor, startClockMonitor } from "@/lib/issue/clockMonitor";
import { createDraftStore, type DraftStore } from "@/lib/issue/draftStore";
import { type LocationSharing, startLocationSharing } from "@/lib/locations/locationSharing";
import { createPositionStore, type PositionStore } from "@/lib/locations/positionStore";
import { scheduleDueNotifications } from "@/lib/observations/dueNotifications";
import { createObservationStore, type ObservationStore } from "@/lib/observations/observationStore";
import { deleteOrphanedPhotos, watchUsedPhotos } from "@/lib/photos/orphanedPhotos";
import { createPrinterStore, type PrinterStore } from "@/lib/printer/printerStore";
import { type FlagAlerts, startFlagAlerts } from "@/lib/queue/flagAlerts";
import { createQueueStore, type QueueStore } from "@/lib/queue/queueStore";
import { type IdleShiftMonitor, startIdleShiftMonitor } from "@/lib/shifts/idleShiftMonitor";
import { openRecentShifts, type RecentShifts } from "@/lib/shifts/recentShifts";
import { createShiftStore, type ShiftStore } from "@/lib/shifts/shiftStore";
import { createPinStore, type PinStore } from "@/lib/sweep/pinStore";
import { loadRegistration, openPushChannel } from "@/lib/sync/deviceRegistration";
import { createListSync, type ListSync } from "@/lib/sync/listSync";
import { openSuspensionList, type SuspensionList } from "@/lib/zones/suspensionList";
import type { PushChannel } from "@/services/push";
import type { Profile } from "@shared/schemas/accounts";

import { createListHandlers } from "./listHandlers";
import { moveVersion1Lists } from "./moveVersion1Lists";
import { OUTBOX_ENTITIES } from "./outboxEntities";
import { createSessionCore } from "./sessionCore";

/** On a stalled connection a whole flush takes one request timeout for each item. */
const SYNC_FLUSH_TIMEOUT_MS = 2 * REQUEST_TIMEOUT_MS;

/** The stores and background work of the signed-in user. Each sign-in builds a new session. */
export interface Session extends SessionCore {
  recentShifts: RecentShifts;
  shift: ShiftStore;
  position: PositionStore;
  queue: QueueStore;
  flagAlerts: FlagAlerts;
  referenceCache: ReferenceCache;
  charges: ChargeStore;
  clockMonitor: ClockMonitor;
  checkLog: CheckLog;
  draft: DraftStore;
  observations: ObservationStore;
  suspensions: SuspensionList;
  zoneContext: ZoneContextStore;
  /** Holds a press until the screens exist, which on a cold start is later. */
  pressedNotification: StoreApi<{ id: string | null }>;
  pins: PinStore;
  printer: PrinterStore;
  diagnostics: DiagnosticsStore;
  idleShiftMonitor: IdleShiftMonitor;
  locationSharing: LocationSharing;
  listSync: ListSync;
  pushChannel: PushChannel | undefined;
  /** Flushes the outbox, pulls the changed lists and connects the socket. Never rejects. */
  syncNow: () => Promise<void>;
}

export async function createSession(
  app: AppCore,
  profile: Profile,
  credentials: ApiCredentials,
): Promise<Session> {
  const core = await createSessionCore<Session>(app, profile, credentials, OUTBOX_ENTITIES);
  await moveVersion1Lists(core.storage).catch(core.reportError);

  const recentShifts = await openRecentShifts(core);
  const charges = await createChargeStore(core);
  const position = await createPositionStore(core);
  const referenceCache = await createReferenceCache(core);
  const stores = {
    ...core,
    recentShifts,
    shift: await createShiftStore({ ...core, recentShifts }),
    position,
    queue: await createQueueStore({ ...core, charges }),
    referenceCache,
    charges,
    clockMonitor: await startClockMonitor(core),
    observations: await createObservationStore({ ...core, charges, position, referenceCache }),
    suspensions: await openSuspensionList(core),
    pressedNotification: createStore<{ id: string | null }>(() => ({ id: null })),
    pins: await createPinStore(core),
    printer: await createPrinterStore(core),
    diagnostics: await createDiagnosticsStore(core),
  };
  const zoneContext = createZoneContext(stores);
  watchCancellations(stores);
  scheduleDueNotifications({ ...stores, zoneContext });
  core.onClose(
    core.services.notifications.onPress((id) => stores.pressedNotification.setState({ id })),
  );
  const draft = await createDraftStore(stores);
  const idleShiftMonitor = await startIdleShiftMonitor(stores);
  const checkLog = await createCheckLog({ ...stores, idleShiftMonitor });
  const { deviceId, signedInAt } = await loadRegistration(core);
  const pushChannel = openPushChannel(core, deviceId);
  const listSync = await createListSync(core, createListHandlers({ ...stores, checkLog }));
  const flagAlerts = startFlagAlerts({ ...stores, pushChannel, signedInAt });
  const locationSharing = startLocationSharing({ ...stores, idleShiftMonitor });

  async function syncNow(): Promise<void> {
    await Promise.all([
      core.outbox.flushWithTimeout(SYNC_FLUSH_TIMEOUT_MS),
      listSync.syncLists(),
      refetchFailedQueries(core.queryClient),
      pushChannel?.registerDevice(),
    ]);
  }

  const session = {
    ...stores,
    listSync,
    pushChannel,
    syncNow,
    zoneContext,
    checkLog,
    draft,
    flagAlerts,
    idleShiftMonitor,
    locationSharing,
  };

  await deleteOrphanedPhotos(session).catch(core.reportError);
  watchUsedPhotos(session);
  core.outbox.enableSending(session);
  return session;
}
