import type { WebSocket } from "ws";

import { CLOSE_CODES, type PushedRecord, type ServerMessage } from "@shared/schemas/events";
import type { Flag } from "@shared/schemas/queue";
import type { RecordListName } from "@shared/schemas/sync";

import type { ListChangeEvent, RecordEvent } from "./databaseEvents";
import { getSubscribedTopics, getUserTopic } from "./topics";
import type { UserPrincipal } from "../../accounts/principals";

/** Spreads the pulls that follow a bulk change, so that a process receives about 200 a second. */
const PULL_INTERVAL_MS = 5;

/** The last state of each changed record by id, or null for a record that the phone must delete. */
type RecordChanges = Map<string, PushedRecord | null>;

export function sendMessage(socket: WebSocket, message: ServerMessage): void {
  socket.send(JSON.stringify(message));
}

function buildRecordsMessage(list: RecordListName, changes: RecordChanges): ServerMessage {
  const items = [...changes.values()].filter((item) => item !== null);
  if (list === "flags") return { type: "queueItems", items: items as Flag[] };
  const deletedIds = [...changes.keys()].filter((id) => changes.get(id) === null);
  return { type: "records", list, items, deletedIds };
}

/** This process's authenticated sockets, indexed so that an event visits only its recipients. */
export class Subscriptions {
  private readonly socketsByTopic = new Map<string, Set<WebSocket>>();
  private readonly unsentChanges = new Map<WebSocket, Map<RecordListName, RecordChanges>>();

  /** Subscribes `socket`, until it closes, to the changes in the scope of `principal`. */
  addSocket(socket: WebSocket, principal: UserPrincipal): void {
    const topics = getSubscribedTopics(principal);
    for (const topic of topics) this.socketsByTopic.set(topic, this.getSockets(topic).add(socket));

    socket.once("close", () => {
      for (const topic of topics) {
        const sockets = this.getSockets(topic);
        sockets.delete(socket);
        if (sockets.size === 0) this.socketsByTopic.delete(topic);
      }
    });
  }

  sendRecord({ list, item, topics, formerTopics }: RecordEvent): void {
    for (const socket of this.getRecipients(formerTopics)) {
      this.getUnsentChanges(socket, list).set(item.id, null);
    }
    // For a socket in both groups, this replaces the deletion.
    for (const socket of this.getRecipients(topics)) {
      this.getUnsentChanges(socket, list).set(item.id, item);
    }
  }

  sendListChange({ list, topics }: ListChangeEvent): void {
    // A record that followed this message would override the newer result of the phone's pull.
    this.flushChanges();
    const recipients = this.getRecipients(topics);
    const maxDelayMs = recipients.size * PULL_INTERVAL_MS;
    for (const socket of recipients) sendMessage(socket, { type: "listChange", list, maxDelayMs });
  }

  /** The phones reconnect, and then have the user's current zones or are refused. */
  closeUserSockets(userId: string): void {
    for (const socket of this.getSockets(getUserTopic(userId))) {
      socket.close(CLOSE_CODES.accessChanged);
    }
  }

  private getSockets(topic: string): Set<WebSocket> {
    return this.socketsByTopic.get(topic) ?? new Set();
  }

  private getRecipients(topics: string[]): Set<WebSocket> {
    return new Set(topics.flatMap((topic) => [...this.getSockets(topic)]));
  }

  /** The changes of one list in one turn of the event loop share a message. */
  private getUnsentChanges(socket: WebSocket, list: RecordListName): RecordChanges {
    if (this.unsentChanges.size === 0) setImmediate(() => this.flushChanges());
    const changesByList =
      this.unsentChanges.get(socket) ?? new Map<RecordListName, RecordChanges>();
    const changes = changesByList.get(list) ?? new Map<string, PushedRecord | null>();
    this.unsentChanges.set(socket, changesByList.set(list, changes));
    return changes;
  }

  private flushChanges(): void {
    for (const [socket, changesByList] of this.unsentChanges) {
      for (const [list, changes] of changesByList) {
        sendMessage(socket, buildRecordsMessage(list, changes));
      }
    }
    this.unsentChanges.clear();
  }
}
