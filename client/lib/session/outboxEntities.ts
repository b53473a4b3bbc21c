import { chargeEntity } from "@/lib/charges/chargeEntity";
import { clockChangeEntity } from "@/lib/charges/clockChangeEntity";
import { noteEntity } from "@/lib/charges/noteEntity";
import { photoEntity } from "@/lib/charges/photoEntity";
import { printEntity } from "@/lib/charges/printEntity";
import { serviceEntity } from "@/lib/charges/serviceEntity";
import { voidRequestEntity } from "@/lib/charges/voidRequestEntity";
import { checkEntity } from "@/lib/checks/checkEntity";
import { fixEntity } from "@/lib/locations/fixEntity";
import {
  observationEndEntity,
  observationEntity,
  observationPhotoEntity,
  valvesEntity,
} from "@/lib/observations/observationEntities";
import { claimEntity } from "@/lib/queue/claimEntity";
import { outcomeReasonEntity, resolutionEntity } from "@/lib/queue/resolutionEntity";
import { shiftEventEntity } from "@/lib/shifts/shiftEventEntity";
import { pinEntity } from "@/lib/sweep/pinEntity";

/** Every kind of write that the phone can queue. */
export const OUTBOX_ENTITIES = {
  entities: [
    chargeEntity,
    claimEntity,
    clockChangeEntity,
    noteEntity,
    observationEndEntity,
    observationEntity,
    observationPhotoEntity,
    outcomeReasonEntity,
    photoEntity,
    pinEntity,
    printEntity,
    resolutionEntity,
    serviceEntity,
    shiftEventEntity,
    valvesEntity,
    voidRequestEntity,
  ],
  batchEntities: [fixEntity, checkEntity],
};
