import type { WebSocket } from "ws";

import { CLOSE_CODES, type ServerMessage } from "@shared/schemas/events";
import type { Flag } from "@shared/schemas/queue";

import type { UserPrincipal } from "../../accounts/principals";

type Topic = `${"user" | "zone" | "operator"}:${string}`;

function getTopics({ userId, role, operatorId, zoneIds }: UserPrincipal): Topic[] {
  if (role === "supervisor") return [`user:${userId}`, `operator:${operatorId}`];
  return [`user:${userId}`, ...zoneIds.map((zoneId): Topic => `zone:${zoneId}`)];
}

export function sendMessage(socket: WebSocket, message: ServerMessage): void {
  socket.send(JSON.stringify(message));
}

/** This process's authenticated sockets, indexed so that an event visits only its recipients. */
export class Subscriptions {
  private readonly socketsByTopic = new Map<Topic, Set<WebSocket>>();
  private readonly unsentItemsBySocket = new Map<WebSocket, Flag[]>();

  /** Subscribes `socket`, until it closes, to the items that `principal` can read. */
  addSocket(socket: WebSocket, principal: UserPrincipal): void {
    const topics = getTopics(principal);
    for (const topic of topics) this.socketsByTopic.set(topic, this.getSockets(topic).add(socket));

    socket.once("close", () => {
      for (const topic of topics) {
        const sockets = this.getSockets(topic);
        sockets.delete(socket);
        if (sockets.size === 0) this.socketsByTopic.delete(topic);
      }
    });
  }

  /** Items that arrive in one turn of the event loop share a message, as a batch of flags does. */
  sendFlag(item: Flag): void {
    const recipients = [
      ...this.getSockets(`zone:${item.zoneId}`),
      ...this.getSockets(`operator:${item.operatorId}`),
    ];
    for (const socket of recipients) {
      if (this.unsentItemsBySocket.size === 0) setImmediate(() => this.flushItems());
      const unsentItems = this.unsentItemsBySocket.get(socket) ?? [];
      unsentItems.push(item);
      this.unsentItemsBySocket.set(socket, unsentItems);
    }
  }

  /** The phones reconnect, and then have the user's current zones or are refused. */
  closeUserSockets(userId: string): void {
    for (const socket of this.getSockets(`user:${userId}`)) socket.close(CLOSE_CODES.accessChanged);
  }

  private getSockets(topic: Topic): Set<WebSocket> {
    return this.socketsByTopic.get(topic) ?? new Set();
  }

  private flushItems(): void {
    for (const [socket, items] of this.unsentItemsBySocket) {
      sendMessage(socket, { type: "queueItems", items });
    }
    this.unsentItemsBySocket.clear();
  }
}
