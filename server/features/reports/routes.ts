import type { Route } from "../../http/defineRoute";

export const reportRoutes: Route[] = [];
