import { NetworkError } from "@/lib/api/errors";
import { createSocketPushChannel } from "@/lib/sync/socketPushChannel";
import type { CreatePushChannel } from "@/services/push";
import type { Unsubscribe } from "@/services/system";

interface NetworkSwitch {
  isOnline: () => boolean;
  onConnectivityChange: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

/** The real channel, whose socket also obeys the dev panel's network switch. */
export function createStandInPushChannel({
  isOnline,
  onConnectivityChange,
}: NetworkSwitch): CreatePushChannel {
  function openSocket(url: string): WebSocket {
    if (!isOnline()) throw new NetworkError("The dev panel's network switch is off");
    const socket = new WebSocket(url);
    const unsubscribe = onConnectivityChange((isNowOnline) => {
      if (!isNowOnline) socket.close();
    });
    socket.addEventListener("close", unsubscribe);
    return socket;
  }

  return (options) => createSocketPushChannel(options, openSocket);
}
