import { createLocationsEndpoint } from "@shared/schemas/locations";

import { storeFixes } from "./service";
import { defineRoute } from "../../http/defineRoute";

export const locationRoutes = [
  defineRoute(
    createLocationsEndpoint,
    ({ db, principal, body }) => storeFixes(db, principal.userId, body.locations),
    { batchField: "locations" },
  ),
];
