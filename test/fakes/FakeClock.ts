import { clearTimeout, setTimeout } from "node:timers";

import { minBy, sortBy } from "es-toolkit";

import type { DeviceClock } from "@/services/system";

interface Timer {
  dueMs: number;
  callback: () => void;
  cancelTimeout?: () => void;
}

/** Runs in real time, so that it works beside a real server, and can also jump forwards. */
export class FakeClock implements DeviceClock {
  private readonly timers = new Set<Timer>();
  private skippedMs = 0;
  private wallClockOffsetMs = 0;
  private isStopped = false;

  getEpochMs = (): number => Date.now() + Math.round(this.skippedMs) + this.wallClockOffsetMs;

  getMonotonicMs = (): number => process.uptime() * 1000 + this.skippedMs;

  startTimer = (callback: () => void, delayMs: number): (() => void) => {
    if (this.isStopped) return () => {};
    const timer = { dueMs: this.getMonotonicMs() + delayMs, callback };
    this.timers.add(timer);
    this.scheduleTimer(timer);
    return () => this.removeTimer(timer);
  };

  /** Lets `durationMs` pass at once, and fires the timers that are due, in order. */
  advanceTime(durationMs: number): void {
    const endMs = this.getMonotonicMs() + durationMs;
    for (;;) {
      const timer = minBy([...this.timers], ({ dueMs }) => dueMs);
      if (!timer || timer.dueMs > endMs) break;
      this.skipTo(timer.dueMs);
      this.fireTimer(timer);
    }
    this.skipTo(endMs);
    for (const timer of this.timers) this.scheduleTimer(timer);
  }

  /** Fires the timers that are due within `durationMs`, without letting that time pass. */
  expireTimers(durationMs: number): void {
    const endMs = this.getMonotonicMs() + durationMs;
    for (const timer of sortBy([...this.timers], ["dueMs"])) {
      if (timer.dueMs <= endMs && this.timers.has(timer)) this.fireTimer(timer);
    }
  }

  /** The user changes the phone's date and time. Timers and the monotonic clock are unaffected. */
  moveWallClock(offsetMs: number): void {
    this.wallClockOffsetMs += offsetMs;
  }

  cancelTimers(): void {
    for (const timer of this.timers) this.removeTimer(timer);
  }

  /** Also ignores later timers, which a request that outlives its test could start. */
  stopClock(): void {
    this.cancelTimers();
    this.isStopped = true;
  }

  countTimers(): number {
    return this.timers.size;
  }

  private skipTo(monotonicMs: number): void {
    this.skippedMs += Math.max(0, monotonicMs - this.getMonotonicMs());
  }

  private scheduleTimer(timer: Timer): void {
    timer.cancelTimeout?.();
    const delayMs = Math.max(0, timer.dueMs - this.getMonotonicMs());
    // React Native's declaration of setTimeout hides Node's, which returns an object.
    const timeout = setTimeout(() => this.fireTimer(timer), delayMs) as unknown as NodeJS.Timeout;
    timeout.unref();
    timer.cancelTimeout = () => clearTimeout(timeout);
  }

  private fireTimer(timer: Timer): void {
    this.removeTimer(timer);
    timer.callback();
  }

  private removeTimer(timer: Timer): void {
    timer.cancelTimeout?.();
    this.timers.delete(timer);
  }
}
