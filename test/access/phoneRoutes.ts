import { randomUUID } from "node:crypto";

import { getLocalDay, HOUR_MS } from "@shared/rules/time";

import type { RecordIds } from "./fixture";
import {
  type AccessTable,
  ANY_ADMINISTRATOR,
  ANY_AGENT,
  ANY_SUPERVISOR,
  ISSUER,
  OPERATOR_ADMINISTRATOR,
  OPERATOR_SUPERVISOR,
  ZONE_AGENT,
} from "./outcomes";
import { buildDecision } from "../factories/decisions";
import {
  buildChargeNotice,
  buildSuspension,
  getTimestampFromNow,
  TEST_PLATE,
  ZONE_CENTRE,
} from "../factories/entities";
import { DEFAULT_PICTURE } from "../fakes/FakeFiles";

const NOW = getTimestampFromNow(0);
const TODAY = getLocalDay(NOW, "Europe/London");

export const UNKNOWN_ACCOUNT_ROW = {
  expected: 403,
  buildInput: () => ({ body: { email: "unknown@operator.test", code: "123456" } }),
};
const REPORT_ROW = {
  expected: ANY_SUPERVISOR,
  buildInput: () => ({ query: { from: TODAY, to: TODAY } }),
};

function buildNoteInput(ids: RecordIds) {
  return {
    params: { id: ids.chargeId },
    body: { id: randomUUID(), text: "The driver returned.", at: NOW },
  };
}

