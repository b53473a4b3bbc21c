import type { PermissionResponse } from "expo";
import { Camera } from "expo-camera";
import * as Location from "expo-location";
import * as ExpoNotifications from "expo-notifications";
import { Linking } from "react-native";

import type { PermissionName, Permissions, PermissionStatus } from "@/services/permissions";

type PermissionCalls = Record<PermissionName, () => Promise<PermissionStatus>>;

function toStatus(response: PermissionResponse): PermissionStatus {
  return response.status;
}

/** Android 13 reports notifications as denied before it has asked. */
function toNotificationStatus({
  status,
  granted,
  canAskAgain,
}: PermissionResponse): PermissionStatus {
  return !granted && canAskAgain ? "undetermined" : status;
}

function toLocationStatus(response: Location.LocationPermissionResponse): PermissionStatus {
  const isPrecise = response.android?.accuracy === "fine" || response.ios?.accuracy === "full";
  return response.granted && !isPrecise ? "approximate" : toStatus(response);
}

const STATUS_CALLS: PermissionCalls = {
  location: () => Location.getForegroundPermissionsAsync().then(toLocationStatus),
  camera: () => Camera.getCameraPermissionsAsync().then(toStatus),
  notifications: () => ExpoNotifications.getPermissionsAsync().then(toNotificationStatus),
};

const REQUEST_CALLS: PermissionCalls = {
  location: () => Location.requestForegroundPermissionsAsync().then(toLocationStatus),
  camera: () => Camera.requestCameraPermissionsAsync().then(toStatus),
  notifications: () => ExpoNotifications.requestPermissionsAsync().then(toStatus),
};

export const devicePermissions: Permissions = {
  getStatus: (name) => STATUS_CALLS[name](),
  requestPermission: (name) => REQUEST_CALLS[name](),
  openSystemSettings: () => Linking.openSettings(),
};
