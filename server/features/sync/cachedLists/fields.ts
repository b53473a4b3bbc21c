import { pick } from "es-toolkit";

import {
  paymentSessionSchema,
  permitSchema,
  whitelistEntrySchema,
} from "@shared/schemas/authorisations";
import { violationCodeSchema } from "@shared/schemas/violationCodes";
import { zoneSchema } from "@shared/schemas/zones";

import {
  paymentSessions,
  permits,
  violationCodes,
  whitelistEntries,
  zones,
} from "../../../db/schema";

export const zoneFields = pick(zones, zoneSchema.keyof().options);

export const violationCodeFields = pick(violationCodes, violationCodeSchema.keyof().options);

export const permitFields = pick(permits, permitSchema.keyof().options);
export const whitelistEntryFields = pick(whitelistEntries, whitelistEntrySchema.keyof().options);
export const paymentSessionFields = pick(paymentSessions, paymentSessionSchema.keyof().options);
