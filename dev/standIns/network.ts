import axios, { type AxiosInstance } from "axios";

import type { Connectivity, Unsubscribe } from "@/services/system";

import { controlsStore } from "./controls";

/** Metro serves the app on its own port. An exported preview is served by the API's server. */
export const API_URL = __DEV__ ? process.env.EXPO_PUBLIC_API_URL : window.location.origin;

export function isOnline(): boolean {
  return controlsStore.getState().network === "online";
}

export function onConnectivityChange(listener: (isOnline: boolean) => void): Unsubscribe {
  return controlsStore.subscribe((controls, previousControls) => {
    if (controls.network !== previousControls.network) listener(isOnline());
  });
}

export const connectivity: Connectivity = { onChange: onConnectivityChange };

export function createHttpClient(): AxiosInstance {
  const httpClient = axios.create({ baseURL: API_URL });
  httpClient.interceptors.request.use((config) => {
    if (!isOnline()) throw new Error("The dev panel's network is offline");
    return config;
  });
  return httpClient;
}
