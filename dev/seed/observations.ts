import { randomUUID } from "node:crypto";

import { getObservation, listActiveObservations } from "@server/features/observations/queries";
import {
  insertObservation,
  markVehicleGone,
  recordValves,
  storeObservationPhoto,
} from "@server/features/observations/service";
import type { PhotoContext } from "@server/features/photos/service";
import { MINUTE_MS, toTimestamp } from "@shared/rules/time";

import { renderVehiclePhoto } from "./photos";
import { pickKerbPosition } from "./random";
import { getUserId, SUPERVISOR } from "./staff";
import { getZoneId, LOADING_BAY_CODE } from "./zones";
import type { ZoneName } from "../town";

interface SeedObservation {
  plate: string;
  zoneName: ZoneName;
  violationCodeId: string | null;
  ageMinutes: number;
}

const SEED_OBSERVATIONS: SeedObservation[] = [
  {
    plate: "BD21HNE",
    zoneName: "Market Square",
    violationCodeId: LOADING_BAY_CODE.id,
    ageMinutes: 1,
  },
  { plate: "KL68XRT", zoneName: "Quay Garage", violationCodeId: null, ageMinutes: 161 },
  { plate: "WN21TGE", zoneName: "Quay Garage", violationCodeId: null, ageMinutes: 48 },
];

/** Ends the observations of an earlier start, and adds one that is running and two stays. */
export async function seedObservations(context: PhotoContext): Promise<void> {
  const { db } = context;
  for (const observation of (await listActiveObservations(db, undefined)).items) {
    const isSeeded = SEED_OBSERVATIONS.some(({ plate }) => plate === observation.plate);
    if (isSeeded) await markVehicleGone(db, observation, observation.startedAt);
  }

  for (const { zoneName, ageMinutes, ...fields } of SEED_OBSERVATIONS) {
    const [id, startedAt] = [randomUUID(), toTimestamp(Date.now() - ageMinutes * MINUTE_MS)];
    const position = { ...pickKerbPosition(zoneName), accuracyM: 6, zoneId: getZoneId(zoneName) };
    await insertObservation(db, {
      ...fields,
      ...position,
      id,
      startedAt,
      region: "GB",
      agentId: getUserId(SUPERVISOR),
    });

    const observation = await getObservation(db, id);
    const content = await renderVehiclePhoto({ plate: fields.plate, colour: "blue" }, 1);
    await storeObservationPhoto(context, observation, {
      id: randomUUID(),
      takenAt: startedAt,
      content,
    });
    await recordValves(db, observation, { front: 3, rear: 10, at: startedAt });
  }
}
