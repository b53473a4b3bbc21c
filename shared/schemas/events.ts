import { z } from "zod";

import { idSchema } from "./common";
import { flagSchema } from "./queue";
import { listNameSchema, recordListNameSchema } from "./sync";
import { SECOND_MS } from "../rules/time";

/** The WebSocket that carries changes to phones. docs/api.md describes its protocol. */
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

/** A record of any list. `RECORD_SCHEMAS` has the whole schema of each. */
export const pushedRecordSchema = z.looseObject({ id: idSchema });
export type PushedRecord = z.infer<typeof pushedRecordSchema>;

export const serverMessageSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("ready") }),
  z.object({ type: z.literal("heartbeat") }),
  z.object({ type: z.literal("queueItems"), items: z.array(flagSchema) }),
  z.object({
    type: z.literal("records"),
    list: recordListNameSchema,
    items: z.array(pushedRecordSchema),
    /** Records that were archived, or that left the user's scope. */
    deletedIds: z.array(idSchema),
  }),
  /** The phone pulls `list` after a random delay of at most `maxDelayMs`. */
  z.object({ type: z.literal("listChange"), list: listNameSchema, maxDelayMs: z.number() }),
]);
export type ServerMessage = z.infer<typeof serverMessageSchema>;
export type ChangeMessage = Extract<ServerMessage, { type: "records" | "listChange" }>;

/** Returns null when `text` is not JSON or fails `schema`. */
export function parseMessage<Message>(text: string, schema: z.ZodType<Message>): Message | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
