import type { Dependencies } from "@/lib/dependencies";
import { defineBatchEntity } from "@/lib/outbox/batchQueue";
import type { FlagAlerts } from "@/lib/queue/flagAlerts";
import { omitRecordsOfUnsentShift } from "@/lib/shifts/shiftEventEntity";
import type { ShiftStore } from "@/lib/shifts/shiftStore";
import {
  shiftFixSchema,
  createLocationsEndpoint,
  MAX_LOCATION_BATCH_SIZE,
} from "@shared/schemas/locations";

type FixDependencies = Dependencies<"api" | "reportError"> & {
  flagAlerts: FlagAlerts;
  shift: ShiftStore;
};

export const fixEntity = defineBatchEntity({
  name: "fixes",
  title: "Route",
  recordNoun: "position",
  recordSchema: shiftFixSchema,
  maxBatchSize: MAX_LOCATION_BATCH_SIZE,
  selectSendableRecords: omitRecordsOfUnsentShift,

  async deliverRecords(locations, { api, flagAlerts, reportError, shift }: FixDependencies) {
    const { queueItems, discardedCount } = await api.callEndpoint(createLocationsEndpoint, {
      body: { locations },
    });
    // In the background, the socket may not have delivered the end of the shift.
    if (discardedCount > 0) await shift.syncShift().catch(reportError);
    await flagAlerts.receiveOpenItems(queueItems).catch(reportError);
  },
});
