import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect } from "react";
import { useStore } from "zustand";

import { useSession } from "@/context/SessionContext";
import { DUE_NOTIFICATION_PREFIX } from "@/lib/observations/dueNotifications";
import { getAlertTarget } from "@/lib/queue/flagNotifications";

/** Opens the target of a notification that the user pressed, including one that launched the app. */
export function NotificationRouter(): ReactNode {
  const navigation = useNavigation();
  const { pressedNotification } = useSession();
  const notificationId = useStore(pressedNotification, (state) => state.id);

  useEffect(() => {
    if (notificationId === null) return;
    pressedNotification.setState({ id: null });

    const flagTarget = getAlertTarget(notificationId);
    if (flagTarget?.queueItemId) {
      navigation.navigate("Flag", { queueItemId: flagTarget.queueItemId });
    } else if (flagTarget) {
      navigation.navigate(
        "Tabs",
        { screen: "Queue", params: { zoneId: null, view: "nearest" } },
        { pop: true },
      );
    } else if (notificationId.startsWith(DUE_NOTIFICATION_PREFIX)) {
      navigation.navigate("Observations");
    }
  }, [notificationId, pressedNotification, navigation]);

  return null;
}
