import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Dependencies } from "@/lib/dependencies";
import { createStoredValue } from "@/lib/storage/storedValue";
import { formatTime } from "@shared/format/time";
import { HOUR_MS, MINUTE_MS, toTimestamp } from "@shared/rules/time";

import type { ShiftStore } from "./shiftStore";

export const IDLE_TIMEOUT_MS = 2 * HOUR_MS;
export const ANSWER_TIMEOUT_MS = 15 * MINUTE_MS;

/** Actions closer together than this are recorded once, to limit storage writes. */
const ACTION_RESOLUTION_MS = MINUTE_MS;
const PROMPT_NOTIFICATION_ID = "idle-shift-prompt";

interface IdleShiftState {
  /** While the user is being asked, the time at which the shift ends without an answer. */
  deadlineMs: number | null;
}

/** Ends a forgotten shift, so that it does not track an officer home. */
export interface IdleShiftMonitor extends StoreApi<IdleShiftState> {
  /** Restarts the idle time, and withdraws the prompt. */
  recordUserAction: () => void;
  /** Applies the timeouts. Android pauses timers in the background, so each fix calls this too. */
  checkIdleTime: () => Promise<void>;
}

export async function startIdleShiftMonitor(
  dependencies: Dependencies<
    "clock" | "onClose" | "outbox" | "profile" | "reportError" | "services" | "signal" | "storage"
  > & { shift: ShiftStore },
): Promise<IdleShiftMonitor> {
  const { clock, onClose, outbox, profile, reportError, services, shift, signal, storage } =
    dependencies;
  const { appLifecycle, deviceClock, notifications } = services;
  const storedActionTime = createStoredValue(storage, "lastActionMs", z.number());
  const store = createStore<IdleShiftState>(() => ({ deadlineMs: null }));
  let lastActionMs = (await storedActionTime.readValue()) ?? 0;
  let cancelTimer: (() => void) | undefined;

  /** Null off duty. */
  function getPromptTimeMs(): number | null {
    const startedAt = shift.getState().shift?.startedAt;
    return startedAt ? Math.max(lastActionMs, Date.parse(startedAt)) + IDLE_TIMEOUT_MS : null;
  }

  function formatLocalTime(epochMs: number): string {
    return formatTime(epochMs, profile.getState().operator.timeZone);
  }

  function scheduleCheck(): void {
    cancelTimer?.();
    const dueMs = store.getState().deadlineMs ?? getPromptTimeMs();
    if (dueMs === null || signal.aborted) return;
    cancelTimer = deviceClock.startTimer(() => void checkIdleTime(), dueMs - clock.getEpochMs());
  }

  async function showPrompt(deadlineMs: number): Promise<void> {
    store.setState({ deadlineMs });
    scheduleCheck();
    await notifications.showNotification({
      id: PROMPT_NOTIFICATION_ID,
      channel: "shift",
      title: "Still on duty?",
      body: `Open Kerbline to stay on duty, or your shift will end at ${formatLocalTime(deadlineMs)}.`,
    });
  }

  function withdrawPrompt(): void {
    if (store.getState().deadlineMs !== null) {
      store.setState({ deadlineMs: null });
      notifications.dismissNotification(PROMPT_NOTIFICATION_ID).catch(reportError);
    }
    scheduleCheck();
  }

  async function checkIdleTime(): Promise<void> {
    const nowMs = clock.getEpochMs();
    const { deadlineMs } = store.getState();
    const dueMs = deadlineMs ?? getPromptTimeMs();
    if (dueMs === null || nowMs < dueMs) scheduleCheck();
    else if (deadlineMs === null) await showPrompt(nowMs + ANSWER_TIMEOUT_MS).catch(reportError);
    else await shift.endIdleShift(toTimestamp(deadlineMs)).catch(reportError);
  }

  function recordUserAction(): void {
    const nowMs = clock.getEpochMs();
    if (Math.abs(nowMs - lastActionMs) < ACTION_RESOLUTION_MS) return;
    lastActionMs = nowMs;
    storedActionTime.writeValue(nowMs).catch(reportError);
    withdrawPrompt();
  }

  // The timeouts also run while the app is closed. Otherwise yesterday's shift would resume today.
  const promptTimeMs = getPromptTimeMs();
  if (promptTimeMs !== null && promptTimeMs <= clock.getEpochMs()) {
    store.setState({ deadlineMs: promptTimeMs + ANSWER_TIMEOUT_MS });
  }

  shift.subscribe(withdrawPrompt);
  // A screen reader activates controls without touch events, so a new record is an action too.
  outbox.subscribe((state, previousState) => {
    if (state.items.length > previousState.items.length) recordUserAction();
  });
  onClose(appLifecycle.onForeground(() => void checkIdleTime()));
  onClose(() => cancelTimer?.());
  await checkIdleTime();

  return { ...store, recordUserAction, checkIdleTime };
}
