import {
  createObservationEndpoint,
  endObservationEndpoint,
  listObservationsEndpoint,
} from "@shared/schemas/observations";

import { endObservation, listActiveObservations } from "./queries";
import { insertOnce } from "../../db/insertOnce";
import { requireRow } from "../../db/requireRow";
import { observations, violationCodes } from "../../db/schema";
import { defineRoute, getWriteStatus } from "../../http/defineRoute";
import { requireWritableZone, requireZoneAccessAt } from "../zones/assignments";

export const observationRoutes = [
  defineRoute(listObservationsEndpoint, ({ db, query }) =>
    listActiveObservations(db, query.cursor),
  ),

  defineRoute(createObservationEndpoint, async ({ db, principal, body, response }) => {
    await requireWritableZone(db, body.zoneId, body.startedAt);
    await requireRow(db, violationCodes, body.violationCodeId);
    const observation = { ...body, agentId: principal.userId };
    response.status(getWriteStatus(await insertOnce(db, observations, observation)));
    // Another officer can end the observation between its first write and a replay.
    const { endedAt } = await requireRow(db, observations, body.id);
    return { ...observation, agentName: principal.userName, endedAt };
  }),

  defineRoute(endObservationEndpoint, async ({ db, principal, params, body }) => {
    const operatorDb = db.widenToOperator();
    const { agentId, zoneId, startedAt } = await requireRow(operatorDb, observations, params.id);
    if (agentId !== principal.userId) {
      await requireZoneAccessAt(db, { zoneId, createdAt: startedAt }, body.endedAt);
    }
    return endObservation(operatorDb, params.id, body.endedAt);
  }),
];
