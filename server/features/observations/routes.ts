import {
  createObservationEndpoint,
  endObservationEndpoint,
  listObservationsEndpoint,
} from "@shared/schemas/observations";

import { endObservation } from "./endObservation";
import { getObservation, listActiveObservations } from "./queries";
import { insertOnce } from "../../db/insertOnce";
import { requireRow } from "../../db/requireRow";
import { observations, violationCodes } from "../../db/schema";
import { defineRoute, getWriteStatus } from "../../http/defineRoute";
import { lockPlate } from "../cases/reviews/locks";
import { publishRecords } from "../sync/events/publish";
import { requireWritableZone, requireZoneAccessAt } from "../zones/assignments";

export const observationRoutes = [
  defineRoute(listObservationsEndpoint, ({ db, query }) =>
    listActiveObservations(db, query.cursor),
  ),

  defineRoute(createObservationEndpoint, async ({ db, principal, body, response }) => {
    await requireWritableZone(db, body.zoneId, body.startedAt);
    await requireRow(db, violationCodes, body.violationCodeId);
    const observation = { ...body, agentId: principal.userId };
    return db.runTransaction(async (transaction) => {
      const isFirstWrite = await insertOnce(transaction, observations, observation);
      // A charge can have ended the observation already. The lock orders a concurrent one.
      await lockPlate(transaction, body.plate);
      const item = await getObservation(transaction, body.id);
      if (isFirstWrite) await publishRecords(transaction, "observations", [item]);
      response.status(getWriteStatus(isFirstWrite));
      return item;
    });
  }),

  defineRoute(endObservationEndpoint, async ({ db, principal, params, body }) => {
    const operatorDb = db.widenToOperator();
    const observation = await requireRow(operatorDb, observations, params.id);
    const { agentId, zoneId, startedAt } = observation;
    if (agentId !== principal.userId) {
      await requireZoneAccessAt(db, { zoneId, createdAt: startedAt }, body.endedAt);
    }
    return endObservation(operatorDb, observation, body.endedAt);
  }),
];
