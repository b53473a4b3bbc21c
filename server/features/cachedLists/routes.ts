import type { Route } from "../../http/defineRoute";

export const cachedListRoutes: Route[] = [];
