import type { DeviceClock } from "@/services/system";
import { SECOND_MS } from "@shared/rules/time";
import {
  type ClientMessage,
  HEARTBEAT_INTERVAL_MS,
  parseMessage,
  type ServerMessage,
  serverMessageSchema,
} from "@shared/schemas/events";

const CONNECTION_TIMEOUT_MS = 15 * SECOND_MS;
/** A mobile network can drop a connection without closing it; only missing heartbeats show that. */
export const HEARTBEAT_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS + CONNECTION_TIMEOUT_MS;

/** The part of the WebSocket API that React Native, browsers and `ws` have in common. */
export interface EventSocket {
  send(text: string): void;
  close(): void;
  addEventListener(type: "open" | "error", listener: () => void): void;
  addEventListener(type: "message", listener: (event: { data: unknown }) => void): void;
  addEventListener(type: "close", listener: (event: { code: number }) => void): void;
}

interface EventConnectionOptions {
  token: string;
  deviceClock: DeviceClock;
  onMessage: (message: ServerMessage) => void;
  /** Not called after `closeConnection`. `closeCode` is absent after an error or a timeout. */
  onDisconnect: (closeCode?: number) => void;
}

export interface EventConnection {
  /** Compares times, because Android pauses the timeout's timer in the background. */
  isHealthy: () => boolean;
  closeConnection: () => void;
}

/** Authenticates on a new `socket`, and reports its messages until it closes or times out. */
export function startEventConnection(
  socket: EventSocket,
  { token, deviceClock, onMessage, onDisconnect }: EventConnectionOptions,
): EventConnection {
  let isClosed = false;
  let deadlineMs = 0;
  let cancelTimeout: (() => void) | undefined;

  function restartTimeout(timeoutMs: number): void {
    cancelTimeout?.();
    cancelTimeout = deviceClock.startTimer(() => handleDisconnect(), timeoutMs);
    // The monotonic clock can pause while the phone sleeps, which is when connections are lost.
    deadlineMs = deviceClock.getEpochMs() + timeoutMs;
  }

  function closeConnection(): void {
    isClosed = true;
    cancelTimeout?.();
    socket.close();
  }

  function handleDisconnect(closeCode?: number): void {
    if (isClosed) return;
    closeConnection();
    onDisconnect(closeCode);
  }

  socket.addEventListener("open", () => {
    // On Android, closing a socket that is still connecting has no effect.
    if (isClosed) return socket.close();
    socket.send(JSON.stringify({ type: "authenticate", token } satisfies ClientMessage));
  });
  socket.addEventListener("message", ({ data }) => {
    if (isClosed) return;
    restartTimeout(HEARTBEAT_TIMEOUT_MS);
    // A message type from a newer server is ignored.
    const message = parseMessage(String(data), serverMessageSchema);
    if (message) onMessage(message);
  });
  socket.addEventListener("error", () => handleDisconnect());
  socket.addEventListener("close", ({ code }) => handleDisconnect(code));
  restartTimeout(CONNECTION_TIMEOUT_MS);

  return { closeConnection, isHealthy: () => !isClosed && deviceClock.getEpochMs() < deadlineMs };
}
