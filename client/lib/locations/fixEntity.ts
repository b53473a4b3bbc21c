import type { Dependencies } from "@/lib/dependencies";
import { defineBatchEntity } from "@/lib/outbox/batchQueue";
import { selectItems } from "@/lib/outbox/outboxEntity";
import type { FlagAlerts } from "@/lib/queue/flagAlerts";
import { shiftEventEntity } from "@/lib/shifts/shiftEventEntity";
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

  // The server discards a fix outside a shift, so a fix waits for the start event of its shift.
  selectSendableRecords(fixes, outboxItems) {
    const pendingStart = selectItems(outboxItems, shiftEventEntity).find(
      ({ payload, refusalCode }) => payload.type === "shift_start" && refusalCode === null,
    );
    return pendingStart ? fixes.filter((fix) => fix.at < pendingStart.payload.at) : fixes;
  },

  async deliverRecords(locations, { api, flagAlerts, reportError, shift }: FixDependencies) {
    const { queueItems, discardedCount } = await api.callEndpoint(createLocationsEndpoint, {
      body: { locations },
    });
    // In the background, the socket may not have delivered the end of the shift.
    if (discardedCount > 0) await shift.syncShift().catch(reportError);
    await flagAlerts.receiveOpenItems(queueItems).catch(reportError);
  },
});
