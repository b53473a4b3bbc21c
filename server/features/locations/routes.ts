import type { Route } from "../../http/defineRoute";

export const locationRoutes: Route[] = [];
