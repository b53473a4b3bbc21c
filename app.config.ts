import type { ExpoConfig } from "expo/config";
import {
  AndroidConfig,
  type ConfigPlugin,
  withEntitlementsPlist,
  withGradleProperties,
  withInfoPlist,
} from "expo/config-plugins";

const NAVY = "#0F2855";
const NOTIFICATION_ICON = "./assets/notification-icon.png";

/** 100,000 cached permits take about 30 MB, and Android's default limit is 6 MB. */
const ASYNC_STORAGE_SIZE_MB = 256;

const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: "Kerbline",
  slug: "kerbline",
  scheme: "kerbline",
  version: "1.1.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  experiments: { reactCompiler: true },
  extra: { hasGoogleMapsApiKey: Boolean(googleMapsApiKey) },
  ios: {
    bundleIdentifier: "com.kerbline.app",
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: "com.kerbline.app",
    // A cloud backup would copy evidence photos and plates to the officer's personal account.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon-monochrome.png",
      backgroundColor: NAVY,
    },
    // Without it, the notification of a due observation can be minutes late.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 120,
        backgroundColor: "#F0F4F8",
        dark: { image: "./assets/splash-icon.png", backgroundColor: "#000000" },
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Kerbline uses your location to find your zone, to record where you issue a charge, and to show your supervisor where you are while you are on duty.",
        // Updates that start in the foreground continue on a locked screen without "Always".
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never requested. The text is present because expo-location links the motion activity API.
        motionUsagePermission: "Kerbline does not read your motion or fitness activity.",
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    [
      "expo-camera",
      {
        cameraPermission:
          "Kerbline uses the camera to scan number plates and to take evidence photos for a charge.",
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "react-native-ble-plx",
      { bluetoothAlwaysPermission: "Kerbline uses Bluetooth to print tickets on your printer." },
    ],
    ["expo-notifications", { icon: NOTIFICATION_ICON, color: "#0055B3" }],
    ["expo-secure-store", { faceIDPermission: false }],
    // The Vision engine corrects text towards dictionary words, which a plate is not.
    ["expo-mlkit-ocr", { iosEngine: "mlkit" }],
    ["react-native-maps", { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
};

const withAsyncStorageSize: ConfigPlugin = (baseConfig) =>
  withGradleProperties(baseConfig, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(ASYNC_STORAGE_SIZE_MB),
    );
    return gradleConfig;
  });

/** expo-task-manager adds the `fetch` background mode, which a location task does not use. */
const withoutBackgroundFetch: ConfigPlugin = (baseConfig) =>
  withInfoPlist(baseConfig, (plistConfig) => {
    plistConfig.modResults.UIBackgroundModes = ["location"];
    return plistConfig;
  });

/** expo-notifications adds the APNs entitlement, which local notifications do not use. */
const withoutRemotePush: ConfigPlugin = (baseConfig) =>
  withEntitlementsPlist(baseConfig, (entitlementsConfig) => {
    delete entitlementsConfig.modResults["aps-environment"];
    return entitlementsConfig;
  });

/** Fails a release build on EAS before it produces an app that cannot start. */
function assertReleaseApiUrl(): void {
  const profile = process.env.EAS_BUILD_PROFILE;
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";
  if (profile && profile !== "development" && !apiUrl.startsWith("https://")) {
    throw new Error(`The ${profile} profile needs an https EXPO_PUBLIC_API_URL, not "${apiUrl}"`);
  }
}

assertReleaseApiUrl();

export default withAsyncStorageSize(withoutBackgroundFetch(withoutRemotePush(config)));
