import { createStore, type StoreApi } from "zustand/vanilla";

import type { Dependencies } from "@/lib/dependencies";
import { createStoredValue } from "@/lib/storage/storedValue";
import type { DeviceFix } from "@/services/location";
import type { Unsubscribe } from "@/services/system";
import { MAX_FRESH_FIX_AGE_MS } from "@shared/rules/chargePosition";
import { MINUTE_MS, toTimestamp } from "@shared/rules/time";
import { type AgentLocation, agentLocationSchema } from "@shared/schemas/locations";

const STORAGE_INTERVAL_MS = MINUTE_MS;

export function isFreshFix(
  fix: AgentLocation | null,
  nowMs: number,
  maxAgeMs = MAX_FRESH_FIX_AGE_MS,
): fix is AgentLocation {
  return fix !== null && Math.abs(nowMs - Date.parse(fix.at)) <= maxAgeMs;
}

/** The last known position. It is stored, because the system forgets its own after a reboot. */
export interface PositionStore extends StoreApi<{ fix: AgentLocation | null }> {
  /** Makes `deviceFix` the last known position, and returns it with its time corrected. */
  recordFix: (deviceFix: DeviceFix) => AgentLocation;
  /** Records fixes until the returned function is called. Requires the location permission. */
  watchPosition: () => Unsubscribe;
}

export async function createPositionStore({
  clock,
  reportError,
  services,
  storage,
}: Dependencies<"clock" | "reportError" | "services" | "storage">): Promise<PositionStore> {
  const { location } = services;
  const storedFix = createStoredValue(storage, "lastFix", agentLocationSchema);
  const initialFix = await storedFix.readValue();
  const store = createStore(() => ({ fix: initialFix }));
  let storedAtMs = 0;

  /** Android dates some fixes by satellite time, which the phone's clock offset would make wrong. */
  function correctFixTime(reportedMs: number): number {
    const nowMs = clock.getEpochMs();
    const correctedMs = clock.correctDeviceTime(reportedMs);
    return Math.abs(nowMs - reportedMs) < Math.abs(nowMs - correctedMs) ? reportedMs : correctedMs;
  }

  function recordFix({ deviceEpochMs, ...position }: DeviceFix): AgentLocation {
    const atMs = correctFixTime(deviceEpochMs);
    const fix = { ...position, at: toTimestamp(atMs) };
    store.setState({ fix });
    if (Math.abs(atMs - storedAtMs) >= STORAGE_INTERVAL_MS) {
      storedAtMs = atMs;
      storedFix.writeValue(fix).catch(reportError);
    }
    return fix;
  }

  async function subscribeToFixes(): Promise<Unsubscribe> {
    const lastKnownFix = await location.getLastKnownFix();
    if (lastKnownFix) recordFix(lastKnownFix);
    return location.watchPosition(recordFix);
  }

  function watchPosition(): Unsubscribe {
    const subscription = subscribeToFixes().catch(reportError);
    return () => void subscription.then((unsubscribe) => unsubscribe?.());
  }

  return { ...store, recordFix, watchPosition };
}
