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
  function recordChanges(reachabilityValues: (boolean | null)[]): boolean[] {
    const changes: boolean[] = [];
    createDeviceConnectivity(API_URL).onChange((isOnline) => changes.push(isOnline));
    const emitState = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
    for (const isInternetReachable of reachabilityValues) {
      emitState?.({ isInternetReachable } as NetInfoState);
    }
    return changes;
  }

  it("probes the API instead of using the system's internet check", () => {
    createDeviceConnectivity(API_URL);

    expect(NetInfo.configure).toHaveBeenLastCalledWith({
      reachabilityUrl: `${API_URL}/health`,
      useNativeReachability: false,
    });
  });

  it("reports nothing while reachability is unknown", () => {
    expect(recordChanges([null])).toEqual([]);
  });

  it("reports each change of reachability once", () => {
    expect(recordChanges([true, true, false, null, false, true])).toEqual([true, false, true]);
  });
});
