import type { Server } from "node:http";

import { type WebSocket, WebSocketServer } from "ws";

import {
  clientMessageSchema,
  CLOSE_CODES,
  EVENTS_PATH,
  parseMessage,
} from "@shared/schemas/events";

import type { DatabaseEvent } from "./databaseEvents";
import { DatabaseListener } from "./databaseListener";
import { startSocketTimers } from "./socketTimers";
import { sendMessage, Subscriptions } from "./subscriptions";
import type { Dependencies } from "../../../dependencies";
import { findUserPrincipal, type UserPrincipal } from "../../accounts/principals";

export const MAX_CLIENT_MESSAGE_BYTES = 1024;

interface EventServer {
  stopEventServer: () => Promise<void>;
}

/** Serves the WebSocket at `EVENTS_PATH` on `httpServer`, and answers other upgrades with 400. */
export async function startEventServer(
  httpServer: Server,
  { config, database, logger }: Dependencies,
): Promise<EventServer> {
  const subscriptions = new Subscriptions();
  const socketServer = new WebSocketServer({
    noServer: true,
    path: EVENTS_PATH,
    maxPayload: MAX_CLIENT_MESSAGE_BYTES,
  });
  let accessChangeCount = 0;

  /** An access change during the query cannot close the socket yet, so the query is repeated. */
  async function findCurrentPrincipal(token: string): Promise<UserPrincipal | undefined> {
    const countBeforeQuery = accessChangeCount;
    const principal = await findUserPrincipal(database, token, "phone");
    return accessChangeCount === countBeforeQuery ? principal : findCurrentPrincipal(token);
  }

  async function authenticateSocket(socket: WebSocket, text: string): Promise<void> {
    const message = parseMessage(text, clientMessageSchema);
    const principal = message && (await findCurrentPrincipal(message.token));
    if (!principal) return socket.close(CLOSE_CODES.unauthenticated);
    if (socket.readyState !== socket.OPEN) return;
    subscriptions.addSocket(socket, principal);
    sendMessage(socket, { type: "ready" });
  }

  function acceptSocket(socket: WebSocket): void {
    startSocketTimers(socket);
    socket.on("error", (error) => logger.debug({ err: error }, "Socket protocol error"));
    socket.once("message", (data: Buffer) => {
      authenticateSocket(socket, data.toString()).catch((error: unknown) => {
        logger.warn({ err: error }, "Socket authentication query failed");
        socket.close(CLOSE_CODES.internalError);
      });
    });
  }

  function handleEvent(event: DatabaseEvent): void {
    if (event.type === "record") return subscriptions.sendRecord(event);
    if (event.type === "listChange") return subscriptions.sendListChange(event);
    accessChangeCount++;
    subscriptions.closeUserSockets(event.userId);
  }

  const listener = new DatabaseListener({
    databaseUrl: config.DATABASE_URL,
    logger,
    onEvent: handleEvent,
    // A phone that reconnects authenticates and syncs, which covers lost events.
    onListening: () => {
      for (const socket of socketServer.clients) socket.close(CLOSE_CODES.reconnectRequired);
    },
  });
  httpServer.on("upgrade", (request, connection, head) =>
    socketServer.handleUpgrade(request, connection, head, acceptSocket),
  );
  await listener.startListening();

  return {
    stopEventServer: () => {
      socketServer.close();
      // A closing handshake with a phone that has lost its signal would delay the shutdown.
      for (const socket of socketServer.clients) socket.terminate();
      return listener.stopListening();
    },
  };
}
