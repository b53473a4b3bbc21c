import { cloneDeep } from "es-toolkit";

import { toQueuedCharge } from "@/lib/charges/localCharges";
import { generateSignInCode, generateToken } from "@server/features/accounts/secrets";
import { HttpError } from "@server/http/HttpError";
import { toTimestamp } from "@shared/rules/time";
import {
  SIGN_IN_CODE_LENGTH,
  signOutEndpoint,
  startSignInEndpoint,
  verifySignInEndpoint,
} from "@shared/schemas/auth";
import { addNoteEndpoint } from "@shared/schemas/chargeNotes";
import { uploadPhotoEndpoint } from "@shared/schemas/chargePhotos";
import { createPrintEndpoint } from "@shared/schemas/chargePrints";
import { createVoidRequestEndpoint } from "@shared/schemas/chargeReviews";
import { createChargeEndpoint, reportClockChangeEndpoint } from "@shared/schemas/charges";
import { recordServiceEndpoint } from "@shared/schemas/chargeService";
import { createChecksEndpoint } from "@shared/schemas/checks";
import { createLocationsEndpoint } from "@shared/schemas/locations";
import {
  createObservationEndpoint,
  endObservationEndpoint,
  recordValvesEndpoint,
  uploadObservationPhotoEndpoint,
} from "@shared/schemas/observations";
import { createPinEndpoint } from "@shared/schemas/pins";
import { resolveFlagEndpoint } from "@shared/schemas/queue";
import { createShiftEventEndpoint } from "@shared/schemas/shifts";
import { createSuspensionEndpoint } from "@shared/schemas/suspensions";
import { buildChargeNotice, buildChargeReview } from "@test/factories/entities";

import type { FakeApi } from "./FakeApi";
import { listShifts, requireRecord } from "./readHandlers";
import { buildObservation } from "../../factories/issuing";

export function addWriteHandlers(api: FakeApi): void {
  const { data } = api;
  const payloadsById = new Map<string, string>();
  const getAgentFields = () => ({ agentId: data.user.id, agentName: data.user.name });

  /** Adds `record` unless its id was written before, and returns the stored record. */
  function insertOnce<Item extends { id: string }>(
    records: Item[],
    payload: object,
    record: Item,
  ): Item {
    const storedPayload = payloadsById.get(record.id);
    if (storedPayload === undefined) {
      payloadsById.set(record.id, JSON.stringify(payload));
      records.push(record);
    } else if (storedPayload !== JSON.stringify(payload)) {
      throw new HttpError(409, "id_conflict", `id ${record.id} exists with a different payload`);
    }
    return requireRecord(records, record.id);
  }

  api.setHandler(startSignInEndpoint, ({ body }) => {
    if (body.email !== data.user.email) throw new HttpError(403, "account_not_set_up", body.email);
    data.signInCode = generateSignInCode(SIGN_IN_CODE_LENGTH);
  });

  api.setHandler(verifySignInEndpoint, ({ body }) => {
    if (body.code !== data.signInCode) throw new HttpError(401, "code_incorrect", body.code);
    return { token: generateToken(), user: data.user, operator: data.operator };
  });

  api.setHandler(signOutEndpoint, () => undefined);

  api.setHandler(createShiftEventEndpoint, ({ body }) => ({
    ...insertOnce(data.shiftEvents, body, body),
    latestShift: listShifts(data)[0] ?? null,
  }));

  api.setHandler(createPinEndpoint, ({ body }) =>
    insertOnce(data.pins, body, { ...body, ...getAgentFields() }),
  );

  api.setHandler(createChargeEndpoint, ({ body }) =>
    insertOnce(data.charges, body, {
      ...cloneDeep(toQueuedCharge(buildChargeNotice(body), data.user)),
      status: "issued",
      receivedAt: toTimestamp(api.getEpochMs()),
    }),
  );

  api.setHandler(uploadPhotoEndpoint, ({ params, body }) => {
    const { photoIds, photos, servicePhotos } = requireRecord(data.charges, params.id);
    const photo = { ...body, chargeId: params.id, remoteKey: body.id, sha256: "" };
    insertOnce(photoIds.includes(body.id) ? photos : servicePhotos, body, photo);
    return photo;
  });

  api.setHandler(createPrintEndpoint, ({ params, body }) => {
    const charge = requireRecord(data.charges, params.id);
    const print = insertOnce(charge.prints, body, { ...body, chargeId: charge.id });
    charge.printCount = charge.prints.length;
    return print;
  });

  api.setHandler(recordServiceEndpoint, ({ params, body }) => {
    const service = { photoIds: [], ...body };
    requireRecord(data.charges, params.id).service = service;
    return service;
  });
  api.setHandler(addNoteEndpoint, ({ params, body }) =>
    insertOnce(requireRecord(data.charges, params.id).addedNotes, body, {
      ...body,
      userName: data.user.name,
    }),
  );
  api.setHandler(createVoidRequestEndpoint, ({ params, body }) => {
    const review = buildChargeReview({
      id: body.id,
      chargeId: params.id,
      reason: "void_request",
      detail: body.reason,
    });
    return insertOnce(requireRecord(data.charges, params.id).reviews, body, review);
  });

  api.setHandler(reportClockChangeEndpoint, ({ params }) => requireRecord(data.charges, params.id));

  api.setHandler(createObservationEndpoint, ({ body }) =>
    insertOnce(data.observations, body, buildObservation({ ...body, ...getAgentFields() })),
  );
  api.setHandler(uploadObservationPhotoEndpoint, ({ params, body }) => {
    const observation = requireRecord(data.observations, params.id);
    insertOnce(observation.photos, body, body);
    return observation;
  });
  api.setHandler(recordValvesEndpoint, ({ params, body }) =>
    Object.assign(requireRecord(data.observations, params.id), { valves: body }),
  );
  api.setHandler(createSuspensionEndpoint, ({ body }) => insertOnce(data.suspensions, body, body));

  api.setHandler(endObservationEndpoint, ({ params, body }) => {
    const observation = requireRecord(data.observations, params.id);
    observation.endedAt ??= body.endedAt;
    return observation;
  });

  api.setHandler(resolveFlagEndpoint, ({ params, body }) => {
    const item = requireRecord(data.flags, params.id);
    if (item.status === "resolved" && item.resolutionId !== body.id) {
      const resolvedByName = item.resolvedByName ?? undefined;
      throw new HttpError(409, "already_resolved", item.id, { resolvedByName });
    }
    return Object.assign(item, {
      status: "resolved",
      resolutionId: body.id,
      resolvedBy: data.user.id,
      resolvedByName: data.user.name,
      resolvedAt: body.resolvedAt,
      outcome: body.outcome,
      chargeId: body.chargeId ?? null,
    });
  });

  api.setHandler(createChecksEndpoint, ({ body }) => {
    data.checks.push(...body.checks);
    return { shifts: [] };
  });

  api.setHandler(createLocationsEndpoint, ({ body }) => {
    data.locations.push(...body.locations);
    return { queueItems: data.flags.filter(({ status }) => status === "open"), discardedCount: 0 };
  });
}
