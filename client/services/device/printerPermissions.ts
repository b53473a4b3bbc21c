import { type Permission, PermissionsAndroid, Platform } from "react-native";

const ANDROID_12_API_LEVEL = 31;

/** iOS has no runtime request: it prompts when the app first uses Bluetooth. */
function getRuntimePermissions(): Permission[] {
  if (Platform.OS !== "android") return [];
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION, BLUETOOTH_SCAN, BLUETOOTH_CONNECT } =
    PermissionsAndroid.PERMISSIONS;
  // Android 12 ignores a request for fine location that omits coarse location.
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]
    : [ACCESS_FINE_LOCATION];
}

export async function hasBluetoothPermissions(): Promise<boolean> {
  const results = await Promise.all(
    getRuntimePermissions().map((permission) => PermissionsAndroid.check(permission)),
  );
  return results.every(Boolean);
}

export async function requestBluetoothPermissions(): Promise<void> {
  if (await hasBluetoothPermissions()) return;
  await PermissionsAndroid.requestMultiple(getRuntimePermissions());
}
