import type { Route } from "../../http/defineRoute";

export const chargeRoutes: Route[] = [];
