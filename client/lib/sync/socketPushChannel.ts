import { coalesceRuns } from "@/lib/coalesceRuns";
import { createEmitter } from "@/lib/emitter";
import type { PushChannel, PushChannelOptions } from "@/services/push";
import { SECOND_MS } from "@shared/rules/time";
import { registerDeviceEndpoint } from "@shared/schemas/devices";
import { type ChangeMessage, CLOSE_CODES, type ServerMessage } from "@shared/schemas/events";
import type { Flag } from "@shared/schemas/queue";

import { type EventConnection, type EventSocket, startEventConnection } from "./eventConnection";

export const INITIAL_RECONNECT_DELAY_MS = SECOND_MS;
export const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;

/** Exponential, with jitter so that phones do not all reconnect together after a server restart. */
export function getReconnectDelayMs(failureCount: number): number {
  const limitMs = Math.min(INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return (limitMs * (1 + Math.random())) / 2;
}

/** A `PushChannel` over `POST /devices` and the API's WebSocket. */
export function createSocketPushChannel(
  { api, eventsUrl, device, readToken, deviceClock, signal, reportError }: PushChannelOptions,
  openSocket: (url: string) => EventSocket,
): PushChannel {
  const flagEmitter = createEmitter<Flag[]>();
  const changeEmitter = createEmitter<ChangeMessage>();
  const connectEmitter = createEmitter();
  const accessChangeEmitter = createEmitter();
  const registerDevice = coalesceRuns(ensureConnection);
  let connection: EventConnection | undefined;
  let cancelReconnect: (() => void) | undefined;
  let isRegistered = false;
  let isSubscribed = false;
  let failureCount = 0;

  function handleMessage(message: ServerMessage): void {
    if (message.type === "queueItems") {
      flagEmitter.emitEvent(message.items).catch(reportError);
    } else if (message.type === "records" || message.type === "listChange") {
      changeEmitter.emitEvent(message).catch(reportError);
    } else if (message.type === "ready") {
      isSubscribed = true;
      failureCount = 0;
      connectEmitter.emitEvent().catch(reportError);
    }
  }

  function handleDisconnect(closeCode?: number): void {
    if (signal.aborted) return;
    if (closeCode === CLOSE_CODES.accessChanged || closeCode === CLOSE_CODES.unauthenticated) {
      accessChangeEmitter.emitEvent().catch(reportError);
    }
    const delayMs = getReconnectDelayMs(failureCount++);
    cancelReconnect = deviceClock.startTimer(() => void registerDevice(), delayMs);
  }

  function closeConnection(): void {
    isSubscribed = false;
    cancelReconnect?.();
    connection?.closeConnection();
  }

  async function openConnection(): Promise<void> {
    if (!isRegistered) await api.callEndpoint(registerDeviceEndpoint, { body: device });
    isRegistered = true;
    const token = await readToken();
    if (token === null || signal.aborted) return;
    connection = startEventConnection(openSocket(eventsUrl), {
      token,
      deviceClock,
      onMessage: handleMessage,
      onDisconnect: handleDisconnect,
    });
  }

  async function ensureConnection(): Promise<void> {
    if (connection?.isHealthy()) return;
    closeConnection();
    try {
      await openConnection();
    } catch (error) {
      reportError(error);
      handleDisconnect();
    }
  }

  signal.addEventListener("abort", closeConnection);

  return {
    registerDevice,
    isConnected: () => isSubscribed && connection?.isHealthy() === true,
    onFlag: flagEmitter.addListener,
    onChange: changeEmitter.addListener,
    onConnect: connectEmitter.addListener,
    onAccessChange: accessChangeEmitter.addListener,
  };
}
