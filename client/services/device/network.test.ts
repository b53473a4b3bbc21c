import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";

import { createDeviceConnectivity, parseApiUrl } from "./network";

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);

const API_URL = "https://api.kerbline.test";
const LAN_URL = "http://kerbline.test:3000";

describe("parseApiUrl", () => {
  it("names the variable when it is not set", () => {
    expect(() => parseApiUrl(undefined, { isHttpAllowed: true })).toThrow(
      "EXPO_PUBLIC_API_URL is not set",
    );
  });

  it("refuses http in a release build", () => {
    expect(() => parseApiUrl(LAN_URL, { isHttpAllowed: false })).toThrow("must be an https URL");
  });

  it("accepts http in a development build", () => {
    expect(parseApiUrl(LAN_URL, { isHttpAllowed: true })).toBe(LAN_URL);
  });

  it("removes a trailing slash", () => {
    expect(parseApiUrl(`${API_URL}/`, { isHttpAllowed: false })).toBe(API_URL);
  });
});

describe("createDeviceConnectivity", () => {
  const wifi = { type: "wifi", isConnected: true, isInternetReachable: false };

  function countChanges(states: object[]): number {
    const listener = jest.fn();
    createDeviceConnectivity().onChange(listener);
    const emitState = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
    for (const state of states) emitState?.(state as NetInfoState);
    return listener.mock.calls.length;
  }

  it("turns off NetInfo's probe of a third party", () => {
    createDeviceConnectivity();

    expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
  });

  it("reports a new network although the system finds no internet on it", () => {
    expect(countChanges([wifi, { ...wifi, type: "cellular" }])).toBe(1);
  });

  it("ignores a change of signal strength", () => {
    expect(countChanges([wifi, { ...wifi, details: { strength: 40 } }])).toBe(0);
  });
});
