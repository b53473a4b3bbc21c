import type { SessionCore } from "@/lib/session/sessionCore";

export type DraftStore = object;

export function createDraftStore(_core: SessionCore): Promise<DraftStore> {
  return Promise.resolve({});
}
