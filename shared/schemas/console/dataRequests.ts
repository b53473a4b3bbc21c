import { z } from "zod";

import { CONSOLE_API_PATH } from "./collection";
import { plateSchema } from "../common";
import { defineEndpoint } from "../endpoint";

const VEHICLE_OPTIONS = {
  access: "administrator",
  params: z.object({ plate: plateSchema }),
} as const;

export const VEHICLE_DATA_KINDS = [
  "charges",
  "permits",
  "whitelistEntries",
  "paymentSessions",
  "earlierVersions",
  "flags",
  "observations",
  "checks",
] as const;
export type VehicleDataKind = (typeof VEHICLE_DATA_KINDS)[number];

export const exportVehicleDataEndpoint = defineEndpoint({
  ...VEHICLE_OPTIONS,
  method: "get",
  path: `${CONSOLE_API_PATH}/vehicles/:plate/data`,
  summary: "Get everything that is held about a plate",
  response: z.record(z.enum(VEHICLE_DATA_KINDS), z.array(z.unknown())),
});

export const eraseVehicleDataEndpoint = defineEndpoint({
  ...VEHICLE_OPTIONS,
  method: "delete",
  path: exportVehicleDataEndpoint.path,
  summary: "Erase everything that is held about a plate, except what reports total",
});
