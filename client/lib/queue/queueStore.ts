import { differenceBy, partition, unionBy } from "es-toolkit";

import { fetchAllPages } from "@/lib/api/fetchAllPages";
import type { ServerList, ServerListActions, ServerListState } from "@/lib/cache/serverList";
import type { ChargeStore } from "@/lib/charges/chargeStore";
import type { Dependencies } from "@/lib/dependencies";
import { createDerivedStore, type ReadonlyStore, reuseEqualArray } from "@/lib/derivedStore";
import { enqueueWithUndo } from "@/lib/outbox/enqueueWithUndo";
import { buildWrite, selectItems, selectPayloads } from "@/lib/outbox/outboxEntity";
import { AUTHORISED_REASONS } from "@shared/format/queue";
import { isSameVehicle } from "@shared/rules/chargeSources";
import { NO_FLAG_ACTIVITY } from "@shared/rules/flagClaim";
import { DAY_MS } from "@shared/rules/time";
import type { User } from "@shared/schemas/accounts";
import { type Flag, flagSchema, listFlagsEndpoint, type QueueOutcome } from "@shared/schemas/queue";

import { applyOwnCharges } from "./chargedFlags";
import { applyPendingClaims, claimEntity } from "./claimEntity";
import {
  applyPendingResolutions,
  buildConflictToast,
  outcomeReasonEntity,
  resolutionEntity,
} from "./resolutionEntity";

/** The outcomes that need no charge. */
export type OneTapOutcome = Exclude<QueueOutcome, "charged">;

export interface QueueState extends Omit<ServerListState<Flag>, "items"> {
  openItems: Flag[];
  resolvedItems: Flag[];
}

/** The queue as the user sees it: the server's flags, with the user's resolutions and charges applied. */
export interface QueueStore extends ReadonlyStore<QueueState>, ServerListActions<Flag> {
  /** Resolves every open flag of the item's plate and zone, and sends that when the offer of Undo ends. */
  resolveItem: (item: Flag, outcome: OneTapOutcome) => Promise<void>;
  /** Stores `reason` for `item`, and for the flags that were resolved with it. */
  setOutcomeReason: (item: Flag, reason: string) => Promise<void>;
  /** A null `agent` releases the flag. */
  assignItem: (item: Flag, agent: Pick<User, "id" | "name"> | null) => Promise<void>;
}

type FlagListDependencies = Dependencies<"api" | "clock" | "openServerList" | "userId">;

/** The open flags, those resolved today, and those that the user resolved in the last 24 hours. */
function openFlagList({
  api,
  clock,
  openServerList,
  userId,
}: FlagListDependencies): Promise<ServerList<Flag>> {
  const fetchFlags = (status: Flag["status"]): Promise<Flag[]> =>
    fetchAllPages((cursor) => api.callEndpoint(listFlagsEndpoint, { query: { status, cursor } }));

  return openServerList({
    name: "flags",
    itemSchema: flagSchema,
    migrations: [(flag: object) => ({ ...NO_FLAG_ACTIVITY, ...flag })],
    fetchItems: async () => {
      // In this order, a flag that is resolved between the requests is in both responses.
      const openFlags = await fetchFlags("open");
      const resolvedFlags = await fetchFlags("resolved");
      return [...differenceBy(openFlags, resolvedFlags, ({ id }) => id), ...resolvedFlags];
    },
    applyPendingWrites: (flags, outboxItems, user) =>
      applyPendingResolutions(applyPendingClaims(flags, outboxItems, user), outboxItems, user),
    mergeCopies: (current, received) =>
      received.version < current.version ||
      (current.status === "resolved" && received.status === "open")
        ? current
        : received,
    // The summary of a shift that crosses midnight counts these.
    isRetained: ({ resolvedBy, resolvedAt }) =>
      resolvedBy === userId && clock.getEpochMs() - Date.parse(resolvedAt ?? "") < DAY_MS,
  });
}

