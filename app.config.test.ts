import { execFile } from "node:child_process";
import { promisify } from "node:util";

import { AndroidConfig, type InfoPlist } from "expo/config-plugins";

interface NativeConfig {
  ios: { infoPlist: InfoPlist; entitlements: object };
  android: { manifest: AndroidConfig.Manifest.AndroidManifest; gradleProperties: object[] };
}

/** Returns the native files that a build with the variables in `environment` would have. */
async function introspectConfig(environment: Record<string, string>): Promise<NativeConfig> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    { cwd: __dirname, env: { ...process.env, EXPO_OFFLINE: "1", ...environment } },
  );
  return JSON.parse(stdout)._internal.modResults;
}

let ios: NativeConfig["ios"];
let android: NativeConfig["android"];

beforeAll(async () => {
  ({ ios, android } = await introspectConfig({ GOOGLE_MAPS_API_KEY: "maps-key" }));
});

describe("iOS", () => {
  it("has its own text for each permission, and no other permission", () => {
    const entries = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith("UsageDescription"),
    );

    expect(Object.fromEntries(entries)).toEqual({
      NSBluetoothAlwaysUsageDescription: expect.stringContaining("print tickets"),
      NSCameraUsageDescription: expect.stringContaining("evidence photos"),
      NSLocationWhenInUseUsageDescription: expect.stringContaining("while you are on duty"),
      NSMotionUsageDescription: expect.stringContaining("does not read"),
      // A build phase of expo-dev-client removes this one from release builds.
      NSLocalNetworkUsageDescription: expect.stringContaining("Expo Dev Launcher"),
    });
  });

  it("runs in the background for location only", () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(["location"]);
  });

  it("needs no entitlement", () => {
    expect(ios.entitlements).toEqual({});
  });
});

describe("Android", () => {
  const getApplication = () => AndroidConfig.Manifest.getMainApplicationOrThrow(android.manifest);

  it("requests only the permissions that the app uses", () => {
    const permissionNames = android.manifest.manifest["uses-permission"]
      ?.filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));

    expect(permissionNames?.sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "BLUETOOTH",
      "BLUETOOTH_ADMIN",
      "BLUETOOTH_CONNECT",
      "BLUETOOTH_SCAN",
      "CAMERA",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "SCHEDULE_EXACT_ALARM",
      "VIBRATE",
    ]);
  });

  it("keeps evidence out of cloud backups", () => {
    expect(getApplication().$["android:allowBackup"]).toBe("false");
  });

  it("raises the AsyncStorage limit for the permit cache", () => {
    expect(android.gradleProperties).toContainEqual({
      type: "property",
      key: "AsyncStorage_db_size_in_MB",
      value: "256",
    });
  });

  it("takes the maps key from GOOGLE_MAPS_API_KEY", () => {
    expect(getApplication()["meta-data"]).toContainEqual({
      $: { "android:name": "com.google.android.geo.API_KEY", "android:value": "maps-key" },
    });
  });
});

it("refuses a production build whose API URL is not https", async () => {
  const environment = { EAS_BUILD_PROFILE: "production", EXPO_PUBLIC_API_URL: "http://api.test" };

  await expect(introspectConfig(environment)).rejects.toThrow("needs an https EXPO_PUBLIC_API_URL");
});
