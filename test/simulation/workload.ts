import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";

import { range } from "es-toolkit";

import { chargeEntity } from "@/lib/charges/chargeEntity";
import { clockChangeEntity } from "@/lib/charges/clockChangeEntity";
import { noteEntity } from "@/lib/charges/noteEntity";
import { photoEntity } from "@/lib/charges/photoEntity";
import { printEntity } from "@/lib/charges/printEntity";
import { serviceEntity } from "@/lib/charges/serviceEntity";
import {
  observationEntity,
  observationPhotoEntity,
  valvesEntity,
} from "@/lib/observations/observationEntities";
import { buildWrite, type OutboxWrite } from "@/lib/outbox/outboxEntity";
import { claimEntity } from "@/lib/queue/claimEntity";
import { outcomeReasonEntity, resolutionEntity } from "@/lib/queue/resolutionEntity";
import { shiftEventEntity } from "@/lib/shifts/shiftEventEntity";
import { pinEntity } from "@/lib/sweep/pinEntity";
import { flags } from "@server/db/schema";
import type { ScopedDatabase } from "@server/db/ScopedDatabase";
import type { ChargeNotice } from "@shared/schemas/charges";
import type { CheckRecord } from "@shared/schemas/checks";
import type { Flag } from "@shared/schemas/queue";

import type { SimulatedPhone } from "./simulatedPhone";
import { buildFlag, ZONE_CENTRE } from "../factories/entities";
import type { TestOperator } from "../factories/testOperator";
import { DEFAULT_PICTURE } from "../fakes/FakeFiles";

const FLUSH_INTERVAL_MS = 20;
const SHIFT_EVENT_ORDER = ["shift_start", "break_start", "break_end", "shift_end"] as const;

interface JobPlan {
  photoCount: number;
  printCount: number;
  hasPin: boolean;
  isWarning: boolean;
  hasCorrection: boolean;
  /** The flag that the charge resolves. Several jobs can compete for one. */
  queueItemId: string | undefined;
}

/** One charge, with everything that an officer records around it. */
export interface Job extends JobPlan {
  notice: ChargeNotice;
  photos: Map<string, Buffer>;
  writes: OutboxWrite[];
  check: CheckRecord;
  /** Another vehicle's flag, which the officer releases and then resolves with a reason. */
  releasedFlag: Flag;
}

function buildShiftWrites(at: string): OutboxWrite[] {
  const shiftId = randomUUID();
  return SHIFT_EVENT_ORDER.map((type) =>
    buildWrite(
      shiftEventEntity,
      type === "shift_start" ? { id: shiftId, type, at } : { id: randomUUID(), shiftId, type, at },
    ),
  );
}

export function buildJob(operator: TestOperator, plan: JobPlan): Job {
  const photoIds = range(plan.photoCount).map(() => randomUUID());
  const [observationId, observationPhotoId, serviceId, servicePhotoId] = [
    randomUUID(),
    randomUUID(),
    randomUUID(),
    randomUUID(),
  ];
  const notice = operator.buildNotice({
    photoIds,
    plate: randomUUID().slice(0, 8).toUpperCase(),
    observationId,
    ...(plan.isWarning && { kind: "warning", amountMinor: 0 }),
  });
  const { id: chargeId, issuedAt: at, plate, zoneId } = notice;

  const check: CheckRecord = {
    id: randomUUID(),
    plate,
    zoneId,
    verdict: "not_authorised",
    source: "scan",
    at,
  };
  const releasedFlag = buildFlag({ zoneId, plate: randomUUID().slice(0, 8).toUpperCase() });
  const flagFields = { flagId: releasedFlag.id, plate: releasedFlag.plate };
  const resolutionId = randomUUID();
  const writes: OutboxWrite[] = [
    buildWrite(claimEntity, {
      ...flagFields,
      id: randomUUID(),
      agentId: null,
      agentName: null,
      at,
    }),
    buildWrite(resolutionEntity, {
      id: resolutionId,
      queueItemId: releasedFlag.id,
      plate: releasedFlag.plate,
      outcome: "authorised",
      resolvedAt: at,
    }),
    buildWrite(outcomeReasonEntity, {
      ...flagFields,
      id: randomUUID(),
      resolutionId,
      reason: "Blue Badge",
    }),
    buildWrite(observationEntity, { ...notice, id: observationId, startedAt: at }),
    buildWrite(observationPhotoEntity, { id: observationPhotoId, observationId, takenAt: at }),
    buildWrite(valvesEntity, { id: randomUUID(), observationId, front: 3, rear: 9, at }),
    buildWrite(chargeEntity, notice),
    buildWrite(serviceEntity, {
      id: serviceId,
      chargeId,
      method: "windscreen",
      at,
      photoIds: [servicePhotoId],
    }),
    buildWrite(photoEntity, { id: servicePhotoId, chargeId, serviceId, takenAt: at }),
    buildWrite(noteEntity, { id: randomUUID(), chargeId, text: "The driver returned.", at }),
    ...buildShiftWrites(at),
  ];
  if (plan.hasCorrection) {
    writes.push(
      buildWrite(chargeEntity, {
        ...notice,
        id: randomUUID(),
        colour: "red",
        replacesChargeId: chargeId,
      }),
    );
  } else writes.push(buildWrite(clockChangeEntity, { id: randomUUID(), chargeId }));
  for (const id of photoIds) {
    writes.push(buildWrite(photoEntity, { id, chargeId, takenAt: at }));
  }
  for (const id of range(plan.printCount).map(() => randomUUID())) {
    writes.push(buildWrite(printEntity, { id, chargeId, printedAt: at }));
  }
  if (plan.hasPin) {
    writes.push(buildWrite(pinEntity, { id: randomUUID(), zoneId, createdAt: at, ...ZONE_CENTRE }));
  }
  if (plan.queueItemId) {
    const { queueItemId } = plan;
    writes.push(
      buildWrite(resolutionEntity, {
        id: randomUUID(),
        queueItemId,
        plate,
        outcome: "charged",
        chargeId,
        resolvedAt: at,
      }),
    );
  }

  // Bytes after a JPEG's end marker are ignored by decoders, and give each photo its own digest.
  const photos = new Map<string, Buffer>(
    [...photoIds, observationPhotoId, servicePhotoId].map((id) => [
      id,
      Buffer.concat([DEFAULT_PICTURE, Buffer.from(id)]),
    ]),
  );
  return { ...plan, notice, photos, writes, check, releasedFlag };
}

/** Records each job on `phone`, then flushes until the outbox has nothing more to send. */
export async function runJobs(
  db: ScopedDatabase,
  phone: SimulatedPhone,
  jobs: Job[],
): Promise<void> {
  await db.insert(
    flags,
    jobs.map((job) => job.releasedFlag),
  );
  for (const { writes, photos, check } of jobs) {
    await phone.recordWrites(writes, photos, [check]);
    await phone.flushOutbox();
  }
  while ((await phone.flushOutbox()) > 0) await setTimeout(FLUSH_INTERVAL_MS);
  phone.stopPhone();
}
