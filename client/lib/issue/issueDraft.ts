import { compact } from "es-toolkit";

import type { ChargeStore } from "@/lib/charges/chargeStore";
import { clockChangeEntity } from "@/lib/charges/clockChangeEntity";
import { serviceEntity } from "@/lib/charges/serviceEntity";
import type { VehicleCheck } from "@/lib/checks/vehicleCheck";
import { RECHECK_TIMEOUT_MS } from "@/lib/checks/vehicleSources";
import type { ZoneContextStore } from "@/lib/checks/zoneContext";
import type { Dependencies } from "@/lib/dependencies";
import { selectActiveObservations } from "@/lib/observations/activeObservations";
import { buildWrite } from "@/lib/outbox/outboxEntity";
import type { QueueStore } from "@/lib/queue/queueStore";
import type { ListSync } from "@/lib/sync/listSync";
import { isCorrectable } from "@shared/rules/correction";
import type { Charge } from "@shared/schemas/charges";
import type { AgentLocation } from "@shared/schemas/locations";
import { getFlagEndpoint } from "@shared/schemas/queue";

import type { CompleteDraft } from "./chargeForm";
import { toChargeNotice } from "./chargeNotice";
import { listZoneCodes } from "./choiceRanking";
import type { ClockMonitor } from "./clockMonitor";
import {
  getObservationRequirement,
  getRequiredObservation,
  isBlockedByCheck,
} from "./issueRequirements";
import { type DraftSources, findIssueWarnings } from "./issueWarnings";

interface IssueDependencies extends Dependencies<
  "api" | "clock" | "profile" | "reportError" | "services" | "signal"
> {
  charges: ChargeStore;
  clockMonitor: ClockMonitor;
  listSync: ListSync;
  queue: QueueStore;
  zoneContext: ZoneContextStore;
}

/** Asks the server for changes, since a socket can be dead for a while before that is noticed. */
function refreshSources(
  { api, listSync, queue, reportError, services }: IssueDependencies,
  { queueItemId }: CompleteDraft,
): Promise<void> {
  async function pullChanges(): Promise<void> {
    await listSync.pollLists();
    // The queue omits a flag that was resolved before today.
    if (queueItemId === null || queue.findServerItem(queueItemId)) return;
    queue.storeItems([await api.callEndpoint(getFlagEndpoint, { params: { id: queueItemId } })]);
  }

  return new Promise((resolve) => {
    const cancelTimeout = services.deviceClock.startTimer(resolve, RECHECK_TIMEOUT_MS);
    void pullChanges().catch(reportError).finally(cancelTimeout).then(resolve);
  });
}

function readSources(
  { clock, clockMonitor, queue, zoneContext }: IssueDependencies,
  draft: CompleteDraft,
  original: Charge | undefined,
): DraftSources {
  const { zones, violationCodes } = zoneContext.getState();
  const zone = zones.find(({ id }) => id === draft.zoneId);
  const violationCode = listZoneCodes(zone, violationCodes).find(
    ({ id }) => id === draft.violationCodeId,
  );
  const vehicleObservations = selectActiveObservations(
    zoneContext.getState(),
    clock.getEpochMs(),
    draft,
  );
  return {
    zone,
    violationCode,
    resolvedFlags: queue.getState().resolvedItems,
    observations: vehicleObservations,
    observationRequirement: getObservationRequirement(
      draft,
      violationCode,
      vehicleObservations,
      original,
    ),
    clockChanges: clockMonitor.getState(),
  };
}

/**
 * Judges `draft` again by the newest data that arrives within 2 seconds, and queues its charge.
 * Resolves to null, or to the reason why it was not issued, in the officer's words.
 */
export async function issueDraft(
  dependencies: IssueDependencies,
  draft: CompleteDraft,
  { fix, recheckVehicle }: { fix: AgentLocation; recheckVehicle: () => Promise<VehicleCheck> },
): Promise<string | null> {
  const { charges, clock, clockMonitor, profile, services, signal } = dependencies;
  const [check] = await Promise.all([recheckVehicle(), refreshSources(dependencies, draft)]);
  // A 401 ends the session. The draft is offered again after sign-in.
  if (signal.aborted) return "sign in again first";

  clockMonitor.checkClock();
  const ownCharges = charges.getState().items;
  const original = ownCharges.find(({ id }) => id === draft.replacesChargeId);
  const { operator, user } = profile.getState();
  if (original && !isCorrectable(original, clock.getEpochMs(), operator.timeZone)) {
    return "the original can no longer be corrected";
  }

  const sources = readSources(dependencies, draft, original);
  const { zone, violationCode, observationRequirement, clockChanges } = sources;
  const isAuthorised = check.verdict === "authorised";
  if (!zone) return "the zone is no longer yours";
  if (isBlockedByCheck(draft, check)) {
    return isAuthorised ? "the vehicle is now authorised" : "there is a new warning";
  }
  if (!violationCode || findIssueWarnings(draft, sources).length > 0) {
    return "there is a new warning";
  }
  if (observationRequirement && observationRequirement.status !== "met") {
    return "the observation isn't complete";
  }

  const observation = getRequiredObservation(observationRequirement);
  const notice = toChargeNotice(draft, {
    operator,
    user,
    ownCharges,
    zone,
    violationCode,
    fix,
    observation,
    isAuthorised,
    issuedAtMs: clock.getEpochMs(),
  });
  const buildIds = (): { id: string; chargeId: string } => ({
    id: services.generateUuid(),
    chargeId: notice.id,
  });
  const hasClockChanged =
    observation && clockChanges.affectedObservationIds.includes(observation.id);
  await charges.issueCharge(
    notice,
    draft.photos.filter(({ id }) => !original?.photoIds.includes(id)),
    compact([
      hasClockChanged && buildWrite(clockChangeEntity, buildIds()),
      draft.hasDrivenAway &&
        buildWrite(serviceEntity, {
          ...buildIds(),
          method: "drove_away",
          at: notice.issuedAt,
          photoIds: [],
        }),
    ]),
  );
  return null;
}
