import { pick } from "es-toolkit";

import {
  paymentSessionSchema,
  permitSchema,
  whitelistEntrySchema,
} from "@shared/schemas/authorisations";

import {
  paymentSessions,
  permits,
  violationCodes,
  whitelistEntries,
  zones,
} from "../../../db/schema";

export const zoneFields = {
  id: zones.id,
  operatorId: zones.operatorId,
  name: zones.name,
  polygon: zones.polygon,
  violationCodeIds: zones.violationCodeIds,
  allowsAllCodes: zones.allowsAllCodes,
  gracePeriodMinutes: zones.gracePeriodMinutes,
};

export const violationCodeFields = {
  id: violationCodes.id,
  code: violationCodes.code,
  description: violationCodes.description,
  amountMinor: violationCodes.amountMinor,
  currency: violationCodes.currency,
  observationMinutes: violationCodes.observationMinutes,
};

export const permitFields = pick(permits, permitSchema.keyof().options);
export const whitelistEntryFields = pick(whitelistEntries, whitelistEntrySchema.keyof().options);
export const paymentSessionFields = pick(paymentSessions, paymentSessionSchema.keyof().options);
