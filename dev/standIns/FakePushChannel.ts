import { createEmitter } from "@/lib/emitter";
import type { PushChannel } from "@/services/push";
import type { ChangeMessage } from "@shared/schemas/events";
import type { Flag } from "@shared/schemas/queue";

/** A channel without a server. Each `emit` method resolves when the app has handled the event. */
export class FakePushChannel implements PushChannel {
  registrationCount = 0;
  private readonly flagEmitter = createEmitter<Flag[]>();
  private readonly changeEmitter = createEmitter<ChangeMessage>();
  private readonly connectEmitter = createEmitter();
  private readonly accessChangeEmitter = createEmitter();

  onFlag = this.flagEmitter.addListener;
  onChange = this.changeEmitter.addListener;
  onConnect = this.connectEmitter.addListener;
  onAccessChange = this.accessChangeEmitter.addListener;

  emitFlags = this.flagEmitter.emitEvent;
  emitChange = this.changeEmitter.emitEvent;
  emitConnect = this.connectEmitter.emitEvent;
  emitAccessChange = this.accessChangeEmitter.emitEvent;

  isConnected = (): boolean => true;

  registerDevice = (): Promise<void> => {
    this.registrationCount++;
    return Promise.resolve();
  };
}
