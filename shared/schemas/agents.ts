import { z } from "zod";

import { userSchema } from "./accounts";
import {
  accuracySchema,
  createOpenEnum,
  createPageSchema,
  idParamsSchema,
  idSchema,
  nullableCoordinateFields,
  timestampSchema,
} from "./common";
import { defineEndpoint } from "./endpoint";
import { ACTIVITY_TYPES } from "./timeline";

const agentActivitySchema = z.object({
  name: z.string(),
  lastActivityType: createOpenEnum([...ACTIVITY_TYPES, "checks"]).nullable(),
  lastActivityAt: timestampSchema.nullable(),
  today: z.object({ chargeCount: z.int(), resolutionCount: z.int(), pinCount: z.int() }),
});
export type AgentActivity = z.infer<typeof agentActivitySchema>;

const agentSchema = userSchema
  .pick({ id: true, role: true, active: true })
  .extend(agentActivitySchema.shape);
export type Agent = z.infer<typeof agentSchema>;

/** The fields of the newest accurate fix, and its zone, are null until the shift has a fix. */
const liveAgentSchema = agentActivitySchema.extend({
  agentId: idSchema,
  onDuty: z.literal(true),
  shiftStartedAt: timestampSchema,
  /** Null unless the agent is on a break. */
  breakStartedAt: timestampSchema.nullable(),
  ...nullableCoordinateFields,
  accuracyM: accuracySchema.nullable(),
  at: timestampSchema.nullable(),
  zoneName: z.string().nullable(),
});
export type LiveAgent = z.infer<typeof liveAgentSchema>;

export const listAgentsEndpoint = defineEndpoint({
  method: "get",
  path: "/agents",
  summary: "List all current and former agents by name, in one page",
  access: "supervisor",
  response: createPageSchema(agentSchema),
});

export const listLiveAgentsEndpoint = defineEndpoint({
  method: "get",
  path: "/agents/live",
  summary: "List the agents on duty by name, with their newest fixes, in one page",
  access: "supervisor",
  response: createPageSchema(liveAgentSchema),
});

export const listAssignableAgentsEndpoint = defineEndpoint({
  ...listLiveAgentsEndpoint,
  path: "/queue/:id/agents",
  summary: "List the agents on duty to whom an item can be assigned",
  params: idParamsSchema,
});