export async function createQueueStore(
  dependencies: FlagListDependencies &
    Dependencies<"outbox" | "reportError" | "services" | "toasts"> & { charges: ChargeStore },
): Promise<QueueStore> {
  const { charges, clock, outbox, services, toasts, userId } = dependencies;
  const list = await openFlagList(dependencies);
  const store = createDerivedStore(
    [list, charges, outbox],
    (previousState?: QueueState): QueueState => {
      const { items, ...refreshState } = list.getState();
      const flags = applyOwnCharges(items, charges.getState().items, outbox.getState().items);
      const [openItems, resolvedItems] = partition(flags, (item) => item.status === "open");
      return {
        ...refreshState,
        resolvedItems: reuseEqualArray(previousState?.resolvedItems, resolvedItems),
        openItems: reuseEqualArray(previousState?.openItems, openItems),
      };
    },
  );

  /** A new resolution replaces any of the same item that the server refused. */
  async function withdrawRefusedResolutions(item: Flag): Promise<void> {
    for (const { id, payload, refusalCode } of selectItems(
      outbox.getState().items,
      resolutionEntity,
    )) {
      if (payload.queueItemId === item.id && refusalCode !== null) await outbox.withdrawItem(id);
    }
  }

  async function resolveItem(item: Flag, outcome: OneTapOutcome): Promise<void> {
    const resolvedItem = store.getState().resolvedItems.find(({ id }) => id === item.id);
    if (resolvedItem?.resolvedBy === userId) return;
    if (resolvedItem) {
      return toasts.showToast(buildConflictToast(item.plate, resolvedItem.resolvedByName));
    }

    const vehicleFlags = unionBy(
      [item],
      store.getState().openItems.filter((flag) => isSameVehicle(flag, item)),
      ({ id }) => id,
    );
    for (const flag of vehicleFlags) await withdrawRefusedResolutions(flag);
    const resolution = { plate: item.plate, outcome, resolvedAt: clock.getTimestamp() };
    const writes = vehicleFlags.map(({ id }) =>
      buildWrite(resolutionEntity, { ...resolution, id: services.generateUuid(), queueItemId: id }),
    );
    const reasons = outcome === "authorised" ? AUTHORISED_REASONS : [];
    await enqueueWithUndo(dependencies, writes, {
      message: `${item.plate} marked as ${outcome}`,
      failureMessage: `Couldn't undo. ${item.plate} stays resolved.`,
      choices: reasons.map((label) => ({
        label,
        onPress: () => void setOutcomeReason(item, label).catch(dependencies.reportError),
      })),
    });
  }

  function setOutcomeReason(item: Flag, reason: string): Promise<void> {
    const { resolvedItems } = store.getState();
    const resolvedAt = resolvedItems.find(({ id }) => id === item.id)?.resolvedAt;
    const writes = resolvedItems
      .filter((flag) => isSameVehicle(flag, item) && flag.resolvedAt === resolvedAt)
      .flatMap(({ id: flagId, plate, resolutionId }) =>
        resolutionId
          ? buildWrite(outcomeReasonEntity, {
              id: services.generateUuid(),
              flagId,
              resolutionId,
              plate,
              reason,
            })
          : [],
      );
    return outbox.enqueueWrites(writes);
  }

  return {
    ...list,
    ...store,
    resolveItem,
    setOutcomeReason,
    assignItem: ({ id: flagId, plate }, agent) => {
      // Claims of one flag are sent in order, whichever of them is waiting for a retry.
      const previousId = selectPayloads(
        outbox.getState().items.filter(({ refusalCode }) => refusalCode === null),
        claimEntity,
      ).findLast((claim) => claim.flagId === flagId)?.id;
      const claim = {
        id: services.generateUuid(),
        at: clock.getTimestamp(),
        agentId: agent?.id ?? null,
        agentName: agent?.name ?? null,
      };
      return outbox.enqueueWrites([
        buildWrite(claimEntity, { ...claim, flagId, plate, previousId }),
      ]);
    },
  };
}
