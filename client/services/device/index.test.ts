import Constants from "expo-constants";
import { Platform } from "react-native";

import { createDeviceServices } from ".";
import { DeviceMapView } from "./map/DeviceMapView";

jest.mock("expo-constants", () => ({ expoConfig: { extra: {} } }));
jest.mock("@react-native-async-storage/async-storage", () => ({}));
jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn() }));
jest.mock("expo-mlkit-ocr", () => ({}));
jest.mock("expo-notifications", () => ({}));
jest.mock("react-native-maps", () => ({}));
jest.mock("./notifications", () => ({ createDeviceNotifications: jest.fn() }));
jest.mock("./printer", () => ({ createDevicePrinter: jest.fn() }));

const API_URL = "https://api.kerbline.test";

function createServices(extra = { hasGoogleMapsApiKey: true }) {
  process.env.EXPO_PUBLIC_API_URL = API_URL;
  Object.assign(Constants, { expoConfig: { extra } });
  return createDeviceServices();
}

it("sends requests to EXPO_PUBLIC_API_URL through XMLHttpRequest", () => {
  expect(createServices().httpClient.defaults).toMatchObject({ baseURL: API_URL, adapter: "xhr" });
});

it("has a map in a build with a maps key", () => {
  expect(createServices({ hasGoogleMapsApiKey: true }).MapView).toBe(DeviceMapView);
});

it("has a map without a maps key on iOS only", () => {
  const expectedView = Platform.OS === "ios" ? DeviceMapView : null;

  expect(createServices({ hasGoogleMapsApiKey: false }).MapView).toBe(expectedView);
});
