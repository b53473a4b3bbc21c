import type { AxiosInstance } from "axios";
import type { ComponentType } from "react";

import type { CameraViewProps, TextRecogniser } from "./camera";
import type { FileSharing, PhotoFiles } from "./files";
import type { LocationService } from "./location";
import type { MapViewProps } from "./map";
import type { Notifications } from "./notifications";
import type { Permissions } from "./permissions";
import type { TicketPrinter } from "./printer";
import type { CreatePushChannel } from "./push";
import type { KeyValueStorage, TokenStorage } from "./storage";
import type { AppLifecycle, Connectivity, DeviceClock, Dialogs } from "./system";

/** Everything that the app needs from the device. The entry point supplies the implementations. */
export interface Services {
  /** Its `baseURL` is the address of the API. */
  httpClient: AxiosInstance;
  generateUuid: () => string;
  deviceClock: DeviceClock;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  connectivity: Connectivity;
  appLifecycle: AppLifecycle;
  dialogs: Dialogs;
  permissions: Permissions;
  location: LocationService;
  notifications: Notifications;
  photoFiles: PhotoFiles;
  fileSharing: FileSharing;
  textRecogniser: TextRecogniser;
  printer: TicketPrinter;
  /** Without a channel, the queue refreshes when it is opened. */
  createPushChannel: CreatePushChannel | null;
  CameraView: ComponentType<CameraViewProps>;
  /** Null in an Android build without a maps key; screens then show lists only. */
  MapView: ComponentType<MapViewProps> | null;
}
