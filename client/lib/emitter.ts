import type { Unsubscribe } from "@/services/system";

type Listener<Event> = (event: Event) => void | Promise<void>;

interface Emitter<Event> {
  addListener: (listener: Listener<Event>) => Unsubscribe;
  /** Calls every listener, and resolves when all have finished. */
  emitEvent: (event: Event) => Promise<void>;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<Listener<Event>>();
  return {
    addListener: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emitEvent: async (event) => {
      await Promise.all(Array.from(listeners, async (listener) => listener(event)));
    },
  };
}
