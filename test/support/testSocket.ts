import { once } from "node:events";

import { WebSocket } from "ws";

import { EVENTS_PATH, type ServerMessage, serverMessageSchema } from "@shared/schemas/events";
import type { Flag } from "@shared/schemas/queue";

interface TestSocket {
  socket: WebSocket;
  messages: ServerMessage[];
  /** The items of every message so far, in order. */
  items: Flag[];
  closeCode: Promise<number>;
}

/** Opens the event socket of the server at `url`, without authenticating. */
export async function openTestSocket({ url }: { url: string }): Promise<TestSocket> {
  const socket = new WebSocket(url + EVENTS_PATH);
  const messages: ServerMessage[] = [];
  const items: Flag[] = [];
  socket.on("message", (data) => {
    const message = serverMessageSchema.parse(JSON.parse(String(data)));
    messages.push(message);
    if (message.type === "queueItems") items.push(...message.items);
  });
  const closeCode = new Promise<number>((resolve) => socket.once("close", resolve));
  await once(socket, "open");
  return { socket, messages, items, closeCode };
}

/** Sends `token` on a new socket, and resolves when the server has accepted or refused it. */
export async function connectTestSocket(
  server: { url: string },
  { token }: { token: string },
): Promise<TestSocket> {
  const testSocket = await openTestSocket(server);
  testSocket.socket.send(JSON.stringify({ type: "authenticate", token }));
  await Promise.race([once(testSocket.socket, "message"), testSocket.closeCode]);
  return testSocket;
}
