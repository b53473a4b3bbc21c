import type { QueryKey } from "@tanstack/react-query";
import { difference, throttle, uniq } from "es-toolkit";

import { REFETCH_THROTTLE_MS, refetchAfterChange, waitForFetches } from "@/lib/api/queryClient";
import type { ReferenceCache } from "@/lib/authorisations/referenceCache";
import type { ServerListActions } from "@/lib/cache/serverList";
import { CASES_QUERY_KEY } from "@/lib/cases/caseRequests";
import { CHARGES_QUERY_KEY } from "@/lib/charges/chargeRecords";
import type { ChargeStore } from "@/lib/charges/chargeStore";
import type { CheckLog } from "@/lib/checks/checkLog";
import { LIVE_VEHICLE_QUERY_KEY } from "@/lib/checks/vehicleSources";
import { coalesceRuns } from "@/lib/coalesceRuns";
import type { Dependencies } from "@/lib/dependencies";
import type { ObservationStore } from "@/lib/observations/observationStore";
import type { QueueStore } from "@/lib/queue/queueStore";
import { REPORTS_QUERY_KEY } from "@/lib/reports/downloadReport";
import type { ShiftStore } from "@/lib/shifts/shiftStore";
import type { PinStore } from "@/lib/sweep/pinStore";
import type { ListHandlers, RecordListHandler } from "@/lib/sync/listSync";
import { TIMELINE_QUERY_KEY } from "@/lib/timeline/timelineEntry";
import type { SuspensionList } from "@/lib/zones/suspensionList";
import type { Profile } from "@shared/schemas/accounts";
import { getChargeEndpoint } from "@shared/schemas/charges";
import type { Shift } from "@shared/schemas/shifts";

import { PROFILE_QUERY_KEY } from "./sessionCore";

interface ListHandlerDependencies extends Dependencies<
  "api" | "onClose" | "queryClient" | "userId"
> {
  referenceCache: ReferenceCache;
  queue: QueueStore;
  pins: PinStore;
  suspensions: SuspensionList;
  observations: ObservationStore;
  charges: ChargeStore;
  checkLog: CheckLog;
  shift: ShiftStore;
  recentShifts: ServerListActions<Shift>;
}

function createServerListHandler<Item>(list: ServerListActions<Item>): RecordListHandler<Item> {
  const { downloadItems, markCurrent, needsDownload, storeItems } = list;
  return {
    pullList: downloadItems,
    needsPull: needsDownload,
    markCurrent,
    storeRecords: storeItems,
  };
}

/** The socket only names a changed charge. The user's own is fetched, and a screen refetches any other. */
function createChargeHandler({
  api,
  charges,
  onClose,
  queryClient,
  userId,
}: ListHandlerDependencies): ListHandlers["charges"] {
  const changedOwnIds = new Set<string>();
  const fetchOwnCharges = coalesceRuns(async () => {
    const ids = [...changedOwnIds];
    changedOwnIds.clear();
    for (const id of ids) {
      charges.storeItems([await api.callEndpoint(getChargeEndpoint, { params: { id } })]);
    }
  });

  function refetchQueries(...queryKeys: QueryKey[]): void {
    for (const queryKey of queryKeys) void refetchAfterChange(queryClient, queryKey);
  }

  const refetchSummaries = throttle(
    () => refetchQueries([CHARGES_QUERY_KEY, "history"], [REPORTS_QUERY_KEY, "charges"]),
    REFETCH_THROTTLE_MS,
  );
  onClose(refetchSummaries.cancel);

  return {
    ...createServerListHandler(charges),

    pullList: () => {
      refetchSummaries();
      refetchQueries([CHARGES_QUERY_KEY, "detail"], [LIVE_VEHICLE_QUERY_KEY]);
      return charges.downloadItems();
    },

    storeRecords: (items) => {
      refetchSummaries();
      for (const { id, agentId, plate } of items) {
        refetchQueries(
          [CHARGES_QUERY_KEY, "detail", id],
          [LIVE_VEHICLE_QUERY_KEY, plate],
          [TIMELINE_QUERY_KEY, agentId],
        );
        if (agentId === userId) changedOwnIds.add(id);
      }
      return fetchOwnCharges();
    },
  };
}

/** Says how each of the server's lists is pulled, and where its pushed records go. */
export function createListHandlers(dependencies: ListHandlerDependencies): ListHandlers {
  const {
    checkLog,
    observations,
    pins,
    queryClient,
    queue,
    recentShifts,
    referenceCache,
    shift,
    userId,
  } = dependencies;
  const pullProfile = (): Promise<void> =>
    refetchAfterChange(queryClient, PROFILE_QUERY_KEY, { throwOnError: true });

  function refetchTimelines(agentIds: (string | null)[]): void {
    for (const agentId of uniq(agentIds)) {
      void refetchAfterChange(queryClient, [TIMELINE_QUERY_KEY, agentId]);
    }
  }

  /** For a list whose records are on their agent's timeline. */
  function createActivityHandler<Item extends { agentId: string }>(
    list: ServerListActions<Item>,
  ): RecordListHandler<Item> {
    return {
      ...createServerListHandler(list),
      storeRecords: (items) => {
        list.storeItems(items);
        refetchTimelines(items.map(({ agentId }) => agentId));
      },
    };
  }

  // Flags arrive through `flagAlerts.ts`.
  dependencies.onClose(
    queue.subscribe((state, previousState) =>
      refetchTimelines(
        difference(state.resolvedItems, previousState.resolvedItems).map(
          ({ resolvedBy }) => resolvedBy,
        ),
      ),
    ),
  );

  return {
    user: { pullList: pullProfile },
    operator: {
      pullList: pullProfile,
      storeRecords: async ([operator]) => {
        await waitForFetches(queryClient, PROFILE_QUERY_KEY);
        queryClient.setQueryData<Profile>(
          PROFILE_QUERY_KEY,
          (profile) => profile && operator && { ...profile, operator },
        );
      },
    },
    zones: referenceCache.createListHandler("zones"),
    violationCodes: referenceCache.createListHandler("violationCodes"),
    permits: referenceCache.createListHandler("permits"),
    whitelistEntries: referenceCache.createListHandler("whitelistEntries"),
    paymentSessions: referenceCache.createListHandler("paymentSessions"),
    suspensions: createServerListHandler(dependencies.suspensions),
    flags: createServerListHandler(queue),
    pins: createActivityHandler(pins),
    observations: createActivityHandler(observations),
    shifts: {
      ...createServerListHandler(recentShifts),
      // Another phone can have logged checks only in a shift that has since changed.
      pullList: () => Promise.all([shift.syncShift(), checkLog.downloadItems()]),
      // A supervisor receives the shifts of every agent.
      storeRecords: (items) => {
        const ownShifts = items.filter(({ agentId }) => agentId === userId);
        recentShifts.storeItems(ownShifts);
        if (ownShifts.some(({ endedAt }) => endedAt !== null)) void checkLog.refreshItems();
        refetchTimelines(items.map(({ agentId }) => agentId));
      },
    },
    charges: createChargeHandler(dependencies),
    cases: { pullList: () => refetchAfterChange(queryClient, [CASES_QUERY_KEY]) },
  };
}
