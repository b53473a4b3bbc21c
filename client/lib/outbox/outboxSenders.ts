import type { ApiClient } from "@/lib/api/apiClient";
import { isRefusal, NetworkError } from "@/lib/api/errors";
import { getPhotoPath } from "@/lib/photos/photoPaths";
import type { PhotoFiles } from "@/services/files";
import { type ChargePhoto, uploadPhotoEndpoint } from "@shared/schemas/chargePhotos";
import { type ChargePrint, createPrintEndpoint } from "@shared/schemas/chargePrints";
import { type ChargeReview, createVoidRequestEndpoint } from "@shared/schemas/chargeReviews";
import { type Charge, createChargeEndpoint } from "@shared/schemas/charges";
import {
  createObservationEndpoint,
  endObservationEndpoint,
  type Observation,
} from "@shared/schemas/observations";
import { createPinEndpoint, type SweepPin } from "@shared/schemas/pins";
import { type Flag, resolveFlagEndpoint } from "@shared/schemas/queue";
import { createShiftEventEndpoint, type ShiftEvent } from "@shared/schemas/shifts";

import type { OutboxEntity, OutboxPayloads } from "./outboxItem";

/** The record with which the server confirms each entity. */
export interface OutboxConfirmations {
  charge: Charge;
  photo: ChargePhoto;
  print: ChargePrint;
  voidRequest: ChargeReview;
  shiftEvent: ShiftEvent;
  pin: SweepPin;
  observation: Observation;
  observationEnd: Observation;
  resolution: Flag;
}

export type OutboxSenders = {
  [Entity in OutboxEntity]: (
    payload: OutboxPayloads[Entity],
  ) => Promise<OutboxConfirmations[Entity]>;
};

/** The refusal code of a photo whose file cannot be read. The server never sends it. */
export const MISSING_PHOTO_CODE = "photo_missing";

class MissingPhotoError extends Error {}

/** Returns null if another attempt could succeed after the sender's `error`. */
export function getRefusalCode(error: unknown): string | null {
  if (error instanceof MissingPhotoError) return MISSING_PHOTO_CODE;
  return isRefusal(error) ? error.code : null;
}

/** A response confirms a write only if it is about the record that was written. */
async function requireRecordId<StoredRecord extends { id: string }>(
  expectedId: string,
  response: Promise<StoredRecord>,
): Promise<StoredRecord> {
  const record = await response;
  if (record.id === expectedId) return record;
  throw new NetworkError(`The response has id ${record.id}; expected ${expectedId}`);
}

export function createOutboxSenders(
  { callEndpoint }: ApiClient,
  photoFiles: Pick<PhotoFiles, "appendPhoto">,
  userId: string,
): OutboxSenders {
  return {
    charge: (body) => requireRecordId(body.id, callEndpoint(createChargeEndpoint, { body })),

    photo: ({ chargeId, ...body }) => {
      const appendFile = (form: FormData): Promise<void> =>
        photoFiles.appendPhoto(form, getPhotoPath(userId, body.id)).catch((cause: unknown) => {
          throw new MissingPhotoError(`Cannot read the file of photo ${body.id}`, { cause });
        });
      const input = { params: { id: chargeId }, body };
      return requireRecordId(body.id, callEndpoint(uploadPhotoEndpoint, input, { appendFile }));
    },

    print: ({ chargeId, ...body }) => {
      const input = { params: { id: chargeId }, body };
      return requireRecordId(body.id, callEndpoint(createPrintEndpoint, input));
    },

    voidRequest: ({ chargeId, ...body }) => {
      const input = { params: { id: chargeId }, body };
      return requireRecordId(body.id, callEndpoint(createVoidRequestEndpoint, input));
    },

    shiftEvent: (body) =>
      requireRecordId(body.id, callEndpoint(createShiftEventEndpoint, { body })),

    pin: (body) => requireRecordId(body.id, callEndpoint(createPinEndpoint, { body })),

    observation: (body) =>
      requireRecordId(body.id, callEndpoint(createObservationEndpoint, { body })),

    observationEnd: ({ observationId, endedAt }) => {
      const input = { params: { id: observationId }, body: { endedAt } };
      return requireRecordId(observationId, callEndpoint(endObservationEndpoint, input));
    },

    resolution: ({ queueItemId, id, outcome, chargeId, resolvedAt }) => {
      const input = { params: { id: queueItemId }, body: { id, outcome, chargeId, resolvedAt } };
      return requireRecordId(queueItemId, callEndpoint(resolveFlagEndpoint, input));
    },
  };
}
