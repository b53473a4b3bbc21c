import NetInfo from "@react-native-community/netinfo";
import axios, { type AxiosInstance } from "axios";

import type { Connectivity } from "@/services/system";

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

export function createDeviceConnectivity(): Connectivity {
  // NetInfo's own probe goes to a Google host, and on Android its result is ignored.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    onChange: (listener) => {
      let previousNetwork: string | undefined;
      // NetInfo also reports the initial state, and each change of signal strength.
      return NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) => {
        const network = [type, isConnected, isInternetReachable].join();
        if (previousNetwork !== undefined && network !== previousNetwork) listener();
        previousNetwork = network;
      });
    },
  };
}
