import { getChangedListsEndpoint } from "@shared/schemas/sync";

import { getChangedLists } from "./queries";
import { defineRoute } from "../../../http/defineRoute";

export const changeRoutes = [
  defineRoute(getChangedListsEndpoint, ({ db, principal, query }) =>
    getChangedLists(db, principal, query.cursor),
  ),
];
