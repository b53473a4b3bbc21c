import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect } from "react";
import { useStore } from "zustand";

import { useSession } from "@/context/SessionContext";

/** Opens the target of a flag notification that the user pressed. */
export function FlagNotificationRouter(): ReactNode {
  const navigation = useNavigation();
  const { flagAlerts } = useSession();
  const pressedTarget = useStore(flagAlerts, (state) => state.pressedTarget);

  useEffect(() => {
    if (!pressedTarget) return;
    flagAlerts.clearPressedTarget();
    const { queueItemId } = pressedTarget;
    if (queueItemId === null) navigation.navigate("Tabs", { screen: "Queue" }, { pop: true });
    else navigation.navigate("Flag", { queueItemId });
  }, [pressedTarget, flagAlerts, navigation]);

  return null;
}
