import { ApiError } from "@/lib/api/errors";
import type { ServerListActions } from "@/lib/cache/serverList";
import type { Dependencies } from "@/lib/dependencies";
import { defineBatchEntity } from "@/lib/outbox/batchQueue";
import { omitRecordsOfUnsentShift } from "@/lib/shifts/shiftEventEntity";
import {
  checkRecordSchema,
  createChecksEndpoint,
  MAX_CHECK_BATCH_SIZE,
  type ShiftCheckCount,
} from "@shared/schemas/checks";

/** The server answers with these after it has stored every check that is in a permitted zone. */
const ZONE_ERROR_CODES = ["forbidden", "not_found"];

type CheckDependencies = Dependencies<"api"> & { checkLog: ServerListActions<ShiftCheckCount> };

export const checkEntity = defineBatchEntity({
  name: "checks",
  title: "Vehicle checks",
  recordNoun: "check",
  recordSchema: checkRecordSchema,
  maxBatchSize: MAX_CHECK_BATCH_SIZE,
  selectSendableRecords: omitRecordsOfUnsentShift,

  async deliverRecords(checks, { api, checkLog }: CheckDependencies) {
    try {
      const { shifts } = await api.callEndpoint(createChecksEndpoint, { body: { checks } });
      checkLog.storeItems(shifts);
    } catch (error) {
      if (!(error instanceof ApiError && ZONE_ERROR_CODES.includes(error.code))) throw error;
    }
  },
});
