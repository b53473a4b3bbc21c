import {
  exportFilteredChargesEndpoint,
  getChargeEvidenceEndpoint,
  getEvidencePackEndpoint,
  recordPaymentEndpoint,
} from "@shared/schemas/console/charges";
import {
  eraseVehicleDataEndpoint,
  exportVehicleDataEndpoint,
} from "@shared/schemas/console/dataRequests";

import { runChange } from "../../features/changeLog/changes";
import { recordPayment } from "../../features/charges/payments";
import { getCharge } from "../../features/charges/queries";
import { getOperator } from "../../features/operators/queries";
import { buildExportQuery } from "../../features/reports/exportQuery";
import { sendCsv } from "../../features/reports/sendCsv";
import { eraseVehicleData, exportVehicleData } from "../../features/retention/vehicleData";
import { defineRoute, getWriteStatus } from "../../http/defineRoute";
import { getChargeEvidence, renderEvidencePack } from "../evidencePack";

export const consoleChargeRoutes = [
  defineRoute(getChargeEvidenceEndpoint, ({ db, params }) => getChargeEvidence(db, params.id)),

  defineRoute(getEvidencePackEndpoint, async ({ db, config, params, response }) => {
    response.send(
      renderEvidencePack(
        await getChargeEvidence(db, params.id),
        await getOperator(db, config.PUBLIC_URL),
      ),
    );
  }),

  defineRoute(exportFilteredChargesEndpoint, ({ db, principal, query, response }) =>
    sendCsv(db, buildExportQuery(db, query, principal), response, "charges.csv"),
  ),

  defineRoute(recordPaymentEndpoint, async ({ params, body, response, ...context }) => {
    const isFirstWrite = await runChange(context, (changeContext) =>
      recordPayment(changeContext, params.id, body),
    );
    response.status(getWriteStatus(isFirstWrite));
    return getCharge(context.db, params.id);
  }),

  defineRoute(exportVehicleDataEndpoint, ({ db, config, params }) =>
    exportVehicleData(db, params.plate, config.PUBLIC_URL),
  ),

  defineRoute(eraseVehicleDataEndpoint, ({ params, photoStorage, ...context }) =>
    runChange(context, (changeContext) =>
      eraseVehicleData({ ...changeContext, photoStorage }, params.plate),
    ),
  ),
];
