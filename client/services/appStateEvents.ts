import { AppState, type AppStateStatus } from "react-native";

import type { AppLifecycle, Unsubscribe } from "./system";

function subscribeToAppState(expectedState: AppStateStatus, listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener("change", (appState) => {
    if (appState === expectedState) listener();
  });
  return () => subscription.remove();
}

export const appStateEvents: Pick<AppLifecycle, "onForeground" | "onBackground"> = {
  onForeground: (listener) => subscribeToAppState("active", listener),
  onBackground: (listener) => subscribeToAppState("background", listener),
};
