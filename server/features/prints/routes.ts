import type { Route } from "../../http/defineRoute";

export const printRoutes: Route[] = [];
