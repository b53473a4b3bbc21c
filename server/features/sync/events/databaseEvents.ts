import { z } from "zod";

import { idSchema } from "@shared/schemas/common";
import { flagSchema } from "@shared/schemas/queue";

export const EVENT_CHANNEL = "kerbline_events";

export const databaseEventSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("flag"), item: flagSchema }),
  z.object({ type: z.literal("accessChange"), userId: idSchema }),
]);
export type DatabaseEvent = z.infer<typeof databaseEventSchema>;
