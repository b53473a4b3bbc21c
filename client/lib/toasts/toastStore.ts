import { createStore, type StoreApi } from "zustand/vanilla";

import type { DeviceClock } from "@/services/system";

const DEFAULT_DURATION_MS = 3500;

export const TOAST_TONES = ["primary", "success", "warning", "danger"] as const;

export interface Toast {
  message: string;
  /** A second line, in smaller text. */
  detail?: string;
  tone: (typeof TOAST_TONES)[number];
  action?: { label: string; onPress: () => void };
  durationMs?: number;
}

interface ToastState {
  toast: Toast | null;
  /** Separate from `toast`, so that a message never removes an Undo before its interval ends. */
  actionToast: Toast | null;
}

export interface ToastStore extends StoreApi<ToastState> {
  /** Replaces `actionToast` if `toast` has an action, and otherwise `toast`. */
  showToast: (toast: Toast) => void;
  hideToasts: () => void;
}

const NO_TOASTS: ToastState = { toast: null, actionToast: null };

export function createToastStore(deviceClock: DeviceClock): ToastStore {
  const store = createStore(() => NO_TOASTS);
  const timerCancellers = new Map<keyof ToastState, () => void>();

  function hideToasts(): void {
    timerCancellers.forEach((cancelTimer) => cancelTimer());
    store.setState(NO_TOASTS);
  }

  function showToast(toast: Toast): void {
    const key = toast.action ? "actionToast" : "toast";
    const hideToast = (): void => store.setState({ [key]: null });
    timerCancellers.get(key)?.();
    timerCancellers.set(
      key,
      deviceClock.startTimer(hideToast, toast.durationMs ?? DEFAULT_DURATION_MS),
    );
    store.setState({ [key]: toast });
  }

  return { ...store, showToast, hideToasts };
}
