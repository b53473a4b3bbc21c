import { reloadAppAsync } from "expo";
import Constants from "expo-constants";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Alert, Appearance, Platform } from "react-native";

import type { Preferences } from "@/lib/settings/preferencesStore";
import { appStateEvents } from "@/services/appStateEvents";
import type { AppLifecycle, Dialogs } from "@/services/system";

export const deviceAppLifecycle: AppLifecycle = {
  appVersion: Constants.expoConfig?.version ?? "unknown",
  platform: Platform.OS === "ios" ? "ios" : "android",
  ...appStateEvents,
  setScreenAwake: (isAwake) => (isAwake ? activateKeepAwakeAsync() : deactivateKeepAwake()),
  restartApp: () => reloadAppAsync(),
};

export const deviceDialogs: Dialogs = {
  askConfirmation: ({ title, message, confirmLabel, cancelLabel, isDestructive = false }) =>
    new Promise((resolve) => {
      const confirmStyle = isDestructive ? "destructive" : "default";
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
          { text: confirmLabel, style: confirmStyle, onPress: () => resolve(true) },
        ],
        // On Android, the back button or a newer dialog closes this one without a button press.
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
};

/** Makes system dialogs, the keyboard and the share sheet follow the user's choice of theme. */
export function applyNativeAppearance({ appearance }: Pick<Preferences, "appearance">): void {
  Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
}
