import NetInfo from "@react-native-community/netinfo";
import axios, { type AxiosInstance } from "axios";

import type { Connectivity } from "@/services/system";
import { getHealthEndpoint } from "@shared/schemas/health";

/** Returns the value of EXPO_PUBLIC_API_URL without a trailing slash, or throws if it is invalid. */
export function parseApiUrl(
  apiUrl: string | undefined,
  { isHttpAllowed }: { isHttpAllowed: boolean },
): string {
  if (!apiUrl) {
    throw new Error("EXPO_PUBLIC_API_URL is not set. Set it to the server's URL and build again.");
  }
  const urlPattern = isHttpAllowed ? /^https?:\/\/\S+$/ : /^https:\/\/\S+$/;
  if (!urlPattern.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL is "${apiUrl}". It must be an https URL, or http in a development build.`,
    );
  }
  return apiUrl.replace(/\/+$/, "");
}

export function createDeviceHttpClient(apiUrl: string): AxiosInstance {
  // The global fetch is expo/fetch, which rejects the `{ uri }` part of a photo upload.
  return axios.create({ baseURL: apiUrl, adapter: "xhr" });
}

export function createDeviceConnectivity(apiUrl: string): Connectivity {
  NetInfo.configure({
    // NetInfo sends HEAD and expects 204.
    reachabilityUrl: `${apiUrl}${getHealthEndpoint.path}`,
    // Otherwise Android's own check of the internet replaces the request to `reachabilityUrl`.
    useNativeReachability: false,
  });

  return {
    onChange: (listener) => {
      let wasReachable: boolean | undefined;
      return NetInfo.addEventListener(({ isInternetReachable }) => {
        // `isInternetReachable` has no value until the first request after a reconnection settles.
        if (typeof isInternetReachable !== "boolean" || isInternetReachable === wasReachable) {
          return;
        }
        wasReachable = isInternetReachable;
        listener(isInternetReachable);
      });
    },
  };
}
