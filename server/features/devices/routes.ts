import type { Route } from "../../http/defineRoute";

export const deviceRoutes: Route[] = [];
