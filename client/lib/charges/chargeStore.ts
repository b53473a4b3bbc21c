import { fetchAllPages } from "@/lib/api/fetchAllPages";
import type { ServerList } from "@/lib/cache/serverList";
import type { Dependencies } from "@/lib/dependencies";
import { buildWrite, type OutboxWrite } from "@/lib/outbox/outboxEntity";
import { DAY_MS } from "@shared/rules/time";
import type { CapturedPhoto } from "@shared/schemas/chargePhotos";
import type { ChargePrint } from "@shared/schemas/chargePrints";
import {
  type Charge,
  type ChargeNotice,
  chargeSchema,
  listChargesEndpoint,
} from "@shared/schemas/charges";
import type { ServiceMethod } from "@shared/schemas/chargeService";

import { chargeEntity } from "./chargeEntity";
import { CHARGES_QUERY_KEY, mergeChargeCopies, NO_LATER_RECORDS } from "./chargeRecords";
import { applyPendingCharges } from "./localCharges";
import { noteEntity } from "./noteEntity";
import { photoEntity } from "./photoEntity";
import { printEntity } from "./printEntity";
import { resendMissingRecords } from "./resendMissingRecords";
import { serviceEntity } from "./serviceEntity";
import { voidRequestEntity } from "./voidRequestEntity";

const RECENT_PERIOD_MS = 7 * DAY_MS;

/** The values with which a charge that version 1.0 stored keeps its meaning. */
const ADDED_FIELDS = { ...NO_LATER_RECORDS, version: 0, kind: "charge" } satisfies Partial<Charge>;

/** The user's unsent and recent charges, newest first: the last 7 days', and at least one page. */
export interface ChargeStore extends ServerList<Charge> {
  /** Stores the charge, its photos and `relatedWrites` in the outbox, in one write. */
  issueCharge: (
    notice: ChargeNotice,
    photos: CapturedPhoto[],
    relatedWrites?: OutboxWrite[],
  ) => Promise<void>;
  /** Recording the same `print` again changes nothing. */
  recordPrint: (chargeId: string, print?: Pick<ChargePrint, "id" | "printedAt">) => Promise<void>;
  recordService: (
    chargeId: string,
    method: ServiceMethod,
    photos?: CapturedPhoto[],
  ) => Promise<void>;
  addNote: (chargeId: string, text: string) => Promise<void>;
  requestVoid: (chargeId: string, reason: string) => Promise<void>;
}

export async function createChargeStore(
  dependencies: Dependencies<"api" | "clock" | "openServerList" | "outbox" | "services" | "userId">,
): Promise<ChargeStore> {
  const { api, clock, openServerList, outbox, services, userId } = dependencies;
  const isOld = (charge: Charge): boolean =>
    clock.getEpochMs() - Date.parse(charge.issuedAt) > RECENT_PERIOD_MS;

  async function fetchRecentCharges(confirmedCharges: Charge[]): Promise<Charge[]> {
    const serverCharges = await fetchAllPages(
      (cursor) => api.callEndpoint(listChargesEndpoint, { query: { cursor } }),
      (charges) => charges.some(isOld),
    );
    const expectedCharges = confirmedCharges.filter(
      (charge) => charge.agentId === userId && !isOld(charge),
    );
    await resendMissingRecords(dependencies, expectedCharges, serverCharges);
    return serverCharges;
  }

  const list = await openServerList({
    name: CHARGES_QUERY_KEY,
    itemSchema: chargeSchema,
    migrations: [
      (charge: ChargeNotice) => ({ ...ADDED_FIELDS, balanceMinor: charge.amountMinor, ...charge }),
    ],
    // With a key for each charge, a confirmation writes only that charge.
    getPartitionName: ({ id }) => id,
    fetchItems: fetchRecentCharges,
    applyPendingWrites: applyPendingCharges,
    mergeCopies: mergeChargeCopies,
  });

  return {
    ...list,

    issueCharge: (notice, photos, relatedWrites = []) =>
      outbox.enqueueWrites([
        buildWrite(chargeEntity, notice),
        ...photos.map((photo) => buildWrite(photoEntity, { ...photo, chargeId: notice.id })),
        ...relatedWrites,
      ]),

    recordPrint: (
      chargeId,
      print = { id: services.generateUuid(), printedAt: clock.getTimestamp() },
    ) => outbox.enqueueWrites([buildWrite(printEntity, { ...print, chargeId })]),

    recordService: (chargeId, method, photos = []) => {
      const service = {
        id: services.generateUuid(),
        chargeId,
        method,
        at: clock.getTimestamp(),
        photoIds: photos.map(({ id }) => id),
      };
      return outbox.enqueueWrites([
        buildWrite(serviceEntity, service),
        ...photos.map((photo) =>
          buildWrite(photoEntity, { ...photo, chargeId, serviceId: service.id }),
        ),
      ]);
    },

    addNote: (chargeId, text) =>
      outbox.enqueueWrites([
        buildWrite(noteEntity, {
          id: services.generateUuid(),
          chargeId,
          text,
          at: clock.getTimestamp(),
        }),
      ]),

    requestVoid: (chargeId, reason) => {
      const request = { id: services.generateUuid(), chargeId, reason };
      return outbox.enqueueWrites([buildWrite(voidRequestEntity, request)]);
    },
  };
}
