import { createEmitter } from "@/lib/emitter";
import type { DeviceFix, LocationService } from "@/services/location";
import type { DeviceClock, Unsubscribe } from "@/services/system";
import type { Coordinates } from "@shared/schemas/common";

import { ZONE_CENTRE } from "../factories/entities";

export class FakeLocation implements LocationService {
  lastKnownFix: DeviceFix | null;
  hasBackgroundUpdates = false;
  hasServicesEnabled = true;
  private readonly foregroundEmitter = createEmitter<DeviceFix>();
  private readonly backgroundEmitter = createEmitter<DeviceFix[]>();

  constructor(private readonly deviceClock: DeviceClock) {
    this.lastKnownFix = this.buildFix(ZONE_CENTRE);
  }

  onBackgroundFixes = this.backgroundEmitter.addListener;

  isSwitchedOn = async (): Promise<boolean> => this.hasServicesEnabled;

  getLastKnownFix = async (): Promise<DeviceFix | null> => this.lastKnownFix;

  watchPosition = async (listener: (fix: DeviceFix) => void): Promise<Unsubscribe> =>
    this.foregroundEmitter.addListener(listener);

  startBackgroundUpdates = async (): Promise<void> => {
    this.hasBackgroundUpdates = true;
  };

  stopBackgroundUpdates = async (): Promise<void> => {
    this.hasBackgroundUpdates = false;
  };

  /** Reports a new fix, and resolves when the background task has handled it. */
  async emitFix(position: Coordinates & Partial<DeviceFix> = ZONE_CENTRE): Promise<void> {
    const fix = this.buildFix(position);
    this.lastKnownFix = fix;
    await this.foregroundEmitter.emitEvent(fix);
    if (this.hasBackgroundUpdates) await this.backgroundEmitter.emitEvent([fix]);
  }

  private buildFix(position: Coordinates & Partial<DeviceFix>): DeviceFix {
    return { accuracyM: 6, deviceEpochMs: this.deviceClock.getEpochMs(), ...position };
  }
}
