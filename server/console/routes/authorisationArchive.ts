import type { AuthorisationList } from "@shared/schemas/authorisations";

import { saveAuthorisations } from "../../features/authorisations/save";
import type { ConsoleContext } from "../../features/changeLog/changes";
import type { ArchiveHandlers } from "../collection";

/** Archives and restores the records of `list` as new versions. */
export function createArchiveHandlers(list: AuthorisationList): ArchiveHandlers {
  async function setArchived(
    { db, principal: { userId } }: ConsoleContext,
    ids: string[],
    isArchived: boolean,
  ): Promise<void> {
    const updated = ids.map((id) => ({ id, isArchived }));
    await saveAuthorisations(db, list, { updated }, { userId });
  }

  return {
    archiveItems: (context, ids) => setArchived(context, ids, true),
    restoreItems: (context, ids) => setArchived(context, ids, false),
  };
}
