import { z } from "zod";

import { createTextSchema, idSchema, timestampSchema } from "./common";
import { defineEndpoint } from "./endpoint";

const deviceRegistrationSchema = z.object({
  id: idSchema,
  platform: z.enum(["ios", "android"]),
  appVersion: createTextSchema(40).nullable().default(null),
});
export type DeviceRegistration = z.infer<typeof deviceRegistrationSchema>;

const deviceSchema = deviceRegistrationSchema.extend({ registeredAt: timestampSchema });
export type Device = z.infer<typeof deviceSchema>;

export const registerDeviceEndpoint = defineEndpoint({
  method: "post",
  path: "/devices",
  summary: "Register the phone for flag alerts, or update its registration",
  access: "agent",
  body: deviceRegistrationSchema,
  response: deviceSchema,
});
