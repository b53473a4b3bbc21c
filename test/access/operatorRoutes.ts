import { randomUUID } from "node:crypto";

import { omit } from "es-toolkit";

import type { RecordIds } from "./fixture";
import {
  type AccessRow,
  type AccessTable,
  ADMINISTRATOR_WITH_OWN_IDS,
  ANY_ADMINISTRATOR,
  ANY_API_KEY,
  API_KEY_WITH_OWN_IDS,
  OPERATOR_ADMINISTRATOR,
} from "./outcomes";
import { UNKNOWN_ACCOUNT_ROW } from "./phoneRoutes";
import * as entities from "../factories/entities";

type BuildBody = (ids: RecordIds) => Record<string, unknown>;

const buildUser: BuildBody = ({ zoneId }) => entities.buildUser({ zoneIds: [zoneId] });
const buildZone: BuildBody = (ids) =>
  entities.buildZone({ name: "Quay", violationCodeIds: [ids.violationCodeId] });
const buildViolationCode: BuildBody = () => entities.buildViolationCode({ code: "99" });
const buildPermit: BuildBody = ({ zoneId }) =>
  omit(entities.buildPermit({ zoneIds: [zoneId] }), ["version"]);
const buildWhitelistEntry: BuildBody = ({ zoneId }) =>
  omit(entities.buildWhitelistEntry({ zoneIds: [zoneId] }), ["version"]);
const buildPayment: BuildBody = ({ zoneId }) =>
  omit(entities.buildPaymentSession({ zoneId }), ["version"]);
const buildFlag: BuildBody = ({ zoneId }) => ({
  plate: entities.TEST_PLATE,
  zoneId,
  reason: "Overstay",
});

function buildBulkRow(idName: keyof RecordIds, expected = OPERATOR_ADMINISTRATOR): AccessRow {
  return { expected, buildInput: (ids) => ({ body: { ids: [ids[idName]] } }) };
}

function buildCollectionRows(
  name: string,
  idName: keyof RecordIds,
  buildBody: BuildBody,
  expectedForCreate = ADMINISTRATOR_WITH_OWN_IDS,
): AccessTable {
  const path = `/admin/api/${name}`;
  return {
    [`GET ${path}`]: { expected: ANY_ADMINISTRATOR },
    [`POST ${path}`]: {
      expected: expectedForCreate,
      buildInput: (ids) => ({ body: buildBody(ids) }),
    },
    [`PATCH ${path}/:id`]: {
      expected: OPERATOR_ADMINISTRATOR,
      buildInput: (ids) => ({ params: { id: ids[idName] }, body: {} }),
    },
    [`DELETE ${path}/:id`]: {
      expected: OPERATOR_ADMINISTRATOR,
      buildInput: (ids) => ({ params: { id: ids[idName] } }),
    },
    [`POST ${path}/archive`]: buildBulkRow(idName),
    [`POST ${path}/restore`]: buildBulkRow(idName),
  };
}

function buildRecordRow(idName: keyof RecordIds): AccessRow {
  return {
    expected: OPERATOR_ADMINISTRATOR,
    buildInput: (ids) => ({ params: { id: ids[idName] } }),
  };
}

function buildIngestRow(buildItem: BuildBody): AccessRow {
  return {
    expected: API_KEY_WITH_OWN_IDS,
    buildInput: (ids) => ({
      body: { items: [{ ...omit(buildItem(ids), ["id"]), externalId: randomUUID() }] },
    }),
  };
}

const IMPORT_ROW: AccessRow = {
  expected: ANY_ADMINISTRATOR,
  buildInput: () => ({
    params: { entity: "violation-codes" },
    body: {},
    file: "code,description,amount\n77,Idling,40\n",
  }),
};

