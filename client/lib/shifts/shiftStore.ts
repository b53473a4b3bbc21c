import pLimit from "p-limit";
import type { z } from "zod";
import { createStore } from "zustand/vanilla";

import type { Dependencies } from "@/lib/dependencies";
import type { ReadonlyStore } from "@/lib/derivedStore";
import { buildWrite } from "@/lib/outbox/outboxEntity";
import { createStoredValue } from "@/lib/storage/storedValue";
import { formatTime } from "@shared/format/time";
import { applyBreakEvent, endRunningBreak, getBreakStart } from "@shared/rules/shiftBreaks";
import { idSchema } from "@shared/schemas/common";
import {
  type Shift,
  SHIFT_TIMEOUT_HOURS,
  type ShiftEvent,
  shiftSchema,
} from "@shared/schemas/shifts";

import type { RecentShifts } from "./recentShifts";
import { shiftEventEntity } from "./shiftEventEntity";

const END_NOTICE_ID = "shift-ended";

const END_EXPLANATIONS: Partial<Record<NonNullable<Shift["endReason"]>, string>> = {
  idle: "You hadn't used Kerbline for over 2 hours.",
  continued: "You continued it on another phone.",
  replaced: "You started a new one on another phone.",
  timeout: `Nothing reached the office for ${SHIFT_TIMEOUT_HOURS} hours after that.`,
};

const phoneShiftSchema = shiftSchema
  .pick({ id: true, startedAt: true, onDutySince: true, breaks: true })
  .extend({ continuesShiftId: idSchema.optional() });
/** The shift that this phone started. `breaks` includes those of the shifts that it continues. */
export type PhoneShift = z.infer<typeof phoneShiftSchema>;

export interface ShiftStore extends ReadonlyStore<{ shift: PhoneShift | null }> {
  /** Does nothing on duty. `continuedShift` is the open shift of another phone. */
  startShift: (continuedShift?: Shift) => Promise<void>;
  /** Does nothing off duty. */
  endShift: () => Promise<void>;
  /** Records an automatic end, and tells the user. */
  endIdleShift: (endedAt: string) => Promise<void>;
  /** Does nothing off duty, or if `isOnBreak` is the current state. */
  setOnBreak: (isOnBreak: boolean) => Promise<void>;
  /** Downloads the recent shifts, and sends this phone's start again if a restored server lacks it. */
  syncShift: () => Promise<void>;
}

type ShiftStoreDependencies = Dependencies<
  "clock" | "outbox" | "profile" | "reportError" | "services" | "storage" | "syncNotices"
> & { recentShifts: RecentShifts };

function migrateVersion1(
  shift: { startEventId: string; startedAt: string } | null,
): PhoneShift | null {
  if (!shift) return null;
  const { startEventId, startedAt } = shift;
  return { id: startEventId, startedAt, onDutySince: startedAt, breaks: [] };
}

function buildStartEvent({ id, startedAt, continuesShiftId }: PhoneShift): ShiftEvent {
  return { id, type: "shift_start", at: startedAt, continuesShiftId };
}

export async function createShiftStore(dependencies: ShiftStoreDependencies): Promise<ShiftStore> {
  const { clock, outbox, profile, recentShifts, reportError, services, storage, syncNotices } =
    dependencies;
  const storedShift = createStoredValue(storage, "shift", phoneShiftSchema.nullable(), [
    migrateVersion1,
  ]);
  const initialShift = await storedShift.readValue();
  const { setState, ...store } = createStore(() => ({ shift: initialShift }));
  const limitChanges = pLimit(1);

  /** Runs `applyChange` after every earlier change, unless the phone is then off duty. */
  function changeShift(applyChange: (shift: PhoneShift) => Promise<void>): Promise<void> {
    return limitChanges(async () => {
      const { shift } = store.getState();
      if (shift) await applyChange(shift);
    });
  }

  function buildEvent(type: ShiftEvent["type"], shift: PhoneShift): ShiftEvent {
    return { id: services.generateUuid(), type, at: clock.getTimestamp(), shiftId: shift.id };
  }

  async function recordEvent(event: ShiftEvent, shift: PhoneShift | null): Promise<void> {
    await outbox.enqueueWrites([buildWrite(shiftEventEntity, event)], {
      relatedEntries: [storedShift.buildEntry(shift)],
    });
    setState({ shift });
  }

  async function announceEnd(endedAt: string, endReason: Shift["endReason"]): Promise<void> {
    const endTime = formatTime(endedAt, profile.getState().operator.timeZone);
    const id = END_NOTICE_ID;
    const title = `Your shift on this phone ended at ${endTime}`;
    const body = (endReason && END_EXPLANATIONS[endReason]) ?? "Location sharing has stopped.";
    await syncNotices.addNotice({ id, tone: "warning", message: title, detail: body });
    await services.notifications.showNotification({ id, channel: "shift", title, body });
  }

  async function adoptServerEnd({ id }: PhoneShift): Promise<void> {
    const serverShift = recentShifts.findServerItem(id);
    if (!serverShift?.endedAt) return;
    await storedShift.removeValue();
    setState({ shift: null });
    await announceEnd(serverShift.endedAt, serverShift.endReason);
  }

  function buildShift(continuedShift?: Shift): PhoneShift {
    const startedAt = clock.getTimestamp();
    const onDutySince = continuedShift?.onDutySince ?? startedAt;
    const earlierBreaks = recentShifts
      .getState()
      .items.flatMap((shift) => (shift.onDutySince === onDutySince ? shift.breaks : []));
    return {
      id: services.generateUuid(),
      startedAt,
      onDutySince,
      breaks: endRunningBreak(earlierBreaks, startedAt),
      continuesShiftId: continuedShift?.id,
    };
  }

  recentShifts.subscribe(() => void changeShift(adoptServerEnd).catch(reportError));
  await changeShift(adoptServerEnd).catch(reportError);

  return {
    ...store,

    startShift: (continuedShift) =>
      limitChanges(async () => {
        if (store.getState().shift) return;
        const shift = buildShift(continuedShift);
        await recordEvent(buildStartEvent(shift), shift);
        await syncNotices.dismissNotices([END_NOTICE_ID]).catch(reportError);
      }),

    endShift: () => changeShift((shift) => recordEvent(buildEvent("shift_end", shift), null)),

    endIdleShift: (at) =>
      changeShift(async (shift) => {
        await recordEvent({ ...buildEvent("shift_end", shift), at, isAutomatic: true }, null);
        await announceEnd(at, "idle");
      }),

    setOnBreak: (isOnBreak) =>
      changeShift(async (shift) => {
        if (isOnBreak === (getBreakStart(shift.breaks) !== null)) return;
        const event = buildEvent(isOnBreak ? "break_start" : "break_end", shift);
        await recordEvent(event, { ...shift, breaks: applyBreakEvent(shift.breaks, event) });
      }),

    syncShift: async () => {
      await recentShifts.downloadItems();
      await changeShift(async (shift) => {
        if (!recentShifts.findServerItem(shift.id)) {
          await recordEvent(buildStartEvent(shift), shift);
        }
      });
    },
  };
}
