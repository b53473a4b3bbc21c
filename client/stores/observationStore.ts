import type { SessionCore } from "@/lib/session/sessionCore";

export type ObservationStore = object;

export function createObservationStore(_core: SessionCore): Promise<ObservationStore> {
  return Promise.resolve({});
}
