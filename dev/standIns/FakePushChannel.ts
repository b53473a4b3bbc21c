import { createEmitter } from "@/lib/emitter";
import type { PushChannel } from "@/services/push";
import type { Flag } from "@shared/schemas/queue";

/** A channel without a server. Each `emit` method resolves when the app has handled the event. */
export class FakePushChannel implements PushChannel {
  registrationCount = 0;
  private readonly flagEmitter = createEmitter<Flag[]>();
  private readonly connectEmitter = createEmitter();
  private readonly accessChangeEmitter = createEmitter();

  onFlag = this.flagEmitter.addListener;
  onConnect = this.connectEmitter.addListener;
  onAccessChange = this.accessChangeEmitter.addListener;

  emitFlags = this.flagEmitter.emitEvent;
  emitConnect = this.connectEmitter.emitEvent;
  emitAccessChange = this.accessChangeEmitter.emitEvent;

  registerDevice = (): Promise<void> => {
    this.registrationCount++;
    return Promise.resolve();
  };
}
