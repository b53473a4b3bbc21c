import { MAX_PHOTO_BYTES } from "@shared/schemas/chargePhotos";
import {
  createObservationEndpoint,
  endObservationEndpoint,
  getObservationPhotoEndpoint,
  listObservationsEndpoint,
  type Observation,
  recordValvesEndpoint,
  uploadObservationPhotoEndpoint,
} from "@shared/schemas/observations";

import { getObservation, listActiveObservations } from "./queries";
import { insertObservation, markVehicleGone, recordValves, storeObservationPhoto } from "./service";
import { requireRow } from "../../db/requireRow";
import { getIds } from "../../db/rows";
import { violationCodes } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { defineRoute, getWriteStatus } from "../../http/defineRoute";
import { createFileUploadParser, withUploadedContent } from "../../http/fileUpload";
import { HttpError } from "../../http/HttpError";
import type { UserPrincipal } from "../accounts/principals";
import { ERASED_PLATE } from "../charges/conditions";
import { sendPhoto } from "../photos/sendPhoto";
import { requireWritableZone, requireZoneAccessAt } from "../zones/assignments";

/** Returns the observation if the user started it, or had its zone at the time `actedAt`. */
async function requireWritableObservation(
  {
    db,
    principal,
    params,
  }: { db: ScopedDatabase; principal: UserPrincipal; params: { id: string } },
  actedAt: string,
): Promise<Observation> {
  const observation = await getObservation(db.widenToOperator(), params.id);
  const { agentId, zoneId, startedAt, plate } = observation;
  if (plate === ERASED_PLATE) {
    throw new HttpError(410, "erased", `Observation ${params.id} has been erased`);
  }
  if (agentId !== principal.userId) {
    await requireZoneAccessAt(db, { zoneId, createdAt: startedAt }, actedAt);
  }
  return observation;
}

export const observationRoutes = [
  defineRoute(listObservationsEndpoint, ({ db, query }) =>
    listActiveObservations(db, query.cursor),
  ),

  defineRoute(createObservationEndpoint, async ({ db, principal, body, response }) => {
    await requireWritableZone(db, body.zoneId, body.startedAt);
    if (body.violationCodeId) await requireRow(db, violationCodes, body.violationCodeId);

    const observation = { ...body, agentId: principal.userId };
    response.status(getWriteStatus(await insertObservation(db.widenToOperator(), observation)));
    return getObservation(db, body.id);
  }),

  defineRoute(endObservationEndpoint, async ({ body, ...context }) => {
    const observation = await requireWritableObservation(context, body.endedAt);
    const db = context.db.widenToOperator();
    await markVehicleGone(db, observation, body.endedAt);
    return getObservation(db, observation.id);
  }),

  defineRoute(recordValvesEndpoint, async ({ body, ...context }) => {
    const observation = await requireWritableObservation(context, body.at);
    const db = context.db.widenToOperator();
    await recordValves(db, observation, body);
    return getObservation(db, observation.id);
  }),

  defineRoute(
    uploadObservationPhotoEndpoint,
    async ({ body, request, response, ...context }) => {
      const observation = await requireWritableObservation(context, body.takenAt);
      const isFirstWrite = await withUploadedContent(context.db, request, (content) =>
        storeObservationPhoto(context, observation, { ...body, content }),
      );
      response.status(getWriteStatus(isFirstWrite));
      return getObservation(context.db.widenToOperator(), observation.id);
    },
    { bodyParser: createFileUploadParser(MAX_PHOTO_BYTES) },
  ),

  defineRoute(
    getObservationPhotoEndpoint,
    async ({
      principal: { timeZone },
      params: { id, photoId },
      query: { variant },
      ...context
    }) => {
      const observation = await getObservation(context.db, id);
      await sendPhoto(context, getIds(observation.photos), { photoId, variant, timeZone });
    },
  ),
];