export const OPERATOR_ROUTES: AccessTable = {
  "POST /admin/api/auth/start": UNKNOWN_ACCOUNT_ROW,
  "POST /admin/api/auth/verify": UNKNOWN_ACCOUNT_ROW,
  "POST /admin/api/auth/sign-out": { expected: ANY_ADMINISTRATOR },
  ...omit(
    buildCollectionRows(
      "suspensions",
      "suspensionId",
      () => entities.buildSuspension(),
      ANY_ADMINISTRATOR,
    ),
    ["POST /admin/api/suspensions/restore"],
  ),
  "GET /admin/api/me": { expected: ANY_ADMINISTRATOR },
  "GET /admin/api/overview": { expected: ANY_ADMINISTRATOR },
  "GET /admin/api/reference-data": { expected: ANY_ADMINISTRATOR },
  "GET /admin/api/audit-entries": { expected: ANY_ADMINISTRATOR },
  "GET /admin/api/emails": { expected: ANY_ADMINISTRATOR },
  "POST /admin/api/emails/:id/resend": {
    expected: OPERATOR_ADMINISTRATOR,
    buildInput: (ids) => ({ params: { id: ids.emailId } }),
  },
  "DELETE /admin/api/emails/:id": {
    expected: OPERATOR_ADMINISTRATOR,
    buildInput: (ids) => ({ params: { id: ids.emailId } }),
  },
  "GET /admin/api/operator": { expected: ANY_ADMINISTRATOR },
  "PATCH /admin/api/operator": {
    expected: ANY_ADMINISTRATOR,
    buildInput: () => ({ body: { name: "Renamed" } }),
  },
  "GET /admin/api/api-keys": { expected: ANY_ADMINISTRATOR },
  "POST /admin/api/api-keys": {
    expected: ANY_ADMINISTRATOR,
    buildInput: () => ({ body: { name: "Key" } }),
  },
  "DELETE /admin/api/api-keys/:id": {
    expected: OPERATOR_ADMINISTRATOR,
    buildInput: (ids) => ({ params: { id: ids.apiKeyId } }),
  },
  "GET /admin/api/api-keys/:id/rejected-items": buildRecordRow("apiKeyId"),
  ...buildCollectionRows("users", "officerId", buildUser),
  ...buildCollectionRows("zones", "zoneId", buildZone),
  ...buildCollectionRows(
    "violation-codes",
    "violationCodeId",
    buildViolationCode,
    ANY_ADMINISTRATOR,
  ),
  ...buildCollectionRows("permits", "permitId", buildPermit),
  ...buildCollectionRows("whitelist", "whitelistEntryId", buildWhitelistEntry),
  ...buildCollectionRows("payment-sessions", "paymentId", buildPayment),
  "GET /admin/api/permits/:id/versions": buildRecordRow("permitId"),
  "GET /admin/api/whitelist/:id/versions": buildRecordRow("whitelistEntryId"),
  "GET /admin/api/payment-sessions/:id/versions": buildRecordRow("paymentId"),
  ...omit(buildCollectionRows("flags", "flagId", buildFlag), ["POST /admin/api/flags/restore"]),
  "POST /admin/api/zones/dependents": buildBulkRow("zoneId", ANY_ADMINISTRATOR),
  "POST /admin/api/imports/:entity": IMPORT_ROW,
  "POST /admin/api/imports/:entity/columns": IMPORT_ROW,
  "POST /admin/api/imports/:entity/stream": IMPORT_ROW,
  "POST /admin/api/imports/:entity/invalid-rows.csv": IMPORT_ROW,
  "POST /admin/api/imports/:entity/changes.csv": IMPORT_ROW,
  "GET /admin/api/imports": { expected: ANY_ADMINISTRATOR },
  "GET /admin/api/imports/:id/undo": buildRecordRow("importId"),
  "POST /admin/api/imports/:id/undo": buildRecordRow("importId"),

  "GET /ingest/zones": { expected: ANY_API_KEY },
  "POST /ingest/payment-sessions": buildIngestRow(buildPayment),
  "POST /ingest/permits": buildIngestRow(buildPermit),
  "POST /ingest/flags": buildIngestRow(buildFlag),
  "POST /ingest/disputes": buildIngestRow(({ chargeId }) => ({ chargeId, statement: "I paid." })),
};
