import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";

import type { Services } from "@/services";
import { systemClock } from "@/services/systemClock";

import { DeviceCameraView } from "./DeviceCameraView";
import { deviceFileSharing, devicePhotoFiles } from "./files";
import { deviceLocation } from "./location";
import { DeviceMapView } from "./map/DeviceMapView";
import { createDeviceConnectivity, createDeviceHttpClient, parseApiUrl } from "./network";
import { createDeviceNotifications } from "./notifications";
import { devicePermissions } from "./permissions";
import { createDevicePrinter } from "./printer";
import { createDevicePushChannel } from "./push";
import { deviceStorage, deviceTokenStorage } from "./storage";
import { deviceAppLifecycle, deviceDialogs } from "./system";
import { deviceTextRecogniser } from "./textRecogniser";

/** Apple Maps needs no key. Google Maps crashes the app without one. */
function isMapAvailable(): boolean {
  return Platform.OS === "ios" || Constants.expoConfig?.extra?.hasGoogleMapsApiKey === true;
}

export function createDeviceServices(): Services {
  const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isHttpAllowed: __DEV__ });
  return {
    httpClient: createDeviceHttpClient(apiUrl),
    generateUuid: randomUUID,
    deviceClock: systemClock,
    storage: deviceStorage,
    tokenStorage: deviceTokenStorage,
    connectivity: createDeviceConnectivity(),
    appLifecycle: deviceAppLifecycle,
    dialogs: deviceDialogs,
    permissions: devicePermissions,
    location: deviceLocation,
    notifications: createDeviceNotifications(),
    photoFiles: devicePhotoFiles,
    fileSharing: deviceFileSharing,
    textRecogniser: deviceTextRecogniser,
    printer: createDevicePrinter(),
    createPushChannel: createDevicePushChannel,
    CameraView: DeviceCameraView,
    MapView: isMapAvailable() ? DeviceMapView : null,
  };
}
