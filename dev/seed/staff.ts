import type { Role } from "@shared/schemas/accounts";

import { deriveId } from "./random";
import type { ZoneName } from "../town";

export interface StaffMember {
  name: string;
  /** Null makes the member the console's administrator. */
  role: Role | null;
  zoneNames: ZoneName[];
  /** The state of the member's shift when the server starts. A stale one has stopped reporting. */
  today?: "moving" | "break" | "stale" | "ended";
}

export const OFFICER: StaffMember = {
  name: "Priya Nair",
  role: "officer",
  zoneNames: ["Market Square", "Station Road", "Quay Garage"],
  today: "ended",
};
export const SUPERVISOR: StaffMember = { name: "Sam Okafor", role: "supervisor", zoneNames: [] };
export const ADMINISTRATOR: StaffMember = { name: "Helen Marsh", role: null, zoneNames: [] };
const UNASSIGNED_OFFICER: StaffMember = { name: "Owen Davies", role: "officer", zoneNames: [] };

export const STAFF: StaffMember[] = [
  OFFICER,
  SUPERVISOR,
  ADMINISTRATOR,
  UNASSIGNED_OFFICER,
  {
    name: "Tom Reilly",
    role: "officer",
    zoneNames: ["Market Square"],
    today: "moving",
  },
  {
    name: "Aisha Khan",
    role: "officer",
    zoneNames: ["Market Square", "Harbour View"],
    today: "moving",
  },
  { name: "Marek Nowak", role: "officer", zoneNames: ["Station Road"], today: "break" },
  { name: "Grace Bennett", role: "officer", zoneNames: ["Quay Garage"], today: "stale" },
];

export function getUserId({ name }: StaffMember): string {
  return deriveId(`user ${name}`);
}

export function getEmail({ name }: StaffMember): string {
  return `${name.toLowerCase().replace(/ .*/, "")}@harbourside.test`;
}

export const TEST_LOGINS = {
  Officer: getEmail(OFFICER),
  Supervisor: getEmail(SUPERVISOR),
  "Console administrator": getEmail(ADMINISTRATOR),
  "Officer without zones": getEmail(UNASSIGNED_OFFICER),
  "Another operator": "nia@northgate.test",
};
