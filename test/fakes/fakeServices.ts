import { randomUUID } from "node:crypto";

import type { AxiosInstance } from "axios";

import type { Services } from "@/services";
import type { RecognisedLine, TextRecogniser } from "@/services/camera";

import { FakeClock } from "./FakeClock";
import { FakeFileSharing, FakePhotoFiles } from "./FakeFiles";
import { FakeLocation } from "./FakeLocation";
import { FakeStorage, FakeTokenStorage } from "./FakeStorage";
import {
  FakeAppLifecycle,
  FakeConnectivity,
  FakeDialogs,
  FakeNotifications,
  FakePermissions,
} from "./FakeSystem";
import { FakeTicketPrinter } from "./FakeTicketPrinter";

class FakeTextRecogniser implements TextRecogniser {
  lines: RecognisedLine[] = [];
  recogniseLines = async (): Promise<RecognisedLine[]> => this.lines;
}

export interface FakeServices extends Services {
  deviceClock: FakeClock;
  storage: FakeStorage;
  tokenStorage: FakeTokenStorage;
  connectivity: FakeConnectivity;
  appLifecycle: FakeAppLifecycle;
  dialogs: FakeDialogs;
  permissions: FakePermissions;
  location: FakeLocation;
  notifications: FakeNotifications;
  photoFiles: FakePhotoFiles;
  fileSharing: FakeFileSharing;
  textRecogniser: FakeTextRecogniser;
  printer: FakeTicketPrinter;
}

/** One signed-out phone that talks to the API behind `apiHttpClient`. It runs in plain Node. */
export function createFakeServices(apiHttpClient: AxiosInstance): FakeServices {
  const deviceClock = new FakeClock();
  const connectivity = new FakeConnectivity();
  const httpClient = connectivity.wrapHttpClient(apiHttpClient);

  return {
    httpClient,
    generateUuid: randomUUID,
    deviceClock,
    storage: new FakeStorage(),
    tokenStorage: new FakeTokenStorage(),
    connectivity,
    appLifecycle: new FakeAppLifecycle(),
    dialogs: new FakeDialogs(),
    permissions: new FakePermissions(),
    location: new FakeLocation(deviceClock),
    notifications: new FakeNotifications(),
    photoFiles: new FakePhotoFiles(),
    fileSharing: new FakeFileSharing(httpClient),
    textRecogniser: new FakeTextRecogniser(),
    printer: new FakeTicketPrinter(),
    createPushChannel: null,
    CameraView: () => null,
    MapView: null,
  };
}
