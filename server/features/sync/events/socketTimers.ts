import { random } from "es-toolkit";
import type { WebSocket } from "ws";

import { HOUR_MS, SECOND_MS } from "@shared/rules/time";
import { CLOSE_CODES, HEARTBEAT_INTERVAL_MS } from "@shared/schemas/events";

import { sendMessage } from "./subscriptions";

export const AUTHENTICATION_TIMEOUT_MS = 10 * SECOND_MS;
/** A session's expiry publishes no event, so every socket must authenticate again in time. */
export const MAX_SOCKET_AGE_MS = HOUR_MS;
const MIN_INTERVAL_FACTOR = 0.7;

/** Sends heartbeats, and closes `socket` when it is unauthenticated, unresponsive or too old. */
export function startSocketTimers(socket: WebSocket): void {
  let isPongPending = false;

  function sendHeartbeat(): void {
    if (isPongPending) return socket.terminate();
    isPongPending = true;
    socket.ping();
    // The phone's JavaScript cannot observe ping frames.
    sendMessage(socket, { type: "heartbeat" });
  }

  // Otherwise the sockets that connect after a restart would all be served at the same moment.
  const intervalMs = HEARTBEAT_INTERVAL_MS * random(MIN_INTERVAL_FACTOR, 1);
  const heartbeatTimer = setInterval(sendHeartbeat, intervalMs);
  const ageTimer = setTimeout(() => socket.close(CLOSE_CODES.reconnectRequired), MAX_SOCKET_AGE_MS);
  const authenticationTimer = setTimeout(
    () => socket.close(CLOSE_CODES.authenticationTimeout),
    AUTHENTICATION_TIMEOUT_MS,
  );

  socket.on("pong", () => {
    isPongPending = false;
  });
  socket.once("message", () => clearTimeout(authenticationTimer));
  socket.once("close", () => {
    clearInterval(heartbeatTimer);
    clearTimeout(ageTimer);
    clearTimeout(authenticationTimer);
  });
}
