import { z } from "zod";

import { flagSchema } from "./queue";
import { SECOND_MS } from "../rules/time";

/** The WebSocket that carries flags and resolutions. docs/alerts.md describes its protocol. */
export const EVENTS_PATH = "/events";
export const HEARTBEAT_INTERVAL_MS = 25 * SECOND_MS;

export const CLOSE_CODES = {
  internalError: 1011,
  reconnectRequired: 1012,
  accessChanged: 4000,
  unauthenticated: 4401,
  authenticationTimeout: 4408,
} as const;

/** The client's only message. A token in the URL would appear in the logs of proxies. */
export const clientMessageSchema = z.object({ type: z.literal("authenticate"), token: z.string() });
export type ClientMessage = z.infer<typeof clientMessageSchema>;

export const serverMessageSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("ready") }),
  z.object({ type: z.literal("heartbeat") }),
  z.object({ type: z.literal("queueItems"), items: z.array(flagSchema) }),
]);
export type ServerMessage = z.infer<typeof serverMessageSchema>;

/** Returns null when `text` is not JSON or fails `schema`. */
export function parseMessage<Message>(text: string, schema: z.ZodType<Message>): Message | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
