import { z } from "zod";

import { idSchema } from "@shared/schemas/common";
import { pushedRecordSchema } from "@shared/schemas/events";
import { listNameSchema, recordListNameSchema } from "@shared/schemas/sync";

export const EVENT_CHANNEL = "kerbline_events";

const topicsSchema = z.array(z.string());

const recordEventSchema = z.object({
  type: z.literal("record"),
  list: recordListNameSchema,
  item: pushedRecordSchema,
  /** Their subscribers receive `item`. */
  topics: topicsSchema,
  /** Their other subscribers are told to delete it. */
  formerTopics: topicsSchema,
});
export type RecordEvent = z.infer<typeof recordEventSchema>;

const listChangeEventSchema = z.object({
  type: z.literal("listChange"),
  list: listNameSchema,
  topics: topicsSchema,
});
export type ListChangeEvent = z.infer<typeof listChangeEventSchema>;

export const databaseEventSchema = z.discriminatedUnion("type", [
  recordEventSchema,
  listChangeEventSchema,
  z.object({ type: z.literal("accessChange"), userId: idSchema }),
]);
export type DatabaseEvent = z.infer<typeof databaseEventSchema>;
