import type { Services } from "@/services";
import { systemClock } from "@/services/systemClock";

import { CameraView, textRecogniser } from "./camera";
import { controlsStore, outputsStore } from "./controls";
import { createFileSharing, photoFiles } from "./files";
import { createLocationService } from "./location";
import { MapView } from "./map/MapView";
import { connectivity, createHttpClient, isOnline, onConnectivityChange } from "./network";
import { createStandInPrinter } from "./printer";
import { createStandInPushChannel } from "./push";
import { storage, tokenStorage } from "./storage";
import { appLifecycle, dialogs, notifications, permissions } from "./system";

export function createStandInServices(): Services {
  const httpClient = createHttpClient();
  return {
    httpClient,
    generateUuid: () => crypto.randomUUID(),
    deviceClock: systemClock,
    storage,
    tokenStorage,
    connectivity,
    appLifecycle,
    dialogs,
    permissions,
    location: createLocationService(),
    notifications,
    photoFiles,
    fileSharing: createFileSharing(httpClient),
    textRecogniser,
    printer: createStandInPrinter({
      getCondition: () => controlsStore.getState().printer,
      onTicketPrinted: (ticketZpl) => outputsStore.setState({ ticketZpl }),
    }),
    createPushChannel: createStandInPushChannel({ isOnline, onConnectivityChange }),
    CameraView,
    MapView,
  };
}
