import type { Route } from "../../http/defineRoute";

export const disputeRoutes: Route[] = [];
