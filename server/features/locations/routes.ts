import { createLocationsEndpoint } from "@shared/schemas/locations";

import { storeFixes } from "./service";
import { defineRoute } from "../../http/defineRoute";

export const locationRoutes = [
  defineRoute(createLocationsEndpoint, async ({ db, principal, body }) => ({
    queueItems: await storeFixes(db, principal.userId, body.locations),
  })),
];
