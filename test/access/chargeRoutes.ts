import { randomUUID } from "node:crypto";

import type { RecordIds } from "./fixture";
import {
  type AccessRow,
  type AccessTable,
  ANY_ADMINISTRATOR,
  ANY_CHARGES_KEY,
  OPERATOR_ADMINISTRATOR,
  OPERATOR_SUPERVISOR,
  type RouteInput,
} from "./outcomes";
import { buildDecision } from "../factories/decisions";
import { getTimestampFromNow, TEST_PLATE } from "../factories/entities";

type BuildInput = (ids: RecordIds) => RouteInput;

const buildChargeInput: BuildInput = (ids) => ({ params: { id: ids.chargeId } });
const buildPhotoInput: BuildInput = (ids) => ({
  params: { id: ids.chargeId, photoId: ids.photoId },
});
const buildDisputePhotoInput: BuildInput = (ids) => ({
  params: { id: ids.disputeId, photoId: ids.photoId },
});
const buildCancellationInput: BuildInput = (ids) => ({
  ...buildChargeInput(ids),
  body: { id: randomUUID(), note: "Goodwill" },
});
const buildPayment = () => ({ amountMinor: 100, paidAt: getTimestampFromNow(0) });

const VEHICLE_ROW: AccessRow = {
  expected: ANY_ADMINISTRATOR,
  buildInput: () => ({ params: { plate: TEST_PLATE } }),
};

/** The routes that follow a charge after its issue. */
export const CHARGE_ROUTES: AccessTable = {
  "POST /charges/:id/cancel": { expected: OPERATOR_SUPERVISOR, buildInput: buildCancellationInput },
  "GET /disputes/:id/photos/:photoId": {
    expected: OPERATOR_SUPERVISOR,
    buildInput: buildDisputePhotoInput,
  },

  "GET /admin/api/charges": { expected: ANY_ADMINISTRATOR },
  "GET /admin/api/charges.csv": { expected: ANY_ADMINISTRATOR },
  "GET /admin/api/charges/:id": { expected: OPERATOR_ADMINISTRATOR, buildInput: buildChargeInput },
  "GET /admin/api/charges/:id/evidence": {
    expected: OPERATOR_ADMINISTRATOR,
    buildInput: buildChargeInput,
  },
  "GET /admin/api/charges/:id/evidence-pack": {
    expected: OPERATOR_ADMINISTRATOR,
    buildInput: buildChargeInput,
  },
  "GET /admin/api/charges/:id/photos/:photoId": {
    expected: OPERATOR_ADMINISTRATOR,
    buildInput: buildPhotoInput,
  },
  "POST /admin/api/charges/:id/cancel": {
    expected: OPERATOR_ADMINISTRATOR,
    buildInput: buildCancellationInput,
  },
  "POST /admin/api/charges/:id/payments": {
    expected: OPERATOR_ADMINISTRATOR,
    buildInput: (ids) => ({
      ...buildChargeInput(ids),
      body: { ...buildPayment(), id: randomUUID() },
    }),
  },
  "GET /admin/api/disputes/:id/photos/:photoId": {
    expected: OPERATOR_ADMINISTRATOR,
    buildInput: buildDisputePhotoInput,
  },
  "POST /admin/api/disputes/:id/decide": {
    // This administrator is not also a supervisor.
    expected: { ...OPERATOR_ADMINISTRATOR, administrator: 403 },
    buildInput: (ids) => ({ params: { id: ids.disputeId }, body: buildDecision("upheld") }),
  },
  "GET /admin/api/observations/:id/photos/:photoId": {
    expected: OPERATOR_ADMINISTRATOR,
    buildInput: (ids) => ({ params: { id: ids.observationId, photoId: ids.observationPhotoId } }),
  },
  "GET /admin/api/vehicles/:plate/data": VEHICLE_ROW,
  "DELETE /admin/api/vehicles/:plate/data": VEHICLE_ROW,

  "GET /ingest/charges": { expected: ANY_CHARGES_KEY },
  "GET /ingest/charges/:id/photos/:photoId": {
    expected: { ...ANY_CHARGES_KEY, otherOperatorChargesKey: 404 },
    buildInput: buildPhotoInput,
  },
  "POST /ingest/charge-payments": {
    expected: { ...ANY_CHARGES_KEY, otherOperatorChargesKey: 400 },
    buildInput: ({ chargeId }) => ({
      body: { items: [{ ...buildPayment(), chargeId, externalId: randomUUID() }] },
    }),
  },
};
