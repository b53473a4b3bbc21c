import { createStore, type StoreApi } from "zustand/vanilla";

import type { DeviceClock } from "@/services/system";

const DEFAULT_DURATION_MS = 3500;
/** For this long, a tap that was aimed at a closed toast's action reaches nothing below it. */
export const CLOSED_TOAST_MS = 1000;

export const TOAST_TONES = ["primary", "success", "warning", "danger"] as const;

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface Toast {
  message: string;
  /** A second line, in smaller text. */
  detail?: string;
  tone: (typeof TOAST_TONES)[number];
  action?: ToastAction;
  /** Further actions, in a row of their own. */
  choices?: ToastAction[];
  durationMs?: number;
}

export interface ActionToast extends Toast {
  isClosed: boolean;
}

interface ToastState {
  toast: Toast | null;
  /** From the bottom up. A toast keeps its index, so that no action moves under the finger. */
  actionToasts: (ActionToast | null)[];
}

export interface ToastStore extends StoreApi<ToastState> {
  /** A toast with an action stays for its own duration. Any other replaces the current `toast`. */
  showToast: (toast: Toast) => void;
  /** Runs `choice`, or else the action of `actionToasts[index]`, and closes that toast. */
  pressAction: (index: number, choice?: ToastAction) => void;
  hideToasts: () => void;
}

const NO_TOASTS: ToastState = { toast: null, actionToasts: [] };

export function createToastStore(deviceClock: DeviceClock): ToastStore {
  const store = createStore(() => NO_TOASTS);
  const timerCancellers = new Map<"toast" | number, () => void>();

  function restartTimer(key: "toast" | number, callback: () => void, delayMs: number): void {
    timerCancellers.get(key)?.();
    timerCancellers.set(key, deviceClock.startTimer(callback, delayMs));
  }

  function setActionToast(index: number, toast: ActionToast | null): void {
    const actionToasts = [...store.getState().actionToasts];
    actionToasts[index] = toast;
    store.setState({ actionToasts: actionToasts.some(Boolean) ? actionToasts : [] });
  }

  function closeActionToast(index: number, toast: Toast): void {
    setActionToast(index, { ...toast, isClosed: true });
    restartTimer(index, () => setActionToast(index, null), CLOSED_TOAST_MS);
  }

  function showToast(toast: Toast): void {
    const { durationMs = DEFAULT_DURATION_MS } = toast;
    if (toast.action) {
      const index = [...store.getState().actionToasts, null].indexOf(null);
      setActionToast(index, { ...toast, isClosed: false });
      restartTimer(index, () => closeActionToast(index, toast), durationMs);
    } else {
      store.setState({ toast });
      restartTimer("toast", () => store.setState({ toast: null }), durationMs);
    }
  }

  function pressAction(index: number, choice?: ToastAction): void {
    const toast = store.getState().actionToasts[index];
    if (!toast || toast.isClosed) return;
    closeActionToast(index, toast);
    (choice ?? toast.action)?.onPress();
  }

  function hideToasts(): void {
    timerCancellers.forEach((cancelTimer) => cancelTimer());
    store.setState(NO_TOASTS);
  }

  return { ...store, showToast, pressAction, hideToasts };
}
