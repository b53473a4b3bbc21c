import * as Location from "expo-location";

import { devicePermissions } from "./permissions";

jest.mock("expo-location", () => ({ getForegroundPermissionsAsync: jest.fn() }));
jest.mock("expo-camera", () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ status: "denied" }) },
}));
jest.mock("expo-notifications", () => ({
  getPermissionsAsync: async () => ({ status: "denied", granted: false, canAskAgain: true }),
  requestPermissionsAsync: async () => ({ status: "granted" }),
}));

it.each([
  ["granted", { status: "granted", granted: true, android: { accuracy: "fine" } }],
  ["granted", { status: "granted", granted: true, ios: { accuracy: "full" } }],
  ["approximate", { status: "granted", granted: true, android: { accuracy: "coarse" } }],
  ["approximate", { status: "granted", granted: true, ios: { accuracy: "reduced" } }],
  ["denied", { status: "denied", granted: false, android: { accuracy: "none" } }],
  ["undetermined", { status: "undetermined", granted: false, ios: { accuracy: "full" } }],
])("reports the location permission as %s for %j", async (expectedStatus, response) => {
  jest
    .mocked(Location.getForegroundPermissionsAsync)
    .mockResolvedValue(response as Location.LocationPermissionResponse);

  expect(await devicePermissions.getStatus("location")).toBe(expectedStatus);
});

it.each([
  ["camera", "denied"],
  ["notifications", "granted"],
] as const)("returns the answer to the %s prompt", async (name, expectedStatus) => {
  expect(await devicePermissions.requestPermission(name)).toBe(expectedStatus);
});

it("reports notifications as undetermined while Android can still ask", async () => {
  expect(await devicePermissions.getStatus("notifications")).toBe("undetermined");
});
