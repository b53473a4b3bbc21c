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

export const permitFields = {
  id: permits.id,
  plate: permits.plate,
  region: permits.region,
  zoneIds: permits.zoneIds,
  type: permits.type,
  validFrom: permits.validFrom,
  validTo: permits.validTo,
  lat: permits.lat,
  lng: permits.lng,
};

export const whitelistEntryFields = {
  id: whitelistEntries.id,
  plate: whitelistEntries.plate,
  region: whitelistEntries.region,
  zoneIds: whitelistEntries.zoneIds,
  reason: whitelistEntries.reason,
  validTo: whitelistEntries.validTo,
};

export const paymentSessionFields = {
  id: paymentSessions.id,
  plate: paymentSessions.plate,
  zoneId: paymentSessions.zoneId,
  startedAt: paymentSessions.startedAt,
  paidUntil: paymentSessions.paidUntil,
  lat: paymentSessions.lat,
  lng: paymentSessions.lng,
};
