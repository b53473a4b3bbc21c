import { createStore, type StoreApi } from "zustand/vanilla";

import type { DeviceClock } from "@/services/system";

const DEFAULT_DURATION_MS = 3500;

export interface Toast {
  message: string;
  tone: "primary" | "success" | "warning" | "danger";
  action?: { label: string; onPress: () => void };
  durationMs?: number;
}

export interface ToastStore extends StoreApi<{ toast: Toast | null }> {
  /** Replaces the visible toast. */
  showToast: (toast: Toast) => void;
  hideToast: () => void;
}

export function createToastStore(deviceClock: DeviceClock): ToastStore {
  const store = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  let cancelTimer: (() => void) | undefined;

  function hideToast(): void {
    cancelTimer?.();
    store.setState({ toast: null });
  }

  function showToast(toast: Toast): void {
    cancelTimer?.();
    cancelTimer = deviceClock.startTimer(hideToast, toast.durationMs ?? DEFAULT_DURATION_MS);
    store.setState({ toast });
  }

  return { ...store, showToast, hideToast };
}
