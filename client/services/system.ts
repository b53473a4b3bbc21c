export type Unsubscribe = () => void;

export interface DeviceClock {
  /** The phone's wall clock, which the user can change. Records use `ServerClock` instead. */
  getEpochMs: () => number;
  /** Never jumps, restarts with the process, and can pause while the phone sleeps. */
  getMonotonicMs: () => number;
  /** Calls `callback` once after `delayMs`, and returns a function that cancels the timer. */
  startTimer: (callback: () => void, delayMs: number) => () => void;
}

export interface Connectivity {
  /** Reports that the phone's network changed. Only a response shows whether the API is reachable. */
  onChange: (listener: () => void) => Unsubscribe;
}

export interface AppLifecycle {
  appVersion: string;
  platform: "ios" | "android";
  onForeground: (listener: () => void) => Unsubscribe;
  onBackground: (listener: () => void) => Unsubscribe;
  /** While `isAwake`, the screen does not lock by itself. */
  setScreenAwake: (isAwake: boolean) => Promise<void>;
  restartApp: () => Promise<void>;
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Resolves to true when the user chooses `confirmLabel`. */
  askConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
}
