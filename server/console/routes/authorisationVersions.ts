import { memoize } from "es-toolkit";

import { AUTHORISATION_LISTS, type AuthorisationRecord } from "@shared/schemas/authorisations";
import {
  type VersionDetails,
  type VersionsEndpoint,
  versionsEndpoints,
} from "@shared/schemas/console/authorisations";

import { getMissingRowError, requireRow } from "../../db/requireRow";
import { apiKeys, imports, users, type VersionSource } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { listVersions } from "../../features/authorisations/history";
import { AUTHORISATION_KINDS } from "../../features/authorisations/kinds";
import { defineRoute } from "../../http/defineRoute";

/** The returned function reads each user and each key once. */
function createSourceReader(
  db: ScopedDatabase,
): (source: VersionSource) => Promise<VersionDetails["source"]> {
  const getUser = memoize((id: string) => requireRow(db, users, id));
  const getApiKey = memoize((id: string) => requireRow(db, apiKeys, id));

  return async ({ userId, apiKeyId, importId }) => {
    if (apiKeyId) return { type: "feed", name: (await getApiKey(apiKeyId)).name };
    if (!userId) return null;
    const { name } = await getUser(userId);
    if (!importId) return { type: "form", name };
    return { type: "import", name, fileName: (await requireRow(db, imports, importId)).fileName };
  };
}

export const authorisationVersionRoutes = AUTHORISATION_LISTS.map((list) => {
  const endpoint: VersionsEndpoint<AuthorisationRecord> = versionsEndpoints[list];

  return defineRoute(endpoint, async ({ db, params: { id } }) => {
    const versions = await listVersions(db, list, [id]);
    if (versions.length === 0) {
      throw await getMissingRowError(db, AUTHORISATION_KINDS[list].table, id);
    }

    const readSource = createSourceReader(db);
    const items = [];
    for (const version of versions.toReversed()) {
      items.push({ ...version, source: await readSource(version.source) });
    }
    return { items };
  });
});