export const PHONE_ROUTES: AccessTable = {
  "GET /health": { expected: "allowed" },
  "POST /auth/start": UNKNOWN_ACCOUNT_ROW,
  "POST /auth/verify": UNKNOWN_ACCOUNT_ROW,
  "POST /auth/sign-out": { expected: ANY_AGENT },
  "GET /me": { expected: ANY_AGENT },
  "GET /changes": { expected: ANY_AGENT },
  "GET /zones": { expected: ANY_AGENT },
  "GET /violation-codes": { expected: ANY_AGENT },
  "GET /permits": { expected: ANY_AGENT },
  "GET /whitelist": { expected: ANY_AGENT },
  "GET /payment-sessions": { expected: ANY_AGENT },
  "GET /charges": { expected: ANY_AGENT },
  "GET /observations": { expected: ANY_AGENT },
  "GET /pins": { expected: ANY_AGENT },
  "GET /queue": { expected: ANY_AGENT },
  "GET /vehicles/:plate": {
    expected: ANY_AGENT,
    buildInput: () => ({ params: { plate: TEST_PLATE } }),
  },
  "GET /shifts": { expected: ANY_AGENT },
  "POST /shift-events": {
    expected: ANY_AGENT,
    buildInput: () => ({ body: { id: randomUUID(), type: "shift_start", at: NOW } }),
  },
  "POST /devices": {
    expected: ANY_AGENT,
    buildInput: () => ({ body: { id: randomUUID(), platform: "ios" } }),
  },
  "POST /locations": {
    expected: ANY_AGENT,
    buildInput: () => ({ body: { locations: [{ ...ZONE_CENTRE, accuracyM: 5, at: NOW }] } }),
  },
  "GET /checks/counts": { expected: ANY_AGENT },
  "POST /checks": {
    expected: ZONE_AGENT,
    buildInput: ({ zoneId }) => {
      const check = { plate: TEST_PLATE, zoneId, verdict: "authorised", source: "scan", at: NOW };
      return { body: { checks: [{ ...check, id: randomUUID() }] } };
    },
  },
  "POST /diagnostics": {
    expected: ANY_AGENT,
    buildInput: () => ({
      body: {
        id: randomUUID(),
        platform: "ios",
        appVersion: "1",
        errorName: "Error",
        stackFrames: [],
      },
    }),
  },
  "POST /charges": {
    expected: ZONE_AGENT,
    buildInput: ({ zoneId, violationCodeId }) => ({
      body: buildChargeNotice({ zoneId, violationCodeId }),
    }),
  },
  "GET /charges/:id": {
    expected: ZONE_AGENT,
    buildInput: (ids) => ({ params: { id: ids.chargeId } }),
  },
  "POST /charges/:id/void-requests": {
    expected: ISSUER,
    buildInput: (ids) => ({
      params: { id: ids.chargeId },
      body: { id: randomUUID(), reason: "Wrong plate" },
    }),
  },
  "POST /charges/:id/service": {
    expected: ISSUER,
    buildInput: (ids) => ({
      params: { id: ids.chargeId },
      body: { id: randomUUID(), method: "handed", at: NOW },
    }),
  },
  "POST /charges/:id/notes": { expected: ZONE_AGENT, buildInput: buildNoteInput },
  "POST /admin/api/charges/:id/notes": {
    expected: OPERATOR_ADMINISTRATOR,
    buildInput: buildNoteInput,
  },
  "POST /charges/:id/clock-change": {
    expected: ISSUER,
    buildInput: (ids) => ({ params: { id: ids.chargeId } }),
  },
  "POST /charges/:id/photos": {
    expected: ISSUER,
    buildInput: (ids) => ({
      params: { id: ids.chargeId },
      body: { id: ids.unsentPhotoId, takenAt: NOW },
      file: new Uint8Array(DEFAULT_PICTURE),
    }),
  },
  "GET /charges/:id/photos/:photoId": {
    expected: ZONE_AGENT,
    buildInput: (ids) => ({ params: { id: ids.chargeId, photoId: ids.photoId } }),
  },
  "POST /charges/:id/prints": {
    expected: ZONE_AGENT,
    buildInput: (ids) => ({
      params: { id: ids.chargeId },
      body: { id: randomUUID(), printedAt: NOW },
    }),
  },
  "POST /observations": {
    expected: ZONE_AGENT,
    buildInput: ({ zoneId, violationCodeId }) => ({
      body: {
        id: randomUUID(),
        plate: TEST_PLATE,
        region: "GB",
        zoneId,
        violationCodeId,
        ...ZONE_CENTRE,
        startedAt: NOW,
      },
    }),
  },
  "POST /observations/:id/end": {
    expected: ZONE_AGENT,
    buildInput: (ids) => ({ params: { id: ids.observationId }, body: { endedAt: NOW } }),
  },
  "POST /observations/:id/valves": {
    expected: ZONE_AGENT,
    buildInput: (ids) => ({
      params: { id: ids.observationId },
      body: { front: 3, rear: 10, at: NOW },
    }),
  },
  "POST /observations/:id/photos": {
    expected: ZONE_AGENT,
    buildInput: (ids) => ({
      params: { id: ids.observationId },
      body: { id: randomUUID(), takenAt: NOW },
      file: new Uint8Array(DEFAULT_PICTURE),
    }),
  },
  "GET /observations/:id/photos/:photoId": {
    expected: ZONE_AGENT,
    buildInput: (ids) => ({ params: { id: ids.observationId, photoId: ids.observationPhotoId } }),
  },
  "GET /suspensions": { expected: ANY_AGENT },
  "POST /suspensions": {
    expected: ANY_SUPERVISOR,
    buildInput: () => ({ body: buildSuspension() }),
  },
  "DELETE /suspensions/:id": {
    expected: OPERATOR_SUPERVISOR,
    buildInput: (ids) => ({ params: { id: ids.suspensionId } }),
  },
  "POST /pins": {
    expected: ZONE_AGENT,
    buildInput: ({ zoneId }) => ({
      body: { id: randomUUID(), zoneId, ...ZONE_CENTRE, createdAt: NOW },
    }),
  },
  "GET /queue/:id": { expected: ZONE_AGENT, buildInput: (ids) => ({ params: { id: ids.flagId } }) },
  "POST /queue/:id/resolve": {
    expected: ZONE_AGENT,
    buildInput: (ids) => ({
      params: { id: ids.flagId },
      body: { id: randomUUID(), outcome: "gone", resolvedAt: NOW },
    }),
  },

  "POST /queue/:id/assign": {
    expected: ZONE_AGENT,
    buildInput: (ids) => ({
      params: { id: ids.flagId },
      body: { id: randomUUID(), agentId: ids.officerId },
    }),
  },
  "POST /queue/:id/reason": {
    expected: ZONE_AGENT,
    buildInput: (ids) => ({ params: { id: ids.flagId }, body: { reason: "Blue Badge" } }),
  },
  "GET /queue/:id/agents": {
    expected: OPERATOR_SUPERVISOR,
    buildInput: (ids) => ({ params: { id: ids.flagId } }),
  },

  "GET /coverage": { expected: ANY_AGENT },
  "GET /zones/:id/visits": {
    expected: OPERATOR_SUPERVISOR,
    buildInput: (ids) => ({ params: { id: ids.zoneId }, query: { day: TODAY } }),
  },
  "GET /agents/:id/checks": {
    expected: ZONE_AGENT,
    buildInput: (ids) => ({
      params: { id: ids.officerId },
      query: { start: getTimestampFromNow(-HOUR_MS), end: getTimestampFromNow(0) },
    }),
  },
  ...Object.fromEntries(
    ["coverage", "coverage.csv", "team", "team.csv"].flatMap((name) => [
      [`GET /reports/${name}`, REPORT_ROW],
      [`GET /admin/api/reports/${name}`, { ...REPORT_ROW, expected: ANY_ADMINISTRATOR }],
    ]),
  ),
  "GET /agents": { expected: ANY_SUPERVISOR },
  "GET /agents/live": { expected: ANY_SUPERVISOR },
  "GET /disputes": { expected: ANY_SUPERVISOR },
  "GET /reviews": { expected: ANY_SUPERVISOR },
  "GET /reports/open-cases": { expected: ANY_SUPERVISOR },
  "GET /reports/summary": REPORT_ROW,
  "GET /reports/charges.csv": REPORT_ROW,
  "GET /agents/:id/timeline": {
    expected: ZONE_AGENT,
    buildInput: (ids) => ({ params: { id: ids.officerId }, query: { day: TODAY } }),
  },
  "GET /disputes/:id": {
    expected: OPERATOR_SUPERVISOR,
    buildInput: (ids) => ({ params: { id: ids.disputeId } }),
  },
  "POST /disputes/:id/decide": {
    expected: OPERATOR_SUPERVISOR,
    buildInput: (ids) => ({ params: { id: ids.disputeId }, body: buildDecision("upheld") }),
  },
  "GET /reviews/:id": {
    expected: OPERATOR_SUPERVISOR,
    buildInput: (ids) => ({ params: { id: ids.reviewId } }),
  },
  "POST /reviews/:id/decide": {
    expected: OPERATOR_SUPERVISOR,
    buildInput: (ids) => ({ params: { id: ids.reviewId }, body: buildDecision("confirmed") }),
  },
};
